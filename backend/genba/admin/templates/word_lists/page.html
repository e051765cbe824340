{% extends "base.html" %}
{% set section = "words" %}
{% block head %}<link rel="stylesheet" href="/admin/static/word_lists.css">{% endblock %}
{% block breadcrumbs %}
<a href="/admin/industries">{{ t("layout.sections.industries") }}</a>
<a href="/admin/words?industry_id={{ industry.id }}">{{ industry_name(industry) }}</a>
{% endblock %}
