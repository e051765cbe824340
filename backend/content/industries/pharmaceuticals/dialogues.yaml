- slug: checking-a-cold-medicine
  title: 市販薬との飲み合わせ
  scene: 調剤薬局の窓口。患者さんが市販のかぜ薬も飲んでいることが分かります。
  lines:
    - speaker: Pharmacist
      text_en: "Thank you for waiting. Before I dispense this, may I see your medication record book?"
      text_ja: "お待たせしました。調剤の前に、お薬手帳を拝見できますか。"
    - speaker: Customer
      text_en: "I don't have one. This is my first prescription in Japan."
      text_ja: "持っていません。日本で処方箋をもらうのは初めてなんです。"
    - speaker: Pharmacist
      text_en: "We'll make you one today. Are you taking anything else, including over-the-counter medicines?"
      text_ja: "本日お作りしますね。市販薬も含めて、ほかに飲んでいるお薬はありますか。"
    - speaker: Customer
      text_en: "Just these cold tablets from home. They make me a bit drowsy."
      text_ja: "母国から持ってきたこのかぜ薬だけです。少し眠くなりますが。"
    - speaker: Pharmacist
      text_en: "Let me look. This has the same active ingredient as one of your new medicines. Did you tell the doctor?"
      text_ja: "拝見します。今回のお薬の一つと有効成分が同じですね。医師には伝えましたか。"
    - speaker: Customer
      text_en: "No, I didn't think it mattered. Is that a problem?"
      text_ja: "いいえ、関係ないと思って。問題がありますか。"
    - speaker: Pharmacist
      text_en: "Doubling up raises the risk of an adverse reaction. I'd like to query the prescriber. Can you wait five minutes?"
      text_ja: "重複すると副作用のリスクが高まります。処方医に確認したいので、5分ほどお待ちいただけますか。"
    - speaker: Customer
      text_en: "Of course. I'd rather be safe."
      text_ja: "もちろんです。安全なほうがいいですから。"
    - speaker: Pharmacist
      text_en: "I've spoken with her. She wants you to stop the cold tablets, and she's written new instructions. Let's go through them together."
      text_ja: "確認が取れました。かぜ薬は中止してほしいとのことで、新しい指示が出ています。一緒に確認しましょう。"
    - speaker: Customer
      text_en: "Thanks. I'll take everything as directed, and next time I'll bring the book."
      text_ja: "ありがとう。指示どおりに飲みます。次回は手帳を持ってきますね。"
- slug: an-off-label-question
  title: 適応外の質問を受けたら
  scene: 病院での面談。医師からMRに、承認外の使い方について質問が出ます。
  lines:
    - speaker: Doctor
      text_en: "I only have a few minutes. Your new product is on our formulary now, isn't it?"
      text_ja: "数分しかないんですが。御社の新薬は、もう当院で採用されていますよね。"
    - speaker: Representative
      text_en: "Yes, since last month. I've brought the updated safety information."
      text_ja: "はい、先月からです。本日は更新された安全性情報をお持ちしました。"
    - speaker: Doctor
      text_en: "Good. I have a twelve-year-old who isn't responding to first-line treatment. Could I prescribe it for her?"
      text_ja: "ちょうどよかった。第一選択の治療が効かない12歳の患者がいるんです。処方できますか。"
    - speaker: Representative
      text_en: "The approved indication covers adults only, so that would be off-label. I can't recommend it."
      text_ja: "承認された適応は成人のみですので、適応外になります。私からお勧めすることはできません。"
    - speaker: Doctor
      text_en: "I understand, but surely there's some pediatric data."
      text_ja: "それは分かりますが、小児のデータも何かあるでしょう。"
    - speaker: Representative
      text_en: "I can record your question as an unsolicited request and pass it to our medical science liaison."
      text_ja: "先生からのお求めとして記録し、弊社のMSLにおつなぎすることはできます。"
    - speaker: Doctor
      text_en: "Please do. I need efficacy and safety, including any studies that failed."
      text_ja: "お願いします。有効性と安全性の両方を、うまくいかなかった試験も含めて知りたいです。"
    - speaker: Representative
      text_en: "I'll include that in the request. May I confirm the wording with you before I send it?"
      text_ja: "その点も依頼に含めます。送信前に、文面をご確認いただけますか。"
    - speaker: Doctor
      text_en: "Let me see. Yes, that's fine. Ask them to call before Thursday's case conference."
      text_ja: "どれどれ。ええ、これで結構です。木曜の症例検討会までに電話をくれるよう伝えてください。"
    - speaker: Representative
      text_en: "Certainly. I'll send it today and leave the package insert with you."
      text_ja: "承知しました。本日中に送ります。添付文書はこちらに置いてまいります。"
- slug: enrollment-is-behind
  title: 症例登録が遅れている
  scene: 国際共同治験の定例会議。海外の責任者が日本の進捗を尋ねます。
  lines:
    - speaker: Global Lead
      text_en: "Japan was supposed to enroll thirty patients by now, and I see eighteen. What's holding you back?"
      text_ja: "日本は現時点で30例の予定でしたが、18例ですね。何が障害になっていますか。"
    - speaker: Study Manager
      text_en: "Interest is high, but many patients aren't eligible. Most are ruled out by just one of the exclusion criteria."
      text_ja: "関心は高いのですが、適格でない患者さんが多いのです。大半は除外基準の一つに該当します。"
    - speaker: Global Lead
      text_en: "Which one?"
      text_ja: "どの基準ですか。"
    - speaker: Study Manager
      text_en: "The body weight limit. Many older Japanese women fall just below it."
      text_ja: "体重の下限です。日本の高齢女性は、わずかに下回る方が多いのです。"
    - speaker: Global Lead
      text_en: "We can't make exceptions. Each one would be a protocol deviation."
      text_ja: "例外は認められません。1例ごとに実施計画書からの逸脱になります。"
    - speaker: Study Manager
      text_en: "Agreed. I'm asking whether we could amend the protocol. Our principal investigator in Osaka has summarized the screening logs."
      text_ja: "もちろんです。実施計画書を改訂できないかというご相談です。大阪の治験責任医師がスクリーニング記録をまとめてくださいました。"
    - speaker: Global Lead
      text_en: "Our safety physician would need to review the pharmacokinetics in lighter patients first."
      text_ja: "まず、低体重の患者での薬物動態を安全性担当の医師が検討する必要があります。"
    - speaker: Study Manager
      text_en: "Understood. If the change is accepted this month, we can submit it to each institutional review board in March."
      text_ja: "承知しました。今月中に変更が認められれば、3月に各施設の治験審査委員会にかけられます。"
    - speaker: Global Lead
      text_en: "Send me the summary today. In the meantime, let's open your two backup sites."
      text_ja: "今日中にまとめを送ってください。その間に、予備の2施設を立ち上げましょう。"
    - speaker: Study Manager
      text_en: "Thank you. I'll assign a clinical research associate to them this week."
      text_ja: "ありがとうございます。今週中に担当モニターを決めます。"
- slug: a-warm-shipment
  title: 輸送中の温度逸脱
  scene: 輸入した注射剤のロガーに警報。品質保証担当者が海外工場に連絡します。
  lines:
    - speaker: Quality Manager
      text_en: "I'm calling about yesterday's shipment. The logger shows a temperature excursion of about five hours."
      text_ja: "昨日到着した貨物の件です。ロガーに約5時間の温度逸脱が記録されています。"
    - speaker: Plant Manager
      text_en: "That's odd. The certificate of analysis showed no problems when the batch left here."
      text_ja: "おかしいですね。出荷時の試験成績書は問題ありませんでした。"
    - speaker: Quality Manager
      text_en: "The cold chain seems to have broken during the transfer at the airport. We've had to quarantine all four pallets."
      text_ja: "空港での積み替え中に低温管理が途切れたようです。4パレットすべてを隔離保管しています。"
    - speaker: Plant Manager
      text_en: "It's probably all right. Can't you release it? I know your stock is low."
      text_ja: "おそらく大丈夫でしょう。出荷可にできませんか。在庫が少ないはずですが。"
    - speaker: Quality Manager
      text_en: "Not without evidence. Does your stability testing cover eighteen degrees for that long?"
      text_ja: "根拠がなければできません。18度でその時間をカバーする安定性試験のデータはありますか。"
    - speaker: Plant Manager
      text_en: "We ran a temperature cycling study last year. I'll send the report and a signed assessment tomorrow."
      text_ja: "昨年、温度サイクル試験を行いました。明日、報告書と署名済みの評価書を送ります。"
    - speaker: Quality Manager
      text_en: "Thank you. We'll also need a root cause and a CAPA from the carrier."
      text_ja: "ありがとうございます。輸送業者からの根本原因の報告とCAPAも必要です。"
      tts_text: "Thank you. We'll also need a root cause and a cappa from the carrier."
    - speaker: Plant Manager
      text_en: "I'll request them today. What happens if the data isn't enough?"
      text_ja: "今日依頼します。データが不十分だった場合はどうなりますか。"
    - speaker: Quality Manager
      text_en: "We reject the shipment, and the product goes on allocation. Could you reserve a replacement batch?"
      text_ja: "この貨物は不適合とし、製品は限定出荷になります。代替ロットを確保していただけますか。"
    - speaker: Plant Manager
      text_en: "Yes. I'll hold one and book space on Friday's flight."
      text_ja: "はい。1ロット確保して、金曜の便を押さえておきます。"
- slug: a-passing-remark
  title: 雑談で聞いた有害事象
  scene: 営業担当者が、面談の終わりに聞いた話を安全性部門に相談します。
  lines:
    - speaker: Representative
      text_en: "I'm not sure this counts, but a doctor mentioned that a patient on our drug fell and broke her hip."
      text_ja: "該当するか分からないのですが、当社の薬を服用中の患者さんが転倒して大腿骨の付け根を骨折したと医師から聞きました。"
    - speaker: Safety Officer
      text_en: "It counts as an adverse event. When did you hear about it?"
      text_ja: "有害事象に該当します。聞いたのはいつですか。"
    - speaker: Representative
      text_en: "This morning. He thinks she just slipped, though."
      text_ja: "今朝です。ただ、先生は滑っただけだろうと。"
    - speaker: Safety Officer
      text_en: "We'll assess causality later. Was she admitted to the hospital?"
      text_ja: "因果関係は後で評価します。入院されましたか。"
    - speaker: Representative
      text_en: "Yes, for surgery. He also said she'd felt dizzy that week."
      text_ja: "はい、手術のために。その週はめまいがあったともおっしゃっていました。"
    - speaker: Safety Officer
      text_en: "Then it's serious, and the dizziness could be relevant. We may need an expedited report, and the clock starts today."
      text_ja: "それなら重篤ですし、めまいが関係しているかもしれません。今日を起算日として、緊急報告が必要になる可能性があります。"
    - speaker: Representative
      text_en: "I only know that she's in her eighties. Should I wait until I have more?"
      text_ja: "80代の女性ということしか分かりません。情報がそろうまで待つべきですか。"
    - speaker: Safety Officer
      text_en: "No, enter it now. Then ask about concomitant medications, the outcome, and whether he discontinued the drug."
      text_ja: "いいえ、今すぐ入力してください。その後で、併用薬と転帰、投与を中止したかどうかを確認しましょう。"
    - speaker: Representative
      text_en: "I'll do it before I leave the parking lot. I nearly didn't call."
      text_ja: "駐車場を出る前に入力します。連絡しないところでした。"
    - speaker: Safety Officer
      text_en: "I'm glad you did. Pharmacovigilance depends on remarks like that."
      text_ja: "連絡してくれてよかったです。安全性監視は、そうした一言に支えられています。"
