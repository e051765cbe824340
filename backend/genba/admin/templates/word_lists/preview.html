{% extends "word_lists/page.html" %}
{% import "macros.html" as ui with context %}
{% import "items/macros.html" as parts with context %}
{% import "word_lists/tables.html" as tables with context %}
{% block title %}{{ t("word_lists.preview.title") }}{% endblock %}
{% block subtitle %}
{% set row_count = word_list.rows | length %}
{{ t("word_lists.preview.subtitle", file_name=file_name | truncate(80), count=row_count, total=row_count | number) }}
{% endblock %}
{% block actions %}<a class="button" href="{{ import_url }}">{{ t("word_lists.preview.choose_again") }}</a>{% endblock %}
{% block content %}
{% if plan.errors %}
{% call ui.notice("error") %}
<p>{{ t("word_lists.preview.has_errors", count=plan.errors | length) }}</p>
{% if plan.errors[0].code == "column_missing" %}<a href="/admin/word-list-template">{{ t("word_lists.template.download") }}</a>{% endif %}
{% endcall %}
{% elif not plan.modified_words %}
{% call ui.notice("success") %}{{ t("word_lists.preview.no_changes") }}{% endcall %}
{% endif %}
{% if plan.new_unit_titles or word_list.ignored_column_names %}
{% call ui.notice("warning") %}
{% if plan.new_unit_titles %}
<p>{{ t("word_lists.new_units", count=plan.new_unit_titles | length, titles=plan.new_unit_titles | join(", ") | truncate(300)) }}</p>
{% endif %}
{% if word_list.ignored_column_names %}
<p>{{ t("word_lists.ignored_columns", names=word_list.ignored_column_names | join(", ") | truncate(300)) }}</p>
{% endif %}
{% endcall %}
{% endif %}

<nav class="statistics preview-tabs" aria-label="{{ t('word_lists.preview.tabs') }}">
  {% for tab, count in page.count_by_tab.items() %}
  <a class="tab-{{ tab }}" href="?tab={{ tab }}" {% if tab == page.tab %}aria-current="page"{% endif %}>
    {{ t("word_lists.tabs." ~ tab) }}<strong>{{ count | number }}</strong>
  </a>
  {% endfor %}
</nav>

<section class="card flush preview-table" tabindex="0" aria-labelledby="tab-heading">
  <div class="card-header">
    <h2 id="tab-heading">{{ t("word_lists.tabs." ~ page.tab) }}</h2>
    <p class="hint">{{ t("word_lists.tab_descriptions." ~ page.tab) }}</p>
  </div>
  {% if not page.items %}
  {{ ui.empty_state("words", t("word_lists.preview.empty")) }}
  {% elif page.tab in ("errors", "warnings") %}
  {{ tables.problem_table(page.items) }}
  {% elif page.tab in ("changed", "restored") %}
  {{ tables.change_table(page.items) }}
  {% else %}
  {{ tables.word_table(page.items, has_row_numbers=page.tab != "missing") }}
  {% endif %}
  {% if page.pagination.page_count > 1 %}{{ parts.pager(page.pagination) }}{% endif %}
</section>

{% if not plan.errors and (plan.modified_words or plan.missing_words) %}
<form class="card preview-confirmation" method="post">
  {{ ui.csrf_field() }}
  <input type="hidden" name="fingerprint" value="{{ plan.compute_fingerprint() }}">
  <div>
    {% if plan.missing_words %}
    <label class="checkbox">
      <input type="checkbox" name="remove_missing" value="true">
      {{ t("word_lists.preview.remove_missing", count=plan.missing_words | length) }}
    </label>
    {% endif %}
    <p class="hint">{{ t("word_lists.preview.confirm_hint") }}</p>
  </div>
  <button class="button primary">{{ ui.icon("check") }}{{ t("word_lists.preview.confirm") }}</button>
</form>
{% endif %}
{% endblock %}
