{% extends "items/form.html" %}
{% block item_title %}{{ industry_name(item) }}{% endblock %}
{% block new_title %}{{ t("industries.new_group" if form.is_group.data else "industries.new") }}{% endblock %}
{% block actions %}{% if item and item.parent_id and not item.deleted_at %}{{ parts.word_list_links(item) }}{% endif %}{% endblock %}
{% block fields %}
<div class="card stack">
  <div class="field-row">{{ parts.field(form.name_ja) }}{{ parts.field(form.name_en, lang="en") }}</div>
  {% if not item and form.is_group.data %}<input type="hidden" name="is_group" value="y">{% endif %}
  <div class="field-row">{% if "parent_id" in form %}{{ parts.field(form.parent_id) }}{% endif %}{{ parts.field(form.icon_name) }}</div>
  {% if not item %}{{ parts.field(form.slug, "slug", autocapitalize="none") }}{% endif %}
  {{ parts.field(form.search_aliases, "search_aliases", rows=6) }}
</div>
{% endblock %}
{% block links %}
<dl class="facts"><dt>{{ t("fields.slug") }}</dt><dd>{{ item.slug }}</dd></dl>
<div class="link-list">
  {% if item.parent_id %}
  {% for name in ("units", "words", "dialogues", "articles") %}
  <a href="/admin/{{ name }}?industry_id={{ item.id }}">{{ ui.icon(name) }}{{ t("layout.sections." ~ name) }}</a>
  {% endfor %}
  {% else %}
  <a href="/admin/industries/new?parent_id={{ item.id }}">{{ ui.icon("plus") }}{{ t("industries.add_member") }}</a>
  {% endif %}
</div>
{% endblock %}
