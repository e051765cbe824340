{% extends "items/form.html" %}
{% block item_title %}{{ item.title }}{% endblock %}
{% block fields %}
<div class="card stack">
  <div class="field-row">{{ parts.field(form.title) }}{{ parts.field(form.industry_id) }}</div>
  {{ parts.field(form.scene, rows=1) }}
  {{ parts.free_checkbox(form.is_free) }}
  {{ parts.errors(form.lines) }}
</div>
{% set line_count = form.lines | length %}
{% for line in form.lines %}
{% set number = loop.index %}
{% set label = t("dialogues.line", number=number) %}
<section class="card dialogue-line" id="line-{{ number }}" aria-label="{{ label }}">
  <div class="card-title">
    <h2>{{ label }}</h2>
    <div>
      {% for action, target, is_enabled in (
        ("up", number - 1, number > 1),
        ("down", number + 1, number < line_count),
        ("remove", number - 1, line_count > form.lines.min_entries),
      ) %}
      <button class="icon-button" name="action" value="{{ action }}:{{ number - 1 }}" formaction="{{ request.url.path }}#line-{{ target }}"
        aria-label="{{ t('items.' ~ action) }}" {{ "disabled" if is_removed or not is_enabled }}>{{ ui.icon(action) }}</button>
      {% endfor %}
    </div>
  </div>
  <div class="dialogue-line-fields">
    {{ parts.field(line.speaker) }}
    {{ parts.field(line.text_en, rows=1, class="english", lang="en") }}
    {{ parts.field(line.text_ja, rows=1) }}
  </div>
  <details {{ "open" if line.tts_text.errors or line.recording_id.errors }}>
    <summary>{{ ui.icon("audio") }}{{ t("audio.title") }}{% if line.recording_id.data %}{{ ui.badge(t("audio.recorded"), "success") }}{% endif %}</summary>
    <div class="stack">
      {{ parts.field(line.tts_text, "line_tts_text", lang="en") }}
      {{ parts.recording(line.recording_id, clip_ids.get((line.speaker.data, line.text_en.data, line.tts_text.data)), label) }}
    </div>
  </details>
</section>
{% endfor %}
{% endblock %}
{% block buttons %}
<button class="button" name="action" value="add" formaction="{{ request.url.path }}#line-{{ form.lines | length + 1 }}"
  {{ "disabled" if form.lines | length >= form.lines.max_entries }}>{{ ui.icon("plus") }}{{ t("dialogues.add_line") }}</button>
{% endblock %}
