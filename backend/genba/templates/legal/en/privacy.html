{% extends "base.html" %}
{% block title %}Privacy Policy{% endblock %}
{% block content %}
<p>This page explains how {{ operator.name }} (“we”) handles your information in Genba English. We show no advertising and sell no information.</p>
<h2>What we collect and why</h2>
<dl>
  <dt>Account</dt>
  <dd>Your e-mail address and hashed password, or the identifier and token that Apple issues when you sign in with Apple. We use them to sign you in and to reset your password.</dd>
  <dt>Learning data</dt>
  <dd>Word progress, bookmarks, study time, industries, reminder settings and time zone. We use them to sync your devices and show your history. We count the words that learners miss most, without identifying anyone, to improve the material.</dd>
  <dt>Purchases</dt>
  <dd>The store’s transaction number, product and expiry date, to provide Premium. We never receive card details.</dd>
  <dt>IP address</dt>
  <dd>Used to prevent abusive sign-in attempts.</dd>
  <dt>Crash reports</dt>
  <dd>The error, device model, OS version and an installation identifier, to fix faults. They contain nothing that you studied.</dd>
</dl>
<h2>Who receives it</h2>
<ul>
  <li>Apple Inc. (United States), to verify sign-ins and purchases</li>
  <li>Google LLC (United States), to verify purchases and to collect crash reports through Firebase Crashlytics</li>
  <li>The providers that host our servers and deliver our e-mail</li>
</ul>
<p>We give it to nobody else without your consent, unless the law requires it.</p>
<h2>How long we keep it</h2>
<p>We keep your account and learning data until you <a href="account-deletion?lang=en">delete your account</a>. We keep purchase records, detached from the account, so that a refunded purchase cannot be used again.</p>
<h2>Security</h2>
<p>Connections are encrypted, and passwords are stored in a form that cannot be reversed.</p>
<h2>Access, correction and objection</h2>
<p>Contact us below. We will confirm your identity before we act.</p>
<p>{{ operator.name }} (representative: {{ operator.representative }})<br />{{ operator.address }}<br /><a href="mailto:{{ operator.email }}">{{ operator.email }}</a></p>
{% endblock %}
