{% extends "items/list.html" %}
{% block columns %}
<th>{{ t("fields.title") }}</th>
<th>{{ t("fields.industry_id") }}</th>
<th class="numeric">{{ t("fields.level") }}</th>
<th class="numeric">{{ t("articles.word_count") }}</th>
<th>{{ t("articles.publication") }}</th>
{% endblock %}
{% block cells %}
<td><a class="english" lang="en" href="{{ item_url }}">{{ item.title }}</a><small>{{ item.title_ja }}</small></td>
<td>{{ industry_name(industries[item.industry_id]) }}</td>
<td class="numeric">{{ item.level }}</td>
<td class="numeric">{{ item.word_count | number }}</td>
<td class="nowrap">{{ parts.publication_badge(item) }}<small>{{ item.published_at | japan_time }}</small></td>
{% endblock %}
