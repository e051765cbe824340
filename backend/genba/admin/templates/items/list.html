{#- A section's list. It fills `columns` with header cells, and `cells` with the cells of `item` and `row`. -#}
{% extends "base.html" %}
{% import "macros.html" as ui with context %}
{% import "items/macros.html" as parts with context %}
{% set new_url = "/admin/" ~ section ~ "/new?" ~ filters | urlencode %}
{% set industry = industries.get(filters.get("industry_id")) %}

{% block title %}{{ t("layout.sections." ~ section) }}{% endblock %}
{% block subtitle %}{{ t(section ~ ".description") }}{% endblock %}
{% block actions %}
<a class="button primary" href="{{ new_url }}">{{ ui.icon("plus") }}{{ t(section ~ ".new") }}</a>
{% endblock %}

{% block content %}
<form class="filters" role="search">
  <div class="search-field">
    {{ ui.icon("search") }}
    <input type="search" name="search" value="{{ search }}" placeholder="{{ t(section ~ '.search') }}" aria-label="{{ t(section ~ '.search') }}">
  </div>
  {% if "industry_id" in filter_keys %}
  <select name="industry_id" aria-label="{{ t('fields.industry_id') }}">
    <option value="">{{ t("items.all_industries") }}</option>
    {% for option in industries.values() if option.parent_id and (not option.deleted_at or option == industry) %}
    <option value="{{ option.id }}" {{ "selected" if option == industry }}>{{ industry_name(option) }}</option>
    {% endfor %}
  </select>
  {% endif %}
  {% if units %}
  <select name="unit_id" aria-label="{{ t('fields.unit_id') }}">
    <option value="">{{ t("items.all_units") }}</option>
    {% for unit in units %}
    <option value="{{ unit.id }}" {{ "selected" if unit.id == filters.get("unit_id") }}>{{ unit.title }}</option>
    {% endfor %}
  </select>
  {% endif %}
  {% if "headword" in filter_keys %}
  <input name="headword" value="{{ filters.get('headword', '') }}" placeholder="{{ t('dictionary.exact') }}" aria-label="{{ t('dictionary.exact') }}">
  {% endif %}
  <select name="status" aria-label="{{ t('items.status') }}">
    <option value="live">{{ t("items.live") }}</option>
    <option value="removed" {{ "selected" if is_removed }}>{{ t("items.removed") }}</option>
  </select>
  <button class="button">{{ t("items.search") }}</button>
</form>

<div class="card flush">
  {% if rows %}
  <table class="item-table">
    <thead>
      <tr>
        {% block columns %}{% endblock %}
        <th>{{ t("items.last_change") }}</th>
        {% if can_reorder %}<th class="numeric">{{ t("items.order") }}</th>{% endif %}
        {% if is_removed %}<td></td>{% endif %}
      </tr>
    </thead>
    <tbody>
      {% for row in rows %}
      {% set item = row[0] %}
      {% set item_url = "/admin/" ~ section ~ "/" ~ item.id %}
      <tr id="item-{{ item.id }}">
        {% block cells scoped %}{% endblock %}
        <td class="hint nowrap">
          {% if item.edited_at %}{{ item.edited_at | japan_time }}<small>{{ row.editor_email or "" }}</small>{% else %}—{% endif %}
        </td>
        {% if can_reorder %}
        <td>
          <div class="reorder">
            <form method="post" action="{{ item_url }}/move">
              {{ ui.csrf_field() }}{{ ui.return_url_field() }}
              <input type="number" name="position" value="{{ row.position }}" min="1" max="{{ row.sibling_count }}" required
                aria-label="{{ t('items.position') }}" title="{{ t('items.position') }}">
            </form>
            <form method="post" action="{{ item_url }}/move">
              {{ ui.csrf_field() }}{{ ui.return_url_field() }}
              {% for direction, position in (("up", row.position - 1), ("down", row.position + 1)) %}
              <button class="icon-button" name="position" value="{{ position }}" aria-label="{{ t('items.' ~ direction) }}"
                {{ "disabled" if not 1 <= position <= row.sibling_count }}>{{ ui.icon(direction) }}</button>
              {% endfor %}
            </form>
          </div>
        </td>
        {% endif %}
        {% if is_removed %}
        <td class="numeric">
          <form method="post" action="{{ item_url }}/restore">
            {{ ui.csrf_field() }}{{ ui.return_url_field() }}
            <button class="button small">{{ ui.icon("restore") }}{{ t("items.restore") }}</button>
          </form>
        </td>
        {% endif %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {{ parts.pager(pagination) }}
  {% elif search or is_removed %}
  {{ ui.empty_state("search", t("items.no_match" if search else "items.none_removed"), t("items.show_all"), "?" ~ filters | urlencode) }}
  {% else %}
  {{ ui.empty_state(section, t("items.empty"), t(section ~ ".new"), new_url) }}
  {% endif %}
</div>
{% if rows and is_orderable %}<p class="hint">{{ t("items.reorder_help" if can_reorder else section ~ ".reorder_hint") }}</p>{% endif %}
{% endblock %}
