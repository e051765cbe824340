{#- Import with `{% import "macros.html" as ui with context %}`. -#}

{#- `name` is a symbol of icons.html. -#}
{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="#icon-{{ name }}"></use></svg>
{%- endmacro %}

{% macro brand() -%}
<span class="brand-mark" aria-hidden="true">G</span>
<span><span class="brand-name">Genba English</span><small>{{ t("layout.back_office") }}</small></span>
{%- endmacro %}

{% macro csrf_field() -%}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{%- endmacro %}

{% macro return_url_field() -%}
<input type="hidden" name="return_url" value="{{ request.url.path }}{{ '?' ~ request.url.query if request.url.query }}">
{%- endmacro %}

{#- `tone`: neutral, brand, success, warning or error. -#}
{% macro badge(text, tone="neutral") -%}
<span class="badge {{ tone }}">{{ text }}</span>
{%- endmacro %}

{#- Use with `call`. `tone`: success, warning or error. -#}
{% macro notice(tone) -%}
<div class="notice {{ tone }}" role="{{ 'alert' if tone == 'error' else 'status' }}">
  {{ icon("check" if tone == "success" else "warning") }}
  <div>{{ caller() }}</div>
</div>
{%- endmacro %}

{% macro empty_state(icon_name, text, action_label=none, action_url=none) -%}
<div class="empty-state">
  <span class="icon-tile">{{ icon(icon_name) }}</span>
  <p>{{ text }}</p>
  {% if action_label %}<a class="button" href="{{ action_url }}">{{ action_label }}</a>{% endif %}
</div>
{%- endmacro %}

{% macro language_switch() -%}
<form class="language-switch" method="post" action="/admin/language">
  {{ csrf_field() }}
  {% if request.method == "GET" %}{{ return_url_field() }}{% endif %}
  {% for code, label in (("ja", "日本語"), ("en", "English")) %}
  <button name="language" value="{{ code }}" lang="{{ code }}" aria-pressed="{{ (code == language) | lower }}">{{ label }}</button>
  {% endfor %}
</form>
{%- endmacro %}
