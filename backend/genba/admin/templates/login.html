{% extends "document.html" %}
{% import "macros.html" as ui with context %}
{% block title %}{{ t("access.title") }}{% endblock %}
{% block body %}
<div class="login">
  <header class="login-hero">
    <p class="brand">{{ ui.brand() }}</p>
    <p class="login-tagline">{{ t("access.tagline") }}</p>
    {{ ui.language_switch() }}
  </header>
  <main>
    <form class="stack" method="post" action="/admin/login">
      <div>
        <h1>{{ t("access.title") }}</h1>
        <p class="muted">{{ t("access.introduction") }}</p>
      </div>
      {% if error %}{% call ui.notice("error") %}{{ error }}{% endcall %}{% endif %}
      {{ ui.csrf_field() }}
      <input type="hidden" name="return_url" value="{{ return_url }}">
      <div class="field">
        <label for="email">{{ t("access.email") }}</label>
        <input id="email" name="email" type="email" value="{{ email }}" autocomplete="username" required>
      </div>
      <div class="field">
        <label for="password">{{ t("access.password") }}</label>
        <input id="password" name="password" type="password" autocomplete="current-password" required>
      </div>
      <button class="button primary">{{ t("access.title") }}</button>
      <p class="hint">{{ t("access.help") }}</p>
    </form>
  </main>
</div>
{% endblock %}
