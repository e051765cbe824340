{% extends "items/list.html" %}
{% block columns %}
<th>{{ t("fields.title") }}</th>
<th>{{ t("fields.industry_id") }}</th>
<th class="numeric">{{ t("fields.lines") }}</th>
<th>{{ t("items.access") }}</th>
{% endblock %}
{% block cells %}
<td><a href="{{ item_url }}">{{ item.title }}</a><small>{{ item.scene | truncate(48, true, "…") }}</small></td>
<td class="nowrap">{{ industry_name(industries[item.industry_id]) }}</td>
<td class="numeric">{{ row.line_count }}</td>
<td>{{ parts.access_badge(item.is_free) }}</td>
{% endblock %}
