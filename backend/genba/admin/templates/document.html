<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Genba English</title>
    <link rel="icon" href="/admin/static/favicon.svg">
    {% for name in ("base", "layout", "components", "forms", "lists") %}
    <link rel="stylesheet" href="/admin/static/{{ name }}.css">
    {% endfor %}
    {% block head %}{% endblock %}
  </head>
  <body>
    {% include "icons.html" %}
    {% block body %}{% endblock %}
  </body>
</html>
