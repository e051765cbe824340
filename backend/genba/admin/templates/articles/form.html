{% extends "items/form.html" %}
{% block item_title %}{{ item.title }}{% endblock %}
{% block status %}{{ parts.publication_badge(item) }}{% endblock %}
{% block fields %}
<div class="card stack">
  {{ parts.field(form.title, label=t("articles.title_en"), class="english", lang="en") }}
  {{ parts.field(form.title_ja) }}
  <div class="field-row">{{ parts.field(form.industry_id) }}{{ parts.field(form.level) }}</div>
  {{ parts.field(form.published_at, "published_at") }}
  {{ parts.field(form.body, "body", class="english", lang="en", rows=14) }}
</div>
{% if form.body.data %}
<section class="card stack" id="preview" aria-labelledby="preview-title">
  <div class="card-title">
    <h2 id="preview-title">{{ t("articles.preview") }}</h2>
    {{ ui.badge(t("articles.words", count=word_count), "brand") }}
  </div>
  <article class="article-preview">
    {% if form.title.data %}<h3 lang="en">{{ form.title.data }}</h3>{% endif %}
    <p class="hint">{{ form.title_ja.get_text() }}</p>
    {% for paragraph in form.body.data.split("\n\n") %}<p class="english" lang="en">{{ paragraph }}</p>{% endfor %}
  </article>
</section>
{% endif %}
{% endblock %}
{% block buttons %}
<button class="button" name="action" value="preview" formaction="{{ request.url.path }}#preview">{{ t("articles.preview") }}</button>
{% endblock %}
