{#- The tables that the overview shortens and the report pages show in full. -#}
{% import "macros.html" as ui with context %}

{% macro problems(rows) -%}
{% if rows %}
<table>
  <thead><tr><th>{{ t("fields.headword") }}</th><th>{{ t("overview.problem") }}</th></tr></thead>
  <tbody>
    {% for problem in rows %}
    <tr>
      <td>
        <a class="english" lang="en" href="/admin/words/{{ problem.word_id }}">{{ problem.headword }}</a>
        <small>{{ industry_name(industries[problem.industry_id]) }}</small>
      </td>
      <td>{{ t("word_problems." ~ problem.code) }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% else %}{{ ui.empty_state("check", t("overview.no_problems")) }}{% endif %}
{%- endmacro %}

{% macro missing_words(rows) -%}
{% if rows %}
<table>
  <thead>
    <tr><th>{{ t("overview.word") }}</th><th class="numeric">{{ t("overview.occurrences") }}</th><td></td></tr>
  </thead>
  <tbody>
    {% for missing in rows %}
    <tr>
      <td class="english" lang="en">{{ missing.word }}</td>
      <td class="numeric">{{ missing.occurrence_count | number }}</td>
      <td class="numeric row-links">
        <a href="/admin/articles?{{ {'search': missing.word} | urlencode }}">{{ t("overview.find_articles") }}</a>
        <a href="/admin/dictionary/new?{{ {'headword': missing.word} | urlencode }}">{{ t("overview.add_entry") }}</a>
      </td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% else %}{{ ui.empty_state("check", t("overview.no_missing_words")) }}{% endif %}
{%- endmacro %}
