{#- A page with the sidebar. Set `section` at the top level, and fill `title`, `content` and optionally
    `breadcrumbs` (links), `subtitle` and `actions`. -#}
{% extends "document.html" %}
{% block body %}
{% import "macros.html" as ui with context %}
<a class="skip-link" href="#content">{{ t("layout.skip") }}</a>
<div class="shell">
  <aside class="sidebar">
    <a class="brand" href="/admin/">{{ ui.brand() }}</a>
    <nav aria-label="{{ t('layout.navigation') }}">
      {% for name in ("overview", "industries", "units", "words", "dialogues", "articles", "dictionary") %}
      <a href="/admin/{{ name if name != 'overview' }}" {% if section is defined and section == name %}aria-current="page"{% endif %}>
        {{ ui.icon(name) }}{{ t("layout.sections." ~ name) }}
      </a>
      {% endfor %}
    </nav>
    <div class="sidebar-footer">
      {{ ui.language_switch() }}
      {% if editor %}
      <p class="sidebar-account">{{ editor.email }}</p>
      <form method="post" action="/admin/logout">
        {{ ui.csrf_field() }}
        <button class="sidebar-button">{{ ui.icon("sign-out") }}{{ t("access.sign_out") }}</button>
      </form>
      {% endif %}
    </div>
  </aside>
  <main id="content">
    <header class="page-header">
      <div>
        {% set breadcrumb_links %}{% block breadcrumbs %}{% endblock %}{% endset %}
        {% if breadcrumb_links %}
        <nav class="breadcrumbs" aria-label="{{ t('layout.breadcrumbs') }}">{{ breadcrumb_links }}</nav>
        {% endif %}
        <h1>{{ self.title() }}</h1>
        <p class="muted">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="actions">{% block actions %}{% endblock %}</div>
    </header>
    {% if flash %}{% call ui.notice(flash.tone) %}{{ flash.message }}{% endcall %}{% endif %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
