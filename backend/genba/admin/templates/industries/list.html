{% extends "items/list.html" %}
{% block actions %}
<a class="button" href="/admin/industries/new?is_group=true">{{ ui.icon("plus") }}{{ t("industries.new_group") }}</a>
{{ super() }}
{% endblock %}
{% block columns %}
<th>{{ t("fields.industry_id") }}</th>
{% for name in ("words", "dialogues", "articles") %}<th class="numeric">{{ t("layout.sections." ~ name) }}</th>{% endfor %}
<th>{{ t("industries.word_list") }}</th>
{% endblock %}
{% block cells %}
{% if item.parent_id %}
<td class="member"><a href="{{ item_url }}">{{ item.name_ja }}</a> <span class="hint" lang="en">{{ item.name_en }}</span></td>
{% for name, count in (("words", item.word_count), ("dialogues", item.dialogue_count), ("articles", item.article_count)) %}
<td class="numeric"><a href="/admin/{{ name }}?industry_id={{ item.id }}">{{ count | number }}</a></td>
{% endfor %}
<td class="row-links">
  {% if not item.deleted_at %}
  <a href="{{ item_url }}/import">{{ t("words.import") }}</a>
  <a href="{{ item_url }}/export?format=xlsx">{{ t("words.export") }}</a>
  {% endif %}
</td>
{% else %}
<td class="group" colspan="5">
  <a href="{{ item_url }}">{{ item.name_ja }}</a> <span class="hint" lang="en">{{ item.name_en }}</span>
  {{ ui.badge(t("fields.parent_id"), "brand") }}
</td>
{% endif %}
{% endblock %}
