{#- The tables of the preview's tabs. -#}
{% import "macros.html" as ui with context %}

{% macro cell_text(column, text) -%}
{% if column == "part_of_speech" %}{{ t("parts_of_speech." ~ text) }}
{%- elif column == "meanings_ja" %}{{ text | replace("|", " | ") }}
{%- else %}{{ text }}{% endif %}
{%- endmacro %}

{% macro new_unit_badge(word) -%}
{% if not word.unit %} {{ ui.badge(t("word_lists.preview.new_unit"), "warning") }}{% endif %}
{%- endmacro %}

{% macro problem_table(problems) %}
<table>
  <thead>
    <tr>
      {% for key in ("preview.row", "columns.headword", "preview.column", "preview.cause") %}<th>{{ t("word_lists." ~ key) }}</th>{% endfor %}
    </tr>
  </thead>
  <tbody>
    {% for problem in problems %}
    {% set row = word_list.rows | selectattr("number", "eq", problem.row_number) | first | default(none) %}
    <tr>
      <td class="row-number">{{ problem.row_number or "—" }}</td>
      <td class="english headword">{{ (row and row.cells.get("headword", "") | truncate(100)) or "—" }}</td>
      <td class="nowrap">{{ t("word_lists.columns." ~ problem.column) if problem.column else "—" }}</td>
      <td>{{ describe_cause(problem) }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% endmacro %}

{% macro change_table(words) %}
<table>
  <thead>
    <tr>
      {% for key in ("preview.row", "columns.headword", "preview.column", "preview.before", "preview.after") %}<th>{{ t("word_lists." ~ key) }}</th>{% endfor %}
    </tr>
  </thead>
  <tbody>
    {% for word in words %}
    {% for column in word.changed_columns or [none] %}
    <tr>
      {% if loop.first %}
      <td class="row-number" rowspan="{{ loop.length }}">{{ word.row_number }}</td>
      <td class="english headword" rowspan="{{ loop.length }}">{{ word.headword }}</td>
      {% endif %}
      {% if column %}
      <td class="changed-column nowrap">{{ t("word_lists.columns." ~ column) }}</td>
      {% for tag, text in (("del", word.stored.cells[column]), ("ins", word.cells[column])) %}
      <td>
        {% if text %}<{{ tag }}>{{ cell_text(column, text) }}</{{ tag }}>{% else %}<span class="muted">{{ t("word_lists.preview.empty_cell") }}</span>{% endif %}
        {% if tag == "ins" and column == "unit_title" %}{{ new_unit_badge(word) }}{% endif %}
      </td>
      {% endfor %}
      {% else %}
      <td class="muted" colspan="3">{{ t("word_lists.tabs.unchanged") }}</td>
      {% endif %}
    </tr>
    {% endfor %}
    {% endfor %}
  </tbody>
</table>
{% endmacro %}

{% macro word_table(words, has_row_numbers) %}
<table>
  <thead>
    <tr>
      {% if has_row_numbers %}<th>{{ t("word_lists.preview.row") }}</th>{% endif %}
      {% for column in ("headword", "meanings_ja", "example_en", "unit_title") %}<th>{{ t("word_lists.columns." ~ column) }}</th>{% endfor %}
    </tr>
  </thead>
  <tbody>
    {% for word in words %}
    {% set cells = word.cells %}
    <tr>
      {% if has_row_numbers %}<td class="row-number">{{ word.row_number }}</td>{% endif %}
      <td class="headword">
        <span class="english" lang="en">{{ cells.headword }}</span>
        <small>
          {{ cell_text("part_of_speech", cells.part_of_speech) if cells.part_of_speech }}
          {{ "·" if cells.part_of_speech and cells.tts_text }} {{ cells.tts_text }}
        </small>
      </td>
      <td lang="ja">{{ cell_text("meanings_ja", cells.meanings_ja) }}</td>
      <td><span lang="en">{{ cells.example_en or "—" }}</span><small lang="ja">{{ cells.example_ja }}</small></td>
      <td class="unit-title"><span lang="ja">{{ cells.unit_title }}</span>{{ new_unit_badge(word) }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% endmacro %}
