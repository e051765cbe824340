{% extends "base.html" %}
{% block title %}Seller Information{% endblock %}
{% block content %}
<p>Published under Japan’s Act on Specified Commercial Transactions.</p>
<dl>
  <dt>Seller</dt>
  <dd>{{ operator.name }}</dd>
  <dt>Representative</dt>
  <dd>{{ operator.representative }}</dd>
  <dt>Address</dt>
  <dd>{{ operator.address }}</dd>
  <dt>Phone</dt>
  <dd>{{ operator.phone }}</dd>
  <dt>E-mail</dt>
  <dd><a href="mailto:{{ operator.email }}">{{ operator.email }}</a></dd>
  <dt>Price</dt>
  <dd>The app’s purchase screen shows each plan’s price, including tax.</dd>
  <dt>Other costs</dt>
  <dd>You pay for your own internet connection.</dd>
  <dt>Payment</dt>
  <dd>Your App Store or Google Play payment method is charged when you buy and at each renewal.</dd>
  <dt>Start of service</dt>
  <dd>As soon as the purchase completes.</dd>
  <dt>Period and renewal</dt>
  <dd>The subscription runs for the period shown on the purchase screen, and renews until you cancel.</dd>
  <dt>Cancellation</dt>
  <dd>Cancel in your store’s settings at least 24 hours before the renewal date. There is no fee, and you keep Premium until the end of the period that you paid for.</dd>
  <dt>Returns and refunds</dt>
  <dd>We accept no returns and give no partial refunds. Refund requests to a store follow that store’s rules.</dd>
  <dt>Requirements</dt>
  <dd>An internet connection, and the iOS or Android version named on the app’s store page.</dd>
</dl>
{% endblock %}
