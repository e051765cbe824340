{% extends "items/form.html" %}
{% block item_title %}{{ item.title }}{% endblock %}
{% block fields %}
<div class="card stack">
  <div class="field-row">{{ parts.field(form.title) }}{{ parts.field(form.industry_id) }}</div>
  {{ parts.free_checkbox(form.is_free) }}
</div>
{% endblock %}
{% block links %}
<div class="link-list">
  <a href="/admin/words?industry_id={{ item.industry_id }}&amp;unit_id={{ item.id }}">{{ ui.icon("words") }}{{ t("units.words") }}</a>
  <a href="/admin/words/new?unit_id={{ item.id }}">{{ ui.icon("plus") }}{{ t("words.new") }}</a>
</div>
{% endblock %}
