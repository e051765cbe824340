{% import "macros.html" as ui with context %}
{% call ui.notice("error") %}
{{ t("items.conflict", editor=editor_email or t("items.unknown_editor"), time=(item.edited_at or item.updated_at) | japan_time) }}
<a href="{{ request.url.path }}">{{ t("items.discard") }}</a>
{% endcall %}
{% if differences %}
<div class="card flush">
  <table class="differences">
    <thead>
      <tr><th>{{ t("items.field") }}</th><th>{{ t("items.stored_value") }}</th><th>{{ t("items.typed_value") }}</th></tr>
    </thead>
    <tbody>
      {% for difference in differences %}
      <tr>
        <th scope="row">{{ difference.label }}</th>
        <td>{{ difference.stored_text or "—" }}</td>
        <td>{{ difference.typed_text or "—" }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endif %}
