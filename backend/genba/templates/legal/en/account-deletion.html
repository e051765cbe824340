{% extends "base.html" %}
{% block title %}Deleting Your Account{% endblock %}
{% block content %}
<p class="notice">Deleting your account does not cancel Premium. To stop being billed, cancel in the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or on <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.</p>
<h2>In the app</h2>
<ol>
  <li>In Genba English, open My Page, then Settings.</li>
  <li>Choose Delete account, and confirm.</li>
</ol>
<p>The account is deleted at once and cannot be recovered.</p>
<h2>Without the app</h2>
<p>Write to <a href="mailto:{{ operator.email }}">{{ operator.email }}</a> from your account’s e-mail address, with the subject “Delete my account”. We will confirm your identity and delete it.</p>
<h2>What is deleted</h2>
<p>Your e-mail address, password, link with Apple, word progress, bookmarks, study history and settings. Another signed-in device erases its copy when it next connects.</p>
<h2>What is kept</h2>
<p>The store’s transaction number, product, expiry date and refund status. We keep them indefinitely, detached from your account, so that a refunded purchase cannot be used again.</p>
{% endblock %}
