- slug: opening-an-account-without-a-seal
  title: 印鑑のないお客様の口座開設
  scene: 支店の窓口。来日して働き始めたお客様が、給与の受取口座を作りに来ました。
  lines:
    - speaker: Customer
      text_en: "Hi, I'd like to open an account. My company needs the details by Friday for my salary."
      text_ja: "こんにちは、口座を開設したいのですが。給与の振込先を金曜日までに会社へ伝えないといけなくて。"
    - speaker: Teller
      text_en: "Certainly. That would be a savings account. May I see your residence card and employee card to verify your identity?"
      text_ja: "かしこまりました。普通預金口座ですね。ご本人様確認のため、在留カードと社員証を拝見できますか。"
    - speaker: Customer
      text_en: "Here you are. I don't have one of those name stamps, though. Is that a problem?"
      text_ja: "どうぞ。ただ、はんこを持っていないんです。問題ありますか。"
    - speaker: Teller
      text_en: "Not at all. If you use our app instead of a passbook, you won't need a registered seal."
      text_ja: "問題ございません。通帳の代わりにアプリをご利用いただく口座でしたら、お届出印は不要です。"
    - speaker: Customer
      text_en: "Perfect. I'd rather check my balance on my phone anyway."
      text_ja: "よかった。残高はスマホで見るほうがいいので。"
    - speaker: Teller
      text_en: "Then please fill out this form, with your name exactly as it appears on your card, and choose a four-digit PIN."
      text_ja: "では、こちらの用紙にお名前を在留カードのとおりにご記入のうえ、4桁の暗証番号をお決めください。"
      tts_text: "Then please fill out this form, with your name exactly as it appears on your card, and choose a four-digit pin."
    - speaker: Customer
      text_en: "Done. Can I withdraw money right away?"
      text_ja: "書けました。すぐにお金を引き出せますか。"
    - speaker: Teller
      text_en: "You'll need your bank card for that. It will arrive in the mail in about seven business days."
      text_ja: "お引き出しにはキャッシュカードが必要です。7営業日ほどでご自宅に届きます。"
    - speaker: Customer
      text_en: "Oh, that's after Friday. What should I tell my company?"
      text_ja: "それだと金曜日を過ぎますね。会社には何と伝えればいいでしょう。"
    - speaker: Teller
      text_en: "Don't worry. I'll print your branch code, account number and account holder name today. That's all they need."
      text_ja: "ご安心ください。店番、口座番号、口座名義を本日印刷してお渡しします。会社へはそちらをお伝えいただければ大丈夫です。"
- slug: missing-remittance
  title: 届かない海外送金
  scene: 外国為替の窓口に、仕入先への送金が届いていないと電話が入ります。
  lines:
    - speaker: Client
      text_en: "We sent a remittance to our supplier in Thailand on Monday, and they say it hasn't arrived."
      text_ja: "月曜日にタイの仕入先へ送金したのですが、まだ届いていないと言われました。"
    - speaker: Banker
      text_en: "I'm sorry to hear that. We can trace the payment for you. Do you have the reference number?"
      text_ja: "ご心配をおかけしております。こちらで送金状況をお調べできます。照会番号はお分かりですか。"
    - speaker: Client
      text_en: "It ends in four, seven, two, nine. Did I get the SWIFT code wrong?"
      text_ja: "末尾が4729です。SWIFTコードを間違えたんでしょうか。"
      tts_text: "It ends in four, seven, two, nine. Did I get the swift code wrong?"
    - speaker: Banker
      text_en: "No, that's correct. It's pending at our correspondent bank in New York. They've asked what the goods are."
      text_ja: "いいえ、コードは合っております。ニューヨークのコルレス銀行で処理待ちになっており、商品の内容について照会が来ています。"
    - speaker: Client
      text_en: "New York? Why would money for Bangkok go through New York?"
      text_ja: "ニューヨークですか。バンコク宛てなのに、なぜニューヨークを通るんですか。"
    - speaker: Banker
      text_en: "Dollar payments usually settle there, and each bank has to screen them. The description just said parts, so they want more detail."
      text_ja: "ドル建ての送金は通常そちらで決済され、各銀行がリストとの照合を行います。内容が「部品」のみでしたので、詳細を求められています。"
    - speaker: Client
      text_en: "They're bicycle pedals. The supplier won't ship until they're paid, so this is urgent."
      text_ja: "自転車のペダルです。着金しないと出荷してもらえないので、急いでいるんです。"
    - speaker: Banker
      text_en: "If you email the invoice before our three o'clock cutoff time, we'll reply today. Once it's released, the payee is normally credited within two days."
      text_ja: "3時の受付締切までにインボイスをメールでいただければ、本日中に回答いたします。保留が解除されれば、通常2日以内に受取人様へ入金されます。"
    - speaker: Client
      text_en: "Sending it now. Next time I'll spell out what we're buying."
      text_ja: "今送ります。次からは品名をきちんと書くようにします。"
- slug: fixed-or-variable
  title: 住宅ローンの事前相談
  scene: 土曜日のローン相談会。希望の借入額が、銀行の基準をわずかに超えています。
  lines:
    - speaker: Customer
      text_en: "We've found an apartment for sixty million yen, and the agent says we need preapproval this week."
      text_ja: "6,000万円のマンションを見つけたのですが、不動産会社から今週中に事前審査を通すよう言われました。"
    - speaker: Loan Officer
      text_en: "Thank you for bringing your proof of income. How much do you have for the down payment?"
      text_ja: "収入証明書類をお持ちいただき、ありがとうございます。頭金はどのくらいご用意されていますか。"
    - speaker: Customer
      text_en: "Six million, and we've set aside more for closing costs."
      text_ja: "600万円です。諸費用の分は別に取ってあります。"
    - speaker: Loan Officer
      text_en: "That's good. However, with your car loan included, your debt-to-income ratio is just over our limit."
      text_ja: "承知しました。ただ、自動車ローンを含めますと、返済負担率が当行の基準をわずかに超えてしまいます。"
    - speaker: Customer
      text_en: "Even with a variable-rate mortgage? The monthly payment on your website looked fine."
      text_ja: "変動金利の住宅ローンでもですか。サイトで見た月々の返済額なら問題なさそうでしたが。"
    - speaker: Loan Officer
      text_en: "We do our review at a higher interest rate, to make sure you could manage if rates rose. How much is outstanding on the car?"
      text_ja: "金利が上がってもご返済いただけるよう、審査は高めの金利で行っております。お車のローンの残りはおいくらですか。"
    - speaker: Customer
      text_en: "About seven hundred thousand. I could pay off the rest with my bonus next month."
      text_ja: "70万円ほどです。来月のボーナスで完済できます。"
    - speaker: Loan Officer
      text_en: "Then I'll submit it on the condition that you do so before we disburse the loan. It will also depend on the appraisal."
      text_ja: "では、融資実行までに完済いただくことを条件として申請いたします。物件の担保評価の結果にもよります。"
    - speaker: Customer
      text_en: "Understood. Could you show me the fixed-rate figures too? You've got me thinking."
      text_ja: "分かりました。固定金利の場合も見せてもらえますか。少し考えたくなりました。"
    - speaker: Loan Officer
      text_en: "Of course. I'll print a repayment schedule for each, so you can compare them at home."
      text_ja: "もちろんです。ご自宅で比較いただけるよう、それぞれの返済予定表を印刷いたします。"
- slug: defending-a-credit-memo
  title: 審査部に稟議を説明する
  scene: 海外支店。法人担当者が、増加運転資金の稟議について現地の審査役から質問を受けます。
  lines:
    - speaker: Credit Officer
      text_en: "I've read your credit memo. Sales are up ten percent, but inventory's up forty. That makes me nervous."
      text_ja: "稟議書を読みました。売上は10%増なのに、在庫は40%増です。ここが気になります。"
    - speaker: Relationship Manager
      text_en: "I wondered about window dressing too, so I visited the warehouse. It's all material for a new two-year contract."
      text_ja: "私も粉飾を疑ったので、倉庫を見てきました。すべて新しい2年契約のための資材です。"
    - speaker: Credit Officer
      text_en: "So that's why they need the working capital. What's the source of repayment?"
      text_ja: "それで運転資金が必要なのですね。返済原資は何ですか。"
    - speaker: Relationship Manager
      text_en: "Payments under that contract. The cash flow forecast turns positive in September."
      text_ja: "その契約の回収代金です。資金繰り表では9月にプラスに転じます。"
    - speaker: Credit Officer
      text_en: "They're already highly leveraged. Could they service the debt if the launch slipped three months?"
      text_ja: "すでに借入依存度が高い先です。立ち上げが3か月遅れても元利金を払えますか。"
    - speaker: Relationship Manager
      text_en: "Yes, but only just. Six months would be a problem."
      text_ja: "ぎりぎりですが払えます。6か月遅れると厳しくなります。"
    - speaker: Credit Officer
      text_en: "Then I can't support it unsecured. Is there any collateral?"
      text_ja: "それでは無担保では賛成できません。担保になるものはありますか。"
    - speaker: Relationship Manager
      text_en: "The plant is leased, but they're willing to pledge the receivables. We could also release the money in two stages."
      text_ja: "工場は賃借ですが、売掛債権なら担保に差し入れてもよいとのことです。融資の実行を2回に分けることもできます。"
    - speaker: Credit Officer
      text_en: "That works. Add both conditions, plus monthly inventory reports, and I'll sign it today."
      text_ja: "それならいいでしょう。その2点と毎月の在庫報告を条件に加えてくれれば、今日中に承認します。"
- slug: requesting-a-covenant-waiver
  title: 財務制限条項に抵触しそうなとき
  scene: 協調融資の借入人である外資系企業の財務責任者から、決算前に相談を受けます。
  lines:
    - speaker: Finance Director
      text_en: "I wanted you to hear this early. We're closing a plant, and we expect to breach the net worth covenant in March."
      text_ja: "早めにお伝えしたくて伺いました。工場を1つ閉鎖するため、3月に純資産維持条項に抵触する見込みです。"
    - speaker: Banker
      text_en: "Thank you for telling us now. Is it a one-time loss, or has the main business weakened?"
      text_ja: "この段階でお知らせいただき、ありがとうございます。一過性の損失でしょうか、それとも本業が悪化しているのでしょうか。"
    - speaker: Finance Director
      text_en: "One-time, and mostly non-cash. My board's worried that the banks will accelerate the syndicated loan."
      text_ja: "一過性で、大半は資金流出を伴いません。取締役会は、協調融資の期限の利益を失うのではと心配しています。"
    - speaker: Banker
      text_en: "That isn't automatic. You can request a waiver, which needs approval from lenders holding two-thirds of the loan."
      text_ja: "自動的にそうなるわけではございません。権利行使の見送りを要請できます。貸付額の3分の2を占める貸付人の承諾が必要です。"
    - speaker: Finance Director
      text_en: "What will they want to see?"
      text_ja: "各行からは何を求められるでしょうか。"
    - speaker: Banker
      text_en: "A credible turnaround plan and a monthly cash flow forecast. Some may ask to widen the spread by twenty basis points or so."
      text_ja: "説得力のある経営改善計画と、月次の資金繰り表です。スプレッドを0.2%ほど引き上げるよう求める銀行もあるかもしれません。"
    - speaker: Finance Director
      text_en: "We could accept that for a year. Can we still draw down the rest of the credit line?"
      text_ja: "1年間であれば受け入れられます。融資枠の残りは引き続き借り入れできますか。"
    - speaker: Banker
      text_en: "I'll need to check the conditions precedent, so please hold off for now. Let's meet all the lenders on the fifteenth."
      text_ja: "貸付実行の前提条件を確認する必要がございますので、当面はお控えください。15日に全貸付人を集めて説明会を開きましょう。"
    - speaker: Finance Director
      text_en: "Agreed. You'll have our draft plan by Monday."
      text_ja: "承知しました。月曜日までに計画案をお送りします。"
