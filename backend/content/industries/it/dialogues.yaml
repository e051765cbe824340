- slug: stuck-at-stand-up
  title: 朝会で遅れを伝える
  scene: 海外のリーダーとのオンライン朝会。再現できない不具合で、作業が止まっています。
  lines:
    - speaker: Team Lead
      text_en: "You're next, Haruka. How's the coupon feature going?"
      text_ja: "次は遥さんですね。クーポン機能の進み具合はどうですか。"
    - speaker: Engineer
      text_en: "It's still in progress, and I'm about a day behind schedule. The testers found a bug that I can't reproduce."
      text_ja: "まだ対応中で、予定より1日ほど遅れています。テスト担当が見つけた不具合を再現できなくて。"
    - speaker: Team Lead
      text_en: "Thanks for saying so early. What does the ticket say?"
      text_ja: "早めに言ってくれてありがとう。チケットには何と書いてありますか。"
    - speaker: Engineer
      text_en: "Coupons are rejected on their first day, but only early in the morning. I tried all yesterday afternoon, and they worked fine."
      text_ja: "クーポンが開始日の早朝だけ使えないそうです。昨日の午後ずっと試しましたが、問題なく動きました。"
    - speaker: Team Lead
      text_en: "Sounds like a time zone edge case. Before nine in Tokyo, it's still the day before on the server."
      text_ja: "タイムゾーン絡みのケースのようですね。東京の9時前は、サーバー上ではまだ前日ですから。"
    - speaker: Engineer
      text_en: "That would explain it! I'd like to check the server logs, but I don't have access. That's my blocker."
      text_ja: "それなら説明がつきます。サーバーのログを確認したいのですが、権限がありません。そこで止まっています。"
    - speaker: Team Lead
      text_en: "I'll request it right after stand-up. Can we still finish this sprint?"
      text_ja: "朝会の後すぐに申請します。今回のスプリント中に終わりそうですか。"
    - speaker: Engineer
      text_en: "I think so, if someone else takes the banner task. I can open a pull request tomorrow."
      text_ja: "バナーの作業をどなたかにお願いできれば、終わると思います。明日にはプルリクエストを出せます。"
    - speaker: Team Lead
      text_en: "I'll assign that to Minh. Ping me if you're still stuck at lunchtime."
      text_ja: "それはミンさんに割り当てます。お昼になっても詰まっていたら、声をかけてください。"
- slug: disagreeing-in-a-code-review
  title: コードレビューで意見が分かれたら
  scene: 決済処理の変更について、レビュー担当者と通話で話します。
  lines:
    - speaker: Reviewer
      text_en: "Thanks for hopping on. Your pull request is really readable. I just have one real concern, about the error handling."
      text_ja: "時間を取ってくれてありがとう。プルリクエストはとても読みやすいです。本当に気になるのは1点だけで、エラー処理です。"
    - speaker: Author
      text_en: "You mean where I retry the payment? The spec says to try three times."
      text_ja: "決済を再試行している箇所ですか。仕様書には3回試すとあります。"
    - speaker: Reviewer
      text_en: "Right, but suppose the charge succeeds and the response times out. Wouldn't we bill the customer twice?"
      text_ja: "ええ、でも課金は成功して、応答がタイムアウトした場合はどうでしょう。二重請求になりませんか。"
    - speaker: Author
      text_en: "You're right, I missed that. Their endpoint accepts a request key, so I can make the call idempotent."
      text_ja: "確かに、見落としていました。先方のエンドポイントはリクエストキーを受け付けるので、冪等にできます。"
    - speaker: Reviewer
      text_en: "Great. And while you're in there, could you refactor the whole payment class?"
      text_ja: "いいですね。ついでに、決済クラス全体をリファクタリングしてもらえますか。"
    - speaker: Author
      text_en: "I'd rather do that separately. The test coverage is low, and I don't want to risk a regression right before the code freeze."
      text_ja: "それは別にしたいです。カバレッジが低いので、コードフリーズの直前にデグレの危険は冒したくありません。"
    - speaker: Reviewer
      text_en: "Fair point. Just put it in the backlog so it doesn't get lost. My other comments are only nitpicks."
      text_ja: "もっともですね。忘れないようバックログに入れておいてください。ほかのコメントは細かい指摘だけです。"
    - speaker: Author
      text_en: "Will do. I'll push the fix with a unit test for the timeout this afternoon."
      text_ja: "分かりました。午後に、タイムアウトの単体テストを付けて修正をプッシュします。"
    - speaker: Reviewer
      text_en: "Perfect. Once that passes, I'll approve it and you can merge."
      text_ja: "完璧です。それが通ったら承認するので、マージしてください。"
- slug: bug-or-change-request
  title: 不具合か、仕様変更か
  scene: 受け入れテストの最中。外資系のお客様が、承認機能の動作は不具合だと主張しています。
  lines:
    - speaker: Client
      text_en: "We hit a problem in user acceptance testing. When a manager's on vacation, nobody else can approve an order. That's a bug."
      text_ja: "受け入れテストで問題が出ました。管理職が休暇中だと、誰も注文を承認できません。これは不具合です。"
    - speaker: Project Manager
      text_en: "I can see why that's a problem. It's actually by design, though. The spec we agreed on has one approver per department."
      text_ja: "お困りになるのはごもっともです。ただ、こちらは仕様どおりでして、合意した仕様書では承認者は各部署1名となっております。"
    - speaker: Client
      text_en: "Maybe so, but people do take vacations. We can't go live like this."
      text_ja: "そうかもしれませんが、休暇は誰でも取ります。このままでは本番稼働できません。"
    - speaker: Project Manager
      text_en: "I agree, and we should have asked about it during requirements definition. Could you clarify how often it happens?"
      text_ja: "おっしゃるとおりです。要件定義の際に、私どもから伺うべきでした。どのくらいの頻度で起こるか、教えていただけますか。"
    - speaker: Client
      text_en: "Two or three times a month, and it's nearly always planned."
      text_ja: "月に2、3回です。ほぼすべて、事前に分かっている休みですね。"
    - speaker: Project Manager
      text_en: "Then there's a workaround. Your administrator can switch the approver beforehand. It takes a minute, and the audit log records it."
      text_ja: "それでしたら回避策がございます。管理者の方が事前に承認者を切り替えられます。1分ほどで済み、監査ログにも残ります。"
    - speaker: Client
      text_en: "That's okay for a while, but not forever. Is a proper fix feasible by April?"
      text_ja: "当面はそれでいいですが、ずっとは困ります。4月までに正式な対応は可能ですか。"
    - speaker: Project Manager
      text_en: "Not without delaying the cutover. I estimate one person-month, so I'd suggest a change request for the May release."
      text_ja: "切り替えを遅らせない限り困難です。1人月と見ておりますので、5月のリリースに向けた変更要求とするのはいかがでしょう。"
    - speaker: Client
      text_en: "All right. Drop the dashboard colors to pay for it. Those were only nice-to-have anyway."
      text_ja: "分かりました。その費用に充てるため、ダッシュボードの配色変更はやめましょう。もともと必須ではありませんし。"
    - speaker: Project Manager
      text_en: "Thank you. I'll send the acceptance criteria tomorrow for you to sign off on."
      text_ja: "ありがとうございます。明日、受け入れ基準をお送りしますので、ご承認をお願いいたします。"
- slug: checkout-is-down
  title: 夜間の障害対応
  scene: 午後9時、通販サイトで購入エラーが急増。当番の技術者が海外の責任者と通話します。
  lines:
    - speaker: Incident Lead
      text_en: "I just saw the alert. You're on call, right? What do we know?"
      text_ja: "今、アラートを見ました。今夜のオンコール担当ですよね。何が分かっていますか。"
    - speaker: Engineer
      text_en: "There's been a spike in checkout errors since nine. It's not a full outage, but about a third of requests time out."
      text_ja: "9時から購入手続きのエラーが急増しています。全面停止ではありませんが、リクエストの約3分の1がタイムアウトしています。"
    - speaker: Incident Lead
      text_en: "Did anything change in production today?"
      text_ja: "今日、本番環境に変更はありましたか。"
    - speaker: Engineer
      text_en: "We deployed the new points display at four. Its query looks slow now that evening traffic has picked up."
      text_ja: "4時に新しいポイント表示をデプロイしました。夜になってアクセスが増え、そのクエリが遅くなっているようです。"
    - speaker: Incident Lead
      text_en: "Can we roll back?"
      text_ja: "切り戻せますか。"
    - speaker: Engineer
      text_en: "That takes twenty minutes, but it's behind a feature flag. Or I could try adding an index."
      text_ja: "切り戻しは20分かかりますが、機能フラグで無効にできます。インデックスを追加してみる手もあります。"
    - speaker: Incident Lead
      text_en: "Let's mitigate first. Turn off the flag, and we'll test the index on staging tomorrow."
      text_ja: "まず影響を抑えましょう。フラグをオフにしてください。インデックスは明日、検証環境で試します。"
    - speaker: Engineer
      text_en: "It's off. Latency is dropping. Okay, orders are going through again."
      text_ja: "無効にしました。遅延が下がっています。はい、注文がまた通るようになりました。"
    - speaker: Incident Lead
      text_en: "Nice work. I'll tell the support team that service is restored. Can you monitor it for half an hour?"
      text_ja: "よくやってくれました。サポートには私から復旧を伝えます。30分ほど監視してもらえますか。"
    - speaker: Engineer
      text_en: "Sure. I'll write up the timeline for the postmortem while I watch."
      text_ja: "はい。監視しながら、ポストモーテム用に時系列をまとめておきます。"
- slug: a-key-in-the-repository
  title: 認証情報を誤って公開したら
  scene: 公開リポジトリに鍵を含めてしまった開発者が、セキュリティ担当者に連絡します。
  lines:
    - speaker: Developer
      text_en: "I've made a mistake. I committed our storage credentials to a public repository, in plain text."
      text_ja: "ミスをしてしまいました。ストレージの認証情報を、平文のまま公開リポジトリにコミットしてしまったんです。"
    - speaker: Security Engineer
      text_en: "Thanks for telling me right away. When was this?"
      text_ja: "すぐに知らせてくれてありがとうございます。いつのことですか。"
    - speaker: Developer
      text_en: "About ten minutes ago. Should I just revert the commit?"
      text_ja: "10分ほど前です。コミットを打ち消せばいいでしょうか。"
    - speaker: Security Engineer
      text_en: "That's not enough, because it stays in the history. We have to treat the key as compromised. I'm going to revoke it now."
      text_ja: "履歴に残るので、それでは不十分です。鍵は侵害されたものとして扱う必要があります。今すぐ失効させます。"
    - speaker: Developer
      text_en: "Go ahead. Only one batch job on staging uses it, and that doesn't run until midnight."
      text_ja: "お願いします。使っているのは検証環境のバッチ1本だけで、深夜0時までは動きません。"
    - speaker: Security Engineer
      text_en: "Done. It only had access to test images, so least privilege saved us there. The audit log shows no outside access so far."
      text_ja: "失効させました。テスト画像にしかアクセスできない鍵で、最小権限の原則に救われましたね。監査ログにも、今のところ外部からのアクセスはありません。"
    - speaker: Developer
      text_en: "So it's not a data breach?"
      text_ja: "では、情報漏えいにはなっていないんですね。"
    - speaker: Security Engineer
      text_en: "It doesn't look like one, but logs can lag, so I'll check again in an hour. We'll still log it as an incident."
      text_ja: "そう見えますが、ログは遅れて届くこともあるので1時間後に再確認します。インシデントとしての記録は残します。"
    - speaker: Developer
      text_en: "Understood. I'll load the new key from an environment variable. Can we also block this automatically?"
      text_ja: "分かりました。新しい鍵は環境変数から読むようにします。自動で防ぐこともできますか。"
    - speaker: Security Engineer
      text_en: "Yes, let's scan for secrets before every push. That's a much better preventive measure than asking people to be careful."
      text_ja: "はい、プッシュの前に毎回、機密情報を検査しましょう。注意を呼びかけるより、ずっと良い再発防止策です。"
