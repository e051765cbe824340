{#- Parts shared by the sections' lists and forms. -#}
{% import "macros.html" as ui with context %}

{% macro errors(field) -%}
{% for error in field.errors if error.key is defined %}
<p class="field-error" {% if loop.first %}id="{{ field.id }}-error"{% endif %}>{{ t(error.key, **error.parameters) }}</p>
{% endfor %}
{%- endmacro %}

{#- A labelled control. `hint` is a key under `fields.hints`; other keyword arguments become attributes. -#}
{% macro field(control, hint=none, label=none) -%}
{% set description_id = control.id ~ ("-error" if control.errors else "-hint") %}
{% set aria = {
  "aria-invalid": "true" if control.errors else false,
  "aria-required": "true" if control.is_required else false,
  "aria-describedby": description_id if control.errors or hint else false,
} %}
<div class="field">
  <label for="{{ control.id }}">
    {{- label or t("fields." ~ control.short_name) -}}
    {% if control.is_required %}<span class="required" aria-hidden="true">{{ t("items.required") }}</span>{% endif -%}
  </label>
  {{ control(**dict(aria, **kwargs)) }}
  {{ errors(control) }}
  {% if hint %}<p class="hint" id="{{ control.id }}-hint">{{ t("fields.hints." ~ hint) }}</p>{% endif %}
</div>
{%- endmacro %}

{% macro free_checkbox(control) -%}
<div>
  <label class="checkbox">{{ control(**{"aria-describedby": "is_free-hint"}) }}{{ t("fields.is_free") }}</label>
  <p class="hint" id="is_free-hint">{{ t("fields.hints.is_free") }}</p>
</div>
{%- endmacro %}

{#- The player of a clip, with the inputs that replace or discard its recording. -#}
{% macro recording(control, speech_clip_id, label) -%}
{% set url = build_audio_url(control.data, speech_clip_id) %}
<fieldset class="recording">
  <legend>
    {{ label }}
    {% if url %}{{ ui.badge(t("audio.recorded"), "success") if control.data else ui.badge(t("audio.synthesised")) }}{% endif %}
  </legend>
  {% if url %}
  <audio controls preload="metadata" src="{{ url }}" aria-label="{{ label }}"></audio>
  {% else %}
  <p class="hint">{{ t("audio.none") }}</p>
  {% endif %}
  <input type="hidden" name="{{ control.name }}" value="{{ control.data or '' }}">
  <div class="field">
    <label class="hint" for="{{ control.id }}-upload">{{ t("audio.upload") }}</label>
    <input type="file" id="{{ control.id }}-upload" name="{{ control.name }}-upload" accept=".mp3,.wav,audio/mpeg,audio/wav"
      {% if control.errors %}aria-invalid="true" aria-describedby="{{ control.id }}-error"{% endif %}>
    {{ errors(control) }}
  </div>
  {% if control.data %}
  <label class="checkbox"><input type="checkbox" name="{{ control.name }}-discard">{{ t("audio.discard") }}</label>
  {% endif %}
</fieldset>
{%- endmacro %}

{% macro access_badge(is_free) -%}
{{ ui.badge(t("items.free"), "success") if is_free else ui.badge(t("items.paid"), "warning") }}
{%- endmacro %}

{% macro publication_badge(article) -%}
{% if not article.deleted_at %}
{{ ui.badge(t("articles.published"), "success") if article.is_published else ui.badge(t("articles.scheduled"), "warning") }}
{% endif %}
{%- endmacro %}

{% macro word_list_links(industry) -%}
<a class="button" href="/admin/industries/{{ industry.id }}/import">{{ ui.icon("upload") }}{{ t("words.import") }}</a>
<details class="menu">
  <summary class="button">{{ ui.icon("download") }}{{ t("words.export") }}</summary>
  <div>
    {% for format, label in (("xlsx", "Excel (XLSX)"), ("csv", "CSV"), ("tsv", "TSV")) %}
    <a href="/admin/industries/{{ industry.id }}/export?format={{ format }}">{{ label }}</a>
    {% endfor %}
  </div>
</details>
{%- endmacro %}

{% macro pager(pagination) -%}
<nav class="pager" aria-label="{{ t('items.pages') }}">
  <span class="hint">
    {{ t("items.range", first=pagination.start_index + 1, last=pagination.end_index, total=pagination.total_count) }}
  </span>
  {% if pagination.page_count > 1 %}
  {% for label, page in (("previous", pagination.page - 1), ("next", pagination.page + 1)) %}
  {% if 1 <= page <= pagination.page_count %}
  <a class="button small" href="?{{ request.url.include_query_params(page=page).query }}">{{ t("items." ~ label) }}</a>
  {% else %}
  <button class="button small" disabled>{{ t("items." ~ label) }}</button>
  {% endif %}
  {% if loop.first %}<span class="hint">{{ pagination.page }} / {{ pagination.page_count }}</span>{% endif %}
  {% endfor %}
  {% endif %}
</nav>
{%- endmacro %}
