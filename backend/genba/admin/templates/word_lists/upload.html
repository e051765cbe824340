{% extends "word_lists/page.html" %}
{% import "macros.html" as ui with context %}
{% block title %}{{ t("word_lists.title") }}{% endblock %}
{% block subtitle %}
{{ t("word_lists.word_count", count=industry.word_count, total=industry.word_count | number) }}
{% endblock %}
{% block content %}
{% set export_url = "/admin/industries/" ~ industry.id ~ "/export?format=" %}
{% if error %}
{% call ui.notice("error") %}
<p id="file-error">{{ error }}</p>
<a href="/admin/word-list-template">{{ t("word_lists.template.download") }}</a>
{% endcall %}
{% endif %}
<div class="with-aside">
  <div class="stack">
    <form class="card stack" method="post" enctype="multipart/form-data">
      {{ ui.csrf_field() }}
      <h2>{{ t("word_lists.upload.heading") }}</h2>
      <div class="field">
        <label for="file">{{ t("word_lists.upload.label") }}</label>
        <input id="file" class="word-list-file" type="file" name="file" accept=".xlsx,.csv,.tsv,.txt" required
          aria-describedby="file-hint{{ ' file-error' if error }}" {% if error %}aria-invalid="true"{% endif %}>
        <p id="file-hint" class="hint">
          {{ t("word_lists.upload.hint", rows=limits.MAXIMUM_ROW_COUNT | number, size=limits.MAXIMUM_FILE_MEBIBYTES) }}
        </p>
      </div>
      <div class="actions"><button class="button primary">{{ ui.icon("upload") }}{{ t("word_lists.upload.submit") }}</button></div>
    </form>
    <section class="card flush">
      <div class="card-header">
        <h2>{{ t("word_lists.guide.heading") }}</h2>
        <p class="hint">{{ t("word_lists.guide.text") }}</p>
      </div>
      <table>
        <thead><tr><th>{{ t("word_lists.guide.header") }}</th><th>{{ t("word_lists.guide.content") }}</th></tr></thead>
        <tbody>
          {% for column in ("headword", "meanings_ja", "unit_title", "part_of_speech", "example_en", "example_ja", "tts_text", "id") %}
          <tr>
            <th scope="row" class="nowrap">
              {{ t("word_lists.columns." ~ column) }}
              {% if column in ("headword", "meanings_ja") %}{{ ui.badge(t("word_lists.guide.required"), "brand") }}{% endif %}
            </th>
            <td class="muted">{{ t("word_lists.guide.columns." ~ column) }}</td>
          </tr>
          {% endfor %}
        </tbody>
      </table>
    </section>
  </div>
  <div class="stack">
    <section class="card word-list-source">
      <h2>{{ t("word_lists.export.heading") }}</h2>
      <p class="muted">{{ t("word_lists.export.text") }}</p>
      <a class="button" href="{{ export_url }}xlsx">{{ ui.icon("download") }}{{ t("word_lists.export.xlsx") }}</a>
      <div class="actions">
        <a class="button" href="{{ export_url }}csv">CSV</a>
        <a class="button" href="{{ export_url }}tsv">TSV</a>
      </div>
    </section>
    <section class="card word-list-source">
      <h2>{{ t("word_lists.template.heading") }}</h2>
      <p class="muted">{{ t("word_lists.template.text") }}</p>
      <a class="button" href="/admin/word-list-template">{{ ui.icon("download") }}{{ t("word_lists.template.download") }}</a>
    </section>
  </div>
</div>
{% endblock %}
