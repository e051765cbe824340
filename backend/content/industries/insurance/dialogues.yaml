- slug: leak-from-upstairs
  title: 水漏れ事故の第一報
  scene: 事故受付センター。上の階からの水漏れに遭ったお客様から電話が入ります。
  lines:
    - speaker: Customer
      text_en: "Hi, water's been dripping through my ceiling, and my sofa is ruined. I think I need to file a claim."
      text_ja: "もしもし、天井から水が漏れてきて、ソファが台無しなんです。保険金を請求したいのですが。"
    - speaker: Claims Handler
      text_en: "I'm sorry to hear that. Has the leak stopped? And may I have your policy number?"
      text_ja: "それは大変でしたね。水漏れは止まりましたでしょうか。証券番号もお伺いできますか。"
    - speaker: Customer
      text_en: "The building manager shut the water off. I can't find the number, though. All my papers got soaked."
      text_ja: "管理人さんが水を止めてくれました。ただ、番号が分からなくて。書類が全部濡れてしまったんです。"
    - speaker: Claims Handler
      text_en: "That's all right. If you're the policyholder, your name and date of birth will do."
      text_ja: "ご安心ください。ご契約者様ご本人でしたら、お名前と生年月日でお調べできます。"
    - speaker: Customer
      text_en: "Laura Bennett, May ninth, nineteen eighty-eight. Am I covered for this?"
      text_ja: "ローラ・ベネット、1988年5月9日です。これは補償されますか。"
    - speaker: Claims Handler
      text_en: "Thank you. Your policy is in force, and it includes water damage. There's a deductible of ten thousand yen."
      text_ja: "ありがとうございます。ご契約は有効で、水濡れ損害も補償に含まれております。免責金額は1万円でございます。"
    - speaker: Customer
      text_en: "That's a relief. Can I throw the sofa out? It's starting to smell."
      text_ja: "よかった。ソファは捨ててもいいですか。においがしてきて。"
    - speaker: Claims Handler
      text_en: "Please take photos first, including the ceiling. An adjuster will assess the damage from those and call you today about disposal."
      text_ja: "まず、天井も含めて写真をお撮りください。損害調査の担当者が写真をもとに査定し、処分について本日中にお電話いたします。"
    - speaker: Customer
      text_en: "Okay. Is there anything I need to fill out?"
      text_ja: "分かりました。何か記入するものはありますか。"
    - speaker: Claims Handler
      text_en: "I'll text you a link to the claim form now. You can upload the photos on the same page."
      text_ja: "ただいま保険金請求書のリンクをショートメッセージでお送りします。お写真も同じページからお送りいただけます。"
- slug: reviewing-life-coverage
  title: 出産を機に保障を見直す
  scene: 来店型の保険ショップ。子どもが生まれたお客様が、予算と持病を気にしています。
  lines:
    - speaker: Customer
      text_en: "We just had our first child, so I looked at whole life insurance. Honestly, the premium scared me."
      text_ja: "初めての子どもが生まれたので終身保険を調べたんですが、正直、保険料を見て驚きました。"
    - speaker: Agent
      text_en: "Congratulations! May I ask what matters more right now, building savings or protecting your family's income?"
      text_ja: "おめでとうございます。今は貯蓄とご家族の生活保障の、どちらをより重視されていますか。"
    - speaker: Customer
      text_en: "Income. I want them to be okay until she finishes college."
      text_ja: "生活保障です。娘が大学を出るまでは困らないようにしたくて。"
    - speaker: Agent
      text_en: "Then let's compare term life insurance. As this policy illustration shows, the same death benefit costs much less."
      text_ja: "でしたら定期保険と比べてみましょう。こちらの設計書のとおり、同じ死亡保険金でも保険料はかなり抑えられます。"
    - speaker: Customer
      text_en: "That's within our budget. What's the catch?"
      text_ja: "これなら予算内です。何かデメリットはあるんですか。"
    - speaker: Agent
      text_en: "It ends after twenty-five years, and this plan has no cash surrender value."
      text_ja: "保障は25年で終了し、このプランには解約返戻金がございません。"
    - speaker: Customer
      text_en: "I can live with that. I take pills for my blood pressure, but I can just tell you that, right?"
      text_ja: "それは構いません。血圧の薬を飲んでいるんですが、今お伝えすれば大丈夫ですよね。"
    - speaker: Agent
      text_en: "Telling me isn't enough, I'm afraid. You need to disclose it on the form yourself, and an underwriter will review it."
      text_ja: "恐れ入りますが、私にお話しいただいただけでは告知になりません。ご自身で告知書にご記入いただき、引受査定の担当者が確認いたします。"
    - speaker: Customer
      text_en: "Got it. I'll bring my checkup results on Saturday, and my wife too, since she'll be the beneficiary."
      text_ja: "分かりました。土曜日に健康診断の結果を持ってきます。受取人になる妻も一緒に来ますね。"
    - speaker: Agent
      text_en: "Perfect. We'll go through the key facts statement together before you start the application."
      text_ja: "かしこまりました。お申し込みの前に、重要事項説明書をご一緒に確認いたしましょう。"
- slug: disputing-share-of-fault
  title: 過失割合に納得できないお客様
  scene: 交差点での事故の翌週。相手方の保険会社の主張を契約者に伝えます。
  lines:
    - speaker: Adjuster
      text_en: "Mr. Ortiz, I've heard from the other driver's insurer. They're putting your share of fault at forty percent."
      text_ja: "オルティス様、相手方の保険会社から連絡がございました。お客様の過失割合を40%と主張しています。"
    - speaker: Driver
      text_en: "Forty? He ran a stop sign! How am I at fault at all?"
      text_ja: "40%ですか。向こうが一時停止を無視したんですよ。どうして私に過失があるんですか。"
    - speaker: Adjuster
      text_en: "I understand. When both cars are moving, each side usually bears some share. But he claims he stopped, and we can dispute that."
      text_ja: "お気持ちはごもっともです。双方が動いていた場合、通常はどちらにも過失が生じます。ただ、相手方は停止したと主張しており、その点には反論できます。"
    - speaker: Driver
      text_en: "I've got a camera on the windshield. Would that help?"
      text_ja: "フロントガラスにカメラを付けています。役に立ちますか。"
    - speaker: Adjuster
      text_en: "Very much. Please save the dashcam footage today, before it's recorded over."
      text_ja: "大変助かります。上書きされる前に、本日中にドライブレコーダーの映像を保存してください。"
    - speaker: Driver
      text_en: "The card's already on my desk. But my car isn't drivable. Do I have to wait for all this to get it fixed?"
      text_ja: "カードはもう抜いて机の上にあります。でも車が動かないんです。決着するまで修理できないんですか。"
    - speaker: Adjuster
      text_en: "No, we can go ahead under your collision coverage. That would lower your no-claims discount, so I'll send you the figures first."
      text_ja: "いいえ、車両保険で先に進められます。その場合は等級が下がりますので、まず保険料の試算をお送りします。"
    - speaker: Driver
      text_en: "Thanks. And how do I get to work in the meantime?"
      text_ja: "お願いします。その間、通勤はどうすればいいでしょう。"
    - speaker: Adjuster
      text_en: "Your rider provides a loaner car for up to thirty days. I can have one there tomorrow morning."
      text_ja: "特約で最長30日間、代車をご利用いただけます。明日の朝にはお届けできます。"
    - speaker: Driver
      text_en: "Great. I'll upload the video as soon as we hang up."
      text_ja: "助かります。電話を切ったらすぐに動画を送ります。"
- slug: factory-renewal-terms
  title: 工場の更改条件を交渉する
  scene: 満期まで2週間。外資系ブローカーが、食品工場の更改条件について引受担当者に掛け合います。
  lines:
    - speaker: Broker
      text_en: "I got your quote for the food plant. A thirty percent increase is going to be a hard sell."
      text_ja: "食品工場のお見積もりを拝見しました。30%の値上げは、お客様に納得いただくのが難しいですね。"
    - speaker: Underwriter
      text_en: "I know, but look at the loss history. They've had two fryer fires in three years."
      text_ja: "承知していますが、事故歴をご覧ください。3年間でフライヤーの火災が2件起きています。"
    - speaker: Broker
      text_en: "Both were small, and they've replaced that whole line since."
      text_ja: "どちらも小規模でしたし、その後ラインごと入れ替えています。"
    - speaker: Underwriter
      text_en: "Our risk survey still found no extinguishing system in the ducts. It's their only plant, so business interruption is my real worry."
      text_ja: "現地リスク調査では、ダクト内に消火設備がないままでした。唯一の工場ですから、本当に心配なのは事業中断です。"
    - speaker: Broker
      text_en: "They've budgeted for that in June. What if they also doubled the deductible?"
      text_ja: "その工事は6月に予算を取ってあります。さらに免責金額を倍にしたらいかがでしょう。"
    - speaker: Underwriter
      text_en: "At ten million yen per occurrence, I could come down to twelve percent, subject to the work being finished by July."
      text_ja: "1事故につき1,000万円でしたら、7月までの工事完了を条件に、12%まで下げられます。"
    - speaker: Broker
      text_en: "Can you approve that yourself? The policy expires in two weeks."
      text_ja: "ご自身の権限で決裁できますか。あと2週間で満期なんです。"
    - speaker: Underwriter
      text_en: "I'll have to refer it to the head office. Send me the contractor's schedule, and you'll have an answer by Thursday."
      text_ja: "本社への照会が必要です。施工業者の工程表をいただければ、木曜日までに回答いたします。"
    - speaker: Broker
      text_en: "You'll have it tonight. If they say yes, let's bind coverage on Friday."
      text_ja: "今夜お送りします。承認が下りたら、金曜日に引き受けを確定させましょう。"
- slug: april-treaty-renewal
  title: 4月の再保険更改
  scene: 来日した再保険会社の担当者と、台風の翌年の再保険特約について話し合います。
  lines:
    - speaker: Reinsurer
      text_en: "I'll be frank. After last fall's typhoon, we can't renew the treaty on the same terms."
      text_ja: "率直に申し上げます。昨秋の台風を踏まえると、同じ条件で特約を更改することはできません。"
    - speaker: Reinsurance Manager
      text_en: "We expected the market to harden. Is your concern the price or the structure?"
      text_ja: "市場のハード化は想定していました。ご懸念は価格ですか、それともスキームですか。"
    - speaker: Reinsurer
      text_en: "The structure. The bottom layer of your excess of loss program gets hit too often. We'd like your retention doubled."
      text_ja: "スキームです。超過損害額再保険の最下層が頻繁に発動しています。保有額を倍にしていただきたいのです。"
    - speaker: Reinsurance Manager
      text_en: "That could add four points to our combined ratio in a bad year. Have you seen our latest exposure data?"
      text_ja: "それでは災害の多い年にコンバインド・レシオが4ポイント悪化しかねません。最新のエクスポージャーのデータはご覧になりましたか。"
    - speaker: Reinsurer
      text_en: "We ran the June file through our catastrophe model. Has much changed?"
      text_ja: "6月のデータを当社の自然災害リスクモデルにかけました。大きな変化があったのですか。"
    - speaker: Reinsurance Manager
      text_en: "Quite a lot. We repriced older homes in October and raised windstorm deductibles along the coast."
      text_ja: "かなり変わりました。10月に築年数の古い住宅の料率を改定し、沿岸部では風災の免責金額も引き上げています。"
    - speaker: Reinsurer
      text_en: "That would help. If our actuary confirms it, we might accept a fifty percent rise instead."
      text_ja: "それは好材料です。当社のアクチュアリーが確認できれば、5割の引き上げで応じられるかもしれません。"
    - speaker: Reinsurance Manager
      text_en: "In that case, we'd be willing to cede a little more to you under the quota share."
      text_ja: "その場合は、比例再保険での御社への出再を少し増やす用意があります。"
    - speaker: Reinsurer
      text_en: "Then I think we're close. Send the December file, and I'll bring revised terms next week."
      text_ja: "それなら合意は近そうですね。12月のデータをいただければ、来週、修正した条件をお持ちします。"
