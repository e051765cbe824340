{% extends "items/list.html" %}
{% block columns %}
<th>{{ t("fields.headword") }}</th>
<th>{{ t("fields.part_of_speech") }}</th>
<th>{{ t("fields.definitions_ja") }}</th>
<th>{{ t("dictionary.source") }}</th>
{% endblock %}
{% block cells %}
<td><a class="english" lang="en" href="{{ item_url }}">{{ item.headword }}</a></td>
<td class="hint nowrap">{{ t("parts_of_speech." ~ item.part_of_speech) if item.part_of_speech else "—" }}</td>
<td>{{ item.definitions_ja | join("、") | truncate(80, true, "…") }}</td>
<td>{{ ui.badge(t("dictionary.sources." ~ item.source), "brand" if item.source == "editor" else "neutral") }}</td>
{% endblock %}
