{#- A section's form. It fills `item_title` and `fields`, and optionally `new_title`, `notices`, `buttons`, `status` and `links`. -#}
{% extends "base.html" %}
{% import "macros.html" as ui with context %}
{% import "items/macros.html" as parts with context %}
{% set industry = industries[item.industry_id] if item and item.industry_id is defined else none %}
{% set is_removed = item and item.deleted_at %}
{% set is_conflict = differences is defined and not is_removed %}

{% block head %}<script src="/admin/static/item-form.js" type="module"></script>{% endblock %}
{% block title %}{% if item %}{% block item_title %}{% endblock %}{% else %}{% block new_title %}{{ t(section ~ ".new") }}{% endblock %}{% endif %}{% endblock %}
{% block breadcrumbs %}
<a href="/admin/{{ section }}">{{ t("layout.sections." ~ section) }}</a>
{% if industry %}<a href="/admin/{{ section }}?industry_id={{ industry.id }}">{{ industry_name(industry) }}</a>{% endif %}
{% endblock %}

{% block content %}
{% if is_removed %}
{% call ui.notice("warning") %}{{ t("items.removed_conflict" if differences is defined else "items.removed_notice") }}{% endcall %}
{% elif is_conflict %}
{% include "items/conflict.html" %}
{% elif form.errors %}
{% call ui.notice("error") %}{{ t("items.invalid") }}{% endcall %}
{% endif %}
{% block notices %}{% endblock %}

<div class="with-aside">
  <form id="item-form" class="stack" method="post" action="{{ request.url.path }}" enctype="multipart/form-data"
    {{ "data-unsaved" if request.method == "POST" }}>
    {{ ui.csrf_field() }}
    <input type="hidden" name="version" value="{{ version }}">
    {#- Enter activates a form's first button, which must not be one that moves or removes a line. #}
    <button hidden></button>
    <fieldset class="stack" {{ "disabled" if is_removed and request.method == "GET" }}>{% block fields %}{% endblock %}</fieldset>
    {% if not is_removed %}
    <div class="form-actions">
      <button class="button primary">{{ t("items.overwrite" if is_conflict else "items.save") }}</button>
      {% block buttons %}{% endblock %}
      {% if request.method == "POST" %}<span class="hint">{{ t("items.unsaved") }}</span>{% endif %}
    </div>
    {% endif %}
  </form>

  <div class="stack">
    {% if item %}
    <section class="card stack">
      <div class="card-title">
        <h2>{{ t("items.status") }}</h2>
        {% if is_removed %}{{ ui.badge(t("items.removed"), "error") }}{% else %}
        {% block status %}{{ ui.badge(t("items.live"), "success") }}{% endblock %}
        {% endif %}
      </div>
      <dl class="facts">
        <dt>{{ t("items.last_change") }}</dt>
        {% if item.edited_at %}
        <dd>{{ t("items.japan_time", time=item.edited_at | japan_time) }}</dd>
        <dd>{{ editor_email or "" }}</dd>
        {% else %}
        <dd>{{ t("items.unedited") }}</dd>
        {% endif %}
      </dl>
      {% if is_removed %}
      <form method="post" action="{{ request.url.path }}/restore">
        {{ ui.csrf_field() }}
        <button class="button primary">{{ ui.icon("restore") }}{{ t("items.restore") }}</button>
      </form>
      {% else %}
      {% block links %}{% endblock %}
      <details class="removal">
        <summary>{{ ui.icon("remove") }}{{ t("items.remove") }}</summary>
        <form method="post" action="{{ request.url.path }}/remove">
          {{ ui.csrf_field() }}
          <p class="hint">{{ t(section ~ ".removal") }}</p>
          <button class="button danger">{{ t("items.confirm_removal") }}</button>
        </form>
      </details>
      {% endif %}
    </section>
    {% endif %}
    <section class="card guide">
      <h2>{{ t("items.guide") }}</h2>
      <p class="hint">{{ t(section ~ ".guide") }}</p>
    </section>
  </div>
</div>
{% endblock %}
