{% extends "base.html" %}
{% block title %}アカウントの削除{% endblock %}
{% block content %}
<p class="notice">アカウントを削除しても、プレミアムは解約されません。請求を止めるには、<a href="https://apps.apple.com/account/subscriptions">App Store</a> または <a href="https://play.google.com/store/account/subscriptions">Google Play</a> で解約してください。</p>
<h2>アプリから削除する</h2>
<ol>
  <li>Genba English の「マイページ」から「設定」を開きます。</li>
  <li>「アカウントを削除」を選び、確認します。</li>
</ol>
<p>すぐに削除され、元に戻すことはできません。</p>
<h2>アプリを使わずに削除する</h2>
<p>登録したメールアドレスから <a href="mailto:{{ operator.email }}">{{ operator.email }}</a> へ、件名を「アカウント削除」としてご連絡ください。ご本人であることを確認したうえで削除します。</p>
<h2>削除される情報</h2>
<p>メールアドレス、パスワード、Apple との連携、単語の進捗、ブックマーク、学習記録、設定。他の端末に保存されたデータは、ログイン中のアプリが次に接続したときに削除されます。</p>
<h2>保存を続ける情報</h2>
<p>ストアの取引番号、商品、有効期限、返金の有無。返金済みの購入の再利用を防ぐため、アカウントと切り離し、期限を定めずに保存します。</p>
{% endblock %}
