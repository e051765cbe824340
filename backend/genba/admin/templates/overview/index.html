{% extends "base.html" %}
{% import "macros.html" as ui with context %}
{% import "overview/tables.html" as tables with context %}
{% set section = "overview" %}
{% block title %}{{ t("layout.sections.overview") }}{% endblock %}
{% block subtitle %}{{ t("overview.description") }}{% endblock %}
{% block content %}
<div class="statistics">
  {% for name, count in (
    ("industries", industry_rows | length),
    ("words", industry_rows | sum("Industry.word_count")),
    ("dialogues", industry_rows | sum("Industry.dialogue_count")),
    ("articles", industry_rows | sum("Industry.article_count")),
    ("dictionary", dictionary_entry_count),
  ) %}
  <a href="/admin/{{ name }}">{{ t("layout.sections." ~ name) }}<strong>{{ count | number }}</strong></a>
  {% endfor %}
</div>

<div class="columns">
  <div class="stack">
    {% for report, url, rows in (("problems", "problems", problems), ("missing_words", "missing-words", missing_words)) %}
    <section class="card flush">
      <div class="card-header">
        <h2>{{ t("overview." ~ report) }} {{ ui.badge(rows | length | number, "warning" if rows else "success") }}</h2>
        {% if rows | length > summary_row_count %}<a class="button small" href="/admin/{{ url }}">{{ t("items.show_all") }}</a>{% endif %}
      </div>
      {{ tables[report](rows[:summary_row_count]) }}
    </section>
    {% endfor %}
  </div>
  <section class="card flush">
    <div class="card-header"><h2>{{ t("overview.missed_words") }}</h2></div>
    {% if missed_words %}
    <table>
      <thead>
        <tr>
          <th>{{ t("fields.headword") }}</th>
          <th>{{ t("fields.industry_id") }}</th>
          <th class="numeric">{{ t("overview.wrong_answers") }}</th>
          <th class="numeric">{{ t("overview.learners") }}</th>
        </tr>
      </thead>
      <tbody>
        {% for word, wrong_count, learner_count in missed_words %}
        <tr>
          <td><a class="english" lang="en" href="/admin/words/{{ word.id }}">{{ word.headword }}</a></td>
          <td class="hint">{{ industry_name(industries[word.industry_id]) }}</td>
          <td class="numeric">{{ wrong_count | number }}</td>
          <td class="numeric">{{ learner_count | number }}</td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
    {% else %}{{ ui.empty_state("words", t("overview.no_missed_words")) }}{% endif %}
  </section>
</div>

<section class="card flush">
  <div class="card-header"><h2>{{ t("overview.content") }}</h2></div>
  {% if industry_rows %}
  <table>
    <thead>
      <tr>
        <th>{{ t("fields.industry_id") }}</th>
        {% for name in ("units", "words", "dialogues", "articles") %}<th class="numeric">{{ t("layout.sections." ~ name) }}</th>{% endfor %}
        <th class="numeric">{{ t("overview.free_words") }}</th>
        <th>{{ t("items.status") }}</th>
      </tr>
    </thead>
    <tbody>
      {% for industry, unit_count, free_word_count, scheduled_article_count in industry_rows %}
      <tr>
        <td><a href="/admin/industries/{{ industry.id }}">{{ industry_name(industry) }}</a></td>
        {% for name, count in (
          ("units", unit_count), ("words", industry.word_count), ("dialogues", industry.dialogue_count), ("articles", industry.article_count),
        ) %}
        <td class="numeric"><a href="/admin/{{ name }}?industry_id={{ industry.id }}">{{ count | number }}</a></td>
        {% endfor %}
        <td class="numeric">{{ free_word_count | number }}</td>
        <td>
          {% set problem_count = problem_counts[industry.id] %}
          {% if problem_count %}
          <a href="/admin/problems?industry_id={{ industry.id }}">{{ ui.badge(t("overview.problem_count", count=problem_count), "warning") }}</a>
          {% endif %}
          {% if not free_word_count %}{{ ui.badge(t("overview.no_free_words" if industry.word_count else "overview.no_words"), "warning") }}
          {% elif not problem_count %}{{ ui.badge(t("overview.healthy"), "success") }}{% endif %}
          {% if scheduled_article_count %}{{ ui.badge(t("overview.scheduled_count", count=scheduled_article_count), "brand") }}{% endif %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% else %}{{ ui.empty_state("industries", t("items.empty"), t("industries.new_group"), "/admin/industries/new?is_group=true") }}{% endif %}
</section>
{% endblock %}
