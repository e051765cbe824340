{% extends "items/form.html" %}
{% block item_title %}{{ item.headword }}{% endblock %}
{% block fields %}
<div class="card stack">
  <div class="field-row">{{ parts.field(form.headword, class="english", lang="en") }}{{ parts.field(form.part_of_speech) }}</div>
  {{ parts.field(form.definitions_ja, "definitions_ja", rows=4) }}
  {{ parts.field(form.irregular_forms, "irregular_forms", class="english", lang="en", rows=3) }}
</div>
{% endblock %}
{% block links %}
<dl class="facts"><dt>{{ t("dictionary.source") }}</dt><dd>{{ t("dictionary.sources." ~ item.source) }}</dd></dl>
<dl class="facts"><dt>{{ t("dictionary.forms") }}</dt><dd lang="en">{{ item.forms | join(", ") }}</dd></dl>
<div class="link-list">
  <a href="/admin/dictionary?{{ {'headword': item.headword} | urlencode }}">{{ ui.icon("dictionary") }}{{ t("dictionary.same_headword") }}</a>
</div>
{% endblock %}
