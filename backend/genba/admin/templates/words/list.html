{% extends "items/list.html" %}
{% block actions %}
{% if industry and not industry.deleted_at %}{{ parts.word_list_links(industry) }}{% endif %}
{{ super() }}
{% endblock %}
{% block columns %}
<th>{{ t("fields.headword") }}</th>
<th>{{ t("fields.meanings_ja") }}</th>
<th>{{ t("fields.part_of_speech") }}</th>
<th>{{ t("fields.unit_id") }}</th>
<th>{{ t("items.access") }}</th>
{% endblock %}
{% block cells %}
<td><a class="english" lang="en" href="{{ item_url }}">{{ item.headword }}</a></td>
<td>{{ item.meanings_ja | join("、") }}</td>
<td class="hint nowrap">{{ t("parts_of_speech." ~ item.part_of_speech) if item.part_of_speech else "—" }}</td>
<td class="hint">{% if not industry %}{{ industry_name(industries[item.industry_id]) }} / {% endif %}{{ row.unit_title }}</td>
<td>{{ parts.access_badge(row.is_free) }}</td>
{% endblock %}
