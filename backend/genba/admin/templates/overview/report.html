{% extends "base.html" %}
{% import "items/macros.html" as parts with context %}
{% import "overview/tables.html" as tables with context %}
{% set section = "overview" %}
{% block title %}{{ t("overview." ~ report) }}{% endblock %}
{% block breadcrumbs %}<a href="/admin/">{{ t("layout.sections.overview") }}</a>{% endblock %}
{% block content %}
<div class="card flush">
  {{ tables[report](rows) }}
  {% if rows %}{{ parts.pager(pagination) }}{% endif %}
</div>
{% endblock %}
