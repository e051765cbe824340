- slug: expense-report-without-a-receipt
  title: 領収書のない経費精算
  scene: 経理部のデスク。出張から戻った外国人社員の精算書を差し戻しました。
  lines:
    - speaker: Sales Manager
      text_en: "Hi, my expense report came back rejected. What did I do wrong?"
      text_ja: "すみません、経費精算書が差し戻されたんですが、どこがいけなかったんでしょう。"
    - speaker: Accountant
      text_en: "Just two things. First, there's no receipt for the hotel in Fukuoka."
      text_ja: "2点だけです。まず、福岡のホテルの領収書がありません。"
    - speaker: Sales Manager
      text_en: "I think I left it in the room. Won't my card statement do?"
      text_ja: "部屋に置いてきたみたいです。カードの明細ではだめですか。"
    - speaker: Accountant
      text_en: "I'm afraid we need a supporting document that shows the tax. Could you ask the hotel to email one and itemize the charges?"
      text_ja: "あいにく、税額の分かる証憑が必要なんです。ホテルに、内訳を明記したものをメールで送ってもらえますか。"
    - speaker: Sales Manager
      text_en: "Sure. And the second thing?"
      text_ja: "分かりました。2点目は何ですか。"
    - speaker: Accountant
      text_en: "Tuesday's dinner. Your own meals are covered by the per diem, so we can't pay for them separately."
      text_ja: "火曜日の夕食です。ご自身の食事代は日当に含まれるので、別途お支払いはできません。"
    - speaker: Sales Manager
      text_en: "Oh, that wasn't just me. I took two customers out."
      text_ja: "ああ、あれは一人ではないんです。お客様を2名お連れしました。"
    - speaker: Accountant
      text_en: "In that case, I'll reclassify it as entertainment expenses. Please add their names and their company."
      text_ja: "それでしたら交際費に振り替えます。お二人のお名前と会社名を追記してください。"
    - speaker: Sales Manager
      text_en: "Will do. Can I still get the money this month?"
      text_ja: "了解です。今月中の支払いに間に合いますか。"
    - speaker: Accountant
      text_en: "Yes, if I have it by tomorrow. We'll offset your cash advance and reimburse the rest on the twenty-fifth."
      text_ja: "明日までにいただければ大丈夫です。仮払金と相殺して、残額を25日にお支払いします。"
- slug: day-three-of-the-close
  title: 月次決算3日目の差額
  scene: シンガポールの経理責任者とのオンライン会議。締めの前日に、気になる数字が2つ残っています。
  lines:
    - speaker: Controller
      text_en: "I'm looking at your trial balance. Are we on track to close the books tomorrow?"
      text_ja: "試算表を見ているところです。明日、予定どおり帳簿を締められそうですか。"
    - speaker: Accountant
      text_en: "Almost. We've reconciled the bank accounts, but there's still half a million yen in the suspense account."
      text_ja: "もう少しです。銀行残高の照合は終わりましたが、仮勘定に50万円残っています。"
    - speaker: Controller
      text_en: "I'd rather not carry forward something like that. Any idea what it is?"
      text_ja: "そういうものは繰り越したくないですね。心当たりはありますか。"
    - speaker: Accountant
      text_en: "It matches an overdue invoice on the aging report, but the sender's name is different. Sales is checking whether the customer has changed its name."
      text_ja: "年齢調べ表にある期日超過の請求と金額は一致しますが、振込名義が違うんです。社名変更がなかったか営業が確認中です。"
    - speaker: Controller
      text_en: "Good. Also, freight looks really low. That's a big favorable variance for such a busy month."
      text_ja: "分かりました。それと、運賃がずいぶん少ないですね。忙しかった月にしては有利差異が大きすぎます。"
    - speaker: Accountant
      text_en: "You're right. Our main carrier changed systems and hasn't billed us yet. I missed that."
      text_ja: "おっしゃるとおりです。主要な運送会社がシステムを変更して、請求がまだ来ていません。見落としていました。"
    - speaker: Controller
      text_en: "Then we need to accrue it. Can you get a reasonable estimate today?"
      text_ja: "では未払計上が必要ですね。今日中に妥当な見積もりを出せますか。"
    - speaker: Accountant
      text_en: "Yes, from the shipping log and the contract rates. I'll book it this afternoon and true up the amount next month."
      text_ja: "はい、出荷記録と契約単価から算出します。午後に計上して、来月確定額に直します。"
    - speaker: Controller
      text_en: "Perfect. Attach the calculation to the journal entry, and I'll approve it tonight."
      text_ja: "それでお願いします。仕訳に計算根拠を添付してもらえれば、今夜承認します。"
- slug: repair-or-asset
  title: 修繕費か、資産計上か
  scene: 工場長は、設備工事の費用を全額資産に計上したいと考えています。
  lines:
    - speaker: Plant Manager
      text_en: "The work on the packing line came to nine million yen. Can we capitalize all of it? My repair budget's nearly gone."
      text_ja: "包装ラインの工事が900万円になりました。全額資産計上できますか。修繕費の予算がもうほとんどなくて。"
    - speaker: Accountant
      text_en: "It depends on what was done, not on the budget, I'm afraid. Did it improve the line or just restore it?"
      text_ja: "あいにく、予算ではなく工事の中身で決まります。性能を高める工事でしたか、それとも元に戻すだけでしたか。"
    - speaker: Plant Manager
      text_en: "Both. We replaced some worn belts, and we added a robot arm that doubles the speed."
      text_ja: "両方です。すり減ったベルトを交換して、速度が倍になるロボットアームを追加しました。"
    - speaker: Accountant
      text_en: "Then the arm is an asset, and installation is part of its acquisition cost. The belts are an expense this month."
      text_ja: "それならアームは資産で、据付費も取得原価に含めます。ベルトは今月の費用です。"
    - speaker: Plant Manager
      text_en: "The belts were about a million. So I'll overspend a little. When does depreciation start on the arm?"
      text_ja: "ベルトは100万円ほどでした。少し予算を超えますね。アームの減価償却はいつ始まりますか。"
    - speaker: Accountant
      text_en: "When you start using it in production. Until then, it stays in construction in progress."
      text_ja: "生産に使い始めたときです。それまでは建設仮勘定に置いておきます。"
    - speaker: Plant Manager
      text_en: "That'll be Monday. Oh, and we scrapped the old feeder to make room."
      text_ja: "それなら月曜日です。そうそう、場所を空けるために古い供給装置は廃棄しました。"
    - speaker: Accountant
      text_en: "I'm glad you mentioned it. It's fully depreciated, but I need the disposal certificate to take it off the fixed asset register."
      text_ja: "教えていただけてよかったです。償却済みですが、固定資産台帳から除くのに廃棄証明書が必要です。"
    - speaker: Plant Manager
      text_en: "I'll send it over, and I'll ask the vendor to itemize the invoice."
      text_ja: "送っておきます。業者には請求書の内訳を明記するよう頼みますね。"
- slug: a-cutoff-question
  title: 監査人からの期間帰属の指摘
  scene: 期末監査の会議室。3月末に計上した売上について、監査人が経理課長に確認します。
  lines:
    - speaker: Auditor
      text_en: "Do you have a minute? One balance confirmation came back twelve million yen lower than your ledger."
      text_ja: "少しよろしいですか。残高確認の回答で、御社の元帳より1,200万円少ないものが1件ありました。"
    - speaker: Accounting Manager
      text_en: "That must be the machine we delivered on March thirtieth. Isn't it just a timing difference on their side?"
      text_ja: "3月30日に納品した機械だと思います。先方の計上時期のずれではありませんか。"
    - speaker: Auditor
      text_en: "I thought so too, until I tried to vouch it. The acceptance form is dated April third."
      text_ja: "私も証憑と突合するまではそう思っていました。検収書の日付が4月3日なのです。"
    - speaker: Accounting Manager
      text_en: "Let me see. You're right. We recognize revenue on acceptance, so that's a cutoff error."
      text_ja: "見せてください。本当ですね。当社は検収時に収益を認識しますから、期間帰属の誤りです。"
    - speaker: Auditor
      text_en: "It's below materiality on its own, but I need to understand how it happened."
      text_ja: "単独では重要性の基準値を下回りますが、原因は把握する必要があります。"
    - speaker: Accounting Manager
      text_en: "Sales enters a planned date, and we normally check it against the form. The person who does that was on leave."
      text_ja: "営業が予定日を入力し、通常は経理が検収書と照合します。その担当者が休暇中でした。"
    - speaker: Auditor
      text_en: "So the internal control didn't operate that week. We'll have to test every sale from that period."
      text_ja: "その週は内部統制が機能していなかったのですね。その期間の売上を全件テストする必要があります。"
    - speaker: Accounting Manager
      text_en: "Understood. I don't want to overstate sales, so I'll post an adjusting entry today and name a backup reviewer."
      text_ja: "承知しました。売上を過大計上したくはないので、本日修正仕訳を入れ、代理の確認者も決めます。"
    - speaker: Auditor
      text_en: "Thank you. If nothing else turns up, we should still be able to sign off on schedule."
      text_ja: "ありがとうございます。ほかに何も出なければ、予定どおり最終承認できるはずです。"
- slug: intercompany-mismatch
  title: 海外子会社と残高が合わない
  scene: 本社の連結担当者が、ドイツ子会社の経理担当者に電話で差額の原因を確認します。
  lines:
    - speaker: Group Accountant
      text_en: "Thanks for sending the reporting package. Unfortunately, our intercompany balances are eighty thousand euros apart."
      text_ja: "連結パッケージの送付ありがとうございます。ただ、グループ会社間の残高が8万ユーロ合っていません。"
    - speaker: Local Accountant
      text_en: "That's odd. Our accounts payable includes everything the warehouse had received by the thirty-first."
      text_ja: "おかしいですね。こちらの買掛金には、31日までに倉庫に入荷した分をすべて計上しています。"
    - speaker: Group Accountant
      text_en: "We shipped a container from Yokohama on the twentieth, for seventy thousand. It would still have been in transit."
      text_ja: "20日に横浜から7万ユーロ分のコンテナを出荷しています。期末にはまだ輸送中だったはずです。"
    - speaker: Local Accountant
      text_en: "Ah, and it's ours once it's on the ship. I'll add it to inventory. What about the other ten thousand?"
      text_ja: "なるほど、船積みした時点でこちらの在庫ですね。棚卸資産に加えます。残りの1万ユーロは何でしょう。"
    - speaker: Group Accountant
      text_en: "That looks like the quarterly management fee. We sent the invoice in February."
      text_ja: "四半期分の経営指導料のようです。請求書は2月にお送りしました。"
    - speaker: Local Accountant
      text_en: "I put that on hold. Our tax adviser says it may not be deductible without a description of the services."
      text_ja: "それは保留にしていました。役務の内容が分からないと損金にできないかもしれないと、税務顧問に言われまして。"
    - speaker: Group Accountant
      text_en: "I'll send you our transfer pricing file. But please accrue it now. We can't eliminate the balances until both sides agree."
      text_ja: "移転価格の資料をお送りします。ただ、未払計上は今お願いします。双方が一致しないと連結上消去できないので。"
    - speaker: Local Accountant
      text_en: "Fair enough. You'll have a corrected version when you get in tomorrow."
      text_ja: "ごもっともです。明日そちらが出社されるまでに修正版を送っておきます。"
    - speaker: Group Accountant
      text_en: "That's a big help. From next quarter, let's reconcile a week before we close the books."
      text_ja: "助かります。次の四半期からは、締めの1週間前に残高を照合しましょう。"
