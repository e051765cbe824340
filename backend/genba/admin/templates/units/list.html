{% extends "items/list.html" %}
{% block columns %}
<th>{{ t("fields.unit_id") }}</th>
<th>{{ t("fields.industry_id") }}</th>
<th class="numeric">{{ t("layout.sections.words") }}</th>
<th>{{ t("items.access") }}</th>
{% endblock %}
{% block cells %}
<td><a href="{{ item_url }}">{{ item.title }}</a></td>
<td>{{ industry_name(industries[item.industry_id]) }}</td>
<td class="numeric">
  <a href="/admin/words?industry_id={{ item.industry_id }}&amp;unit_id={{ item.id }}">{{ row.word_count | number }}</a>
</td>
<td>{{ parts.access_badge(item.is_free) }}</td>
{% endblock %}
