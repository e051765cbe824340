{% extends "items/form.html" %}
{% block item_title %}{{ item.headword }}{% endblock %}
{% block breadcrumbs %}
{{ super() }}
{% if item and unit %}<a href="/admin/words?industry_id={{ unit.industry_id }}&amp;unit_id={{ unit.id }}">{{ unit.title }}</a>{% endif %}
{% endblock %}
{% block notices %}
{% if problems %}
{% call ui.notice("warning") %}
{{ t("words.problems") }}
<ul>{% for problem in problems %}<li>{{ t("word_problems." ~ problem.code) }}</li>{% endfor %}</ul>
{% endcall %}
{% endif %}
{% endblock %}
{% block fields %}
<div class="card stack">
  <div class="field-row">{{ parts.field(form.headword, class="english", lang="en") }}{{ parts.field(form.part_of_speech) }}</div>
  {{ parts.field(form.meanings_ja, "meanings_ja", rows=3) }}
  {{ parts.field(form.example_en, rows=1, class="english", lang="en") }}
  {{ parts.field(form.example_ja, rows=1) }}
  {{ parts.field(form.unit_id) }}
</div>
<section class="card stack">
  <div>
    <h2>{{ t("fields.distractors") }}</h2>
    <p class="hint">{{ t("fields.hints.distractors") }}</p>
  </div>
  <div class="field-row">
    {% for distractor in form.distractors %}
    {{ parts.field(distractor, label=t("words.distractor", number=loop.index), list="candidates", class="english", lang="en", autocomplete="off") }}
    {% endfor %}
  </div>
  {{ parts.errors(form.distractors) }}
  <datalist id="candidates">
    {% for candidate in candidates if candidate != item %}
    <option value="{{ candidate.headword }}">{{ candidate.meanings_ja[0] }}</option>
    {% endfor %}
  </datalist>
</section>
<section class="card stack">
  <h2>{{ t("audio.title") }}</h2>
  {{ parts.field(form.tts_text, "tts_text", lang="en") }}
  <div class="field-row">
    {{ parts.recording(form.recording_id, item.speech_clip_id if item else none, t("audio.headword")) }}
    {{ parts.recording(form.example_recording_id, item.example_speech_clip_id if item else none, t("audio.example")) }}
  </div>
</section>
{% endblock %}
{% block links %}
<div class="link-list">
  <a href="/admin/words/new?unit_id={{ item.unit_id }}">{{ ui.icon("plus") }}{{ t("words.add_another") }}</a>
</div>
{% endblock %}
