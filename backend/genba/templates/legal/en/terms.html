{% extends "base.html" %}
{% block title %}Terms of Use{% endblock %}
{% block content %}
<p>These terms govern Genba English, the English-learning app provided by {{ operator.name }} (“we”). By creating an account you agree to them. If this translation differs from the Japanese text, the Japanese text applies.</p>
<h2>1. Your account</h2>
<p>Your account is for your own use. Keep your password safe. If you are a minor, get a guardian’s consent first.</p>
<h2>2. Premium</h2>
<ul>
  <li>Articles and some words and dialogues are free. The other words and dialogues need Premium.</li>
  <li>The price and period are shown before you buy, and are billed by the App Store or Google Play.</li>
  <li>Premium renews for the same period until you cancel. Cancel in your store’s settings at least 24 hours before the renewal date. You keep Premium until the end of the period that you paid for.</li>
  <li>One purchase unlocks one account at a time.</li>
  <li>Refunds follow each store’s rules. Deleting the app or your account does not cancel Premium.</li>
</ul>
<h2>3. Learning material</h2>
<p>The material is for language study and is not medical, legal, investment or other professional advice. It includes AI-written text and synthesised speech, and may contain errors. Companies and people in the dialogues and in the articles’ examples are fictional. We may add, change or remove material.</p>
<h2>4. What you must not do</h2>
<ul>
  <li>Copy, distribute or sell the material beyond private use</li>
  <li>Use another person’s account, or obtain paid material without paying</li>
  <li>Disrupt the service or break the law</li>
</ul>
<p>We may suspend an account that does any of these.</p>
<h2>5. Interruption and closure</h2>
<p>The service may be interrupted by maintenance or a failure. If we close it, we will give reasonable notice.</p>
<h2>6. Our liability</h2>
<p>Our liability for ordinary negligence is limited to the fees that you paid in the previous 12 months or ¥1,000, whichever is greater. This limit does not apply to intent or gross negligence.</p>
<h2>7. Changes to these terms</h2>
<p>We may change these terms under Article 548-4 of the Civil Code of Japan. We will announce a change and its effective date on this page in advance.</p>
<h2>8. Governing law</h2>
<p>These terms are governed by the law of Japan.</p>
<h2>Contact</h2>
<p><a href="mailto:{{ operator.email }}">{{ operator.email }}</a></p>
{% endblock %}
