{% extends "base.html" %}
{% block title %}特定商取引法に基づく表記{% endblock %}
{% block content %}
<dl>
  <dt>販売事業者</dt>
  <dd>{{ operator.name }}</dd>
  <dt>運営責任者</dt>
  <dd>{{ operator.representative }}</dd>
  <dt>所在地</dt>
  <dd>{{ operator.address }}</dd>
  <dt>電話番号</dt>
  <dd>{{ operator.phone }}</dd>
  <dt>メールアドレス</dt>
  <dd><a href="mailto:{{ operator.email }}">{{ operator.email }}</a></dd>
  <dt>販売価格</dt>
  <dd>アプリの購入画面に、プランごとの税込価格を表示します。</dd>
  <dt>販売価格以外の費用</dt>
  <dd>インターネットの通信料は、お客様のご負担となります。</dd>
  <dt>お支払いの方法と時期</dt>
  <dd>App Store または Google Play に登録されたお支払い方法で、購入時と各更新時に請求されます。</dd>
  <dt>提供時期</dt>
  <dd>購入の完了後、すぐにご利用いただけます。</dd>
  <dt>契約期間と自動更新</dt>
  <dd>購入画面に表示する期間ごとの契約で、解約しない限り自動更新されます。</dd>
  <dt>解約</dt>
  <dd>更新日の24時間前までに、各ストアの設定から解約してください。解約料はかかりません。お支払い済みの期間の終わりまでご利用いただけます。</dd>
  <dt>返品・返金</dt>
  <dd>サービスの性質上、返品や日割りでの返金はお受けしていません。ストアへの返金申請は、各ストアの規定に従います。</dd>
  <dt>動作環境</dt>
  <dd>各ストアのアプリのページに記載する iOS または Android のバージョンと、インターネット接続が必要です。</dd>
</dl>
{% endblock %}
