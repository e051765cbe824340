<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{% endblock %} | Genba English</title>
    <style>
      {% include "legal.css" %}
    </style>
  </head>
  <body>
    <header>
      <div class="masthead">
        <span class="brand">Genba English</span>
        {% if language == "ja" %}
        <a href="?lang=en" lang="en">English</a>
        {% else %}
        <a href="?lang=ja" lang="ja">日本語</a>
        {% endif %}
      </div>
      <h1>{{ self.title() }}</h1>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <nav>
        {% for slug, label_ja, label_en in [
          ("terms", "利用規約", "Terms of Use"),
          ("privacy", "プライバシーポリシー", "Privacy Policy"),
          ("commercial-transactions", "特定商取引法に基づく表記", "Seller Information"),
          ("account-deletion", "アカウントの削除", "Deleting Your Account"),
        ] if slug != page %}
        <a href="{{ slug }}?lang={{ language }}">{{ label_ja if language == "ja" else label_en }}</a>
        {% endfor %}
      </nav>
      <p>© {{ operator.name }}</p>
    </footer>
  </body>
</html>
