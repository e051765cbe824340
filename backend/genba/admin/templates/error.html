{% extends "base.html" %}
{% import "macros.html" as ui with context %}
{% block title %}{{ t("layout.errors." ~ reason ~ ".title") }}{% endblock %}
{% block content %}
<div class="card">
  {{ ui.empty_state("warning", t("layout.errors." ~ reason ~ ".text"), t("layout.to_overview"), "/admin/") }}
</div>
{% endblock %}
