- slug: traveler-with-a-fever
  title: 発熱した旅行者の問診
  scene: 午前の内科外来。旅行中の患者さんが、問診票を書けないまま座っています。
  lines:
    - speaker: Nurse
      text_en: "Mr. Evans? I see your intake form is still blank. Shall we fill it out together?"
      text_ja: "エバンスさんですね。問診票がまだ空欄のようですが、一緒に記入しましょうか。"
    - speaker: Patient
      text_en: "Yes, please. I feel so dizzy that I can't focus on it."
      text_ja: "お願いします。めまいがひどくて、集中できないんです。"
    - speaker: Nurse
      text_en: "Then let's get you onto this bed first. Slowly, now. What brings you in today?"
      text_ja: "では、まずこちらのベッドへ。ゆっくりで大丈夫です。今日はどうされましたか。"
    - speaker: Patient
      text_en: "I've been running a fever for two days, and I get short of breath just walking."
      text_ja: "2日前から熱があって、歩くだけで息切れがします。"
    - speaker: Nurse
      text_en: "I'll check your vital signs right now. Do you have any underlying conditions?"
      text_ja: "すぐにバイタルサインを測りますね。持病はありますか。"
    - speaker: Patient
      text_en: "Asthma. And I'm allergic to penicillin. It gave me a terrible rash once."
      text_ja: "喘息です。それとペニシリンにアレルギーがあります。以前ひどい発疹が出ました。"
    - speaker: Nurse
      text_en: "Thank you, that's important. Your blood pressure is fine, but your oxygen saturation is a little low."
      text_ja: "ありがとうございます。大事な情報です。血圧は問題ありませんが、酸素飽和度が少し低めです。"
    - speaker: Patient
      text_en: "Will it be a long wait? I don't have a Japanese insurance card, either."
      text_ja: "かなり待ちますか。日本の保険証も持っていないんです。"
    - speaker: Nurse
      text_en: "No, I'm calling the doctor now. Our billing staff can go over your travel insurance afterward."
      text_ja: "いいえ、今すぐ医師を呼びます。旅行保険については、後ほど会計の担当者が確認します。"
    - speaker: Patient
      text_en: "Thank you. I'm glad I came in."
      text_ja: "ありがとうございます。受診してよかったです。"
- slug: nervous-about-needles
  title: 採血が苦手な患者さん
  scene: 採血室。患者さんが緊張した様子で腕を抱えています。
  lines:
    - speaker: Technologist
      text_en: "I'm going to draw blood now. Could you tell me your full name and date of birth?"
      text_ja: "これから採血をします。フルネームと生年月日をお願いできますか。"
    - speaker: Patient
      text_en: "Anna Brooks, May sixth, 1990. I should warn you, I fainted last time."
      text_ja: "アンナ・ブルックス、1990年5月6日です。実は前回、気を失ってしまって。"
    - speaker: Technologist
      text_en: "Thanks for telling me. Let's use the bed, then. Please lie on your back."
      text_ja: "教えてくださってありがとうございます。ではベッドで行いましょう。仰向けになってください。"
    - speaker: Patient
      text_en: "That's better. How many tubes do you need?"
      text_ja: "このほうが楽です。何本採るんですか。"
    - speaker: Technologist
      text_en: "Three, including one for a complete blood count. May I disinfect your arm with alcohol?"
      text_ja: "血算用を含めて3本です。腕をアルコールで消毒してもよろしいですか。"
    - speaker: Patient
      text_en: "Actually, alcohol makes my skin red and itchy."
      text_ja: "実は、アルコールだと赤くなってかゆくなるんです。"
    - speaker: Technologist
      text_en: "I'll use a different wipe. The tourniquet is on, so make a fist. This will sting a little. Do your fingers feel numb?"
      text_ja: "別の消毒綿を使いますね。駆血帯を巻きましたので、手を握ってください。少しチクッとします。指先のしびれはありませんか。"
    - speaker: Patient
      text_en: "No, they're fine. I'm just looking at the ceiling."
      text_ja: "大丈夫です。天井だけを見ています。"
    - speaker: Technologist
      text_en: "All done. Press here firmly, and stay lying down until I come back to check on you."
      text_ja: "終わりました。ここをしっかり押さえて、様子を見に来るまで横になっていてください。"
    - speaker: Patient
      text_en: "Already? I'll ask for the bed every time."
      text_ja: "もう終わりですか。これからは毎回ベッドでお願いします。"
- slug: night-call-to-the-doctor
  title: 夜間のドクターコール
  scene: 深夜の外科病棟。術後の患者さんの変化を、看護師が電話で報告します。
  lines:
    - speaker: Nurse
      text_en: "Dr. Patel, this is Sato on the surgical ward. Are you on call tonight?"
      text_ja: "パテル先生、外科病棟の佐藤です。今夜のオンコールは先生ですか。"
    - speaker: Doctor
      text_en: "I am. What's going on?"
      text_ja: "そうです。どうしました？"
    - speaker: Nurse
      text_en: "It's Mr. Ono, postoperative day three after bowel surgery. He was stable at handoff, but now he has chills and seems confused."
      text_ja: "腸の手術後3日目の小野さんです。申し送り時は安定していましたが、今は悪寒があり、意識も混乱しているようです。"
    - speaker: Doctor
      text_en: "What are his vital signs?"
      text_ja: "バイタルは？"
    - speaker: Nurse
      text_en: "Temperature 38.9, pulse 118, respiratory rate 26. His blood pressure has dropped to 92 over 54."
      text_ja: "体温38.9度、脈拍118、呼吸数26です。血圧は92の54まで下がっています。"
    - speaker: Doctor
      text_en: "How does the incision look? And the drain?"
      text_ja: "創部の状態は？ドレーンはどうですか。"
    - speaker: Nurse
      text_en: "The incision is clean, but the fluid in the drain has turned cloudy. I'm worried about sepsis. I need you to see him now."
      text_ja: "創部はきれいですが、排液が混濁してきました。敗血症が心配です。今すぐ診察をお願いします。"
    - speaker: Doctor
      text_en: "Agreed. Call the rapid response team, and send blood cultures and a complete blood count, stat."
      text_ja: "そうですね。院内迅速対応チームを呼んで、血液培養と血算を至急で出してください。"
    - speaker: Nurse
      text_en: "Let me read back the order: rapid response team, then blood cultures and complete blood count, stat."
      text_ja: "指示を復唱します。迅速対応チームの要請、そして血液培養と血算を至急ですね。"
    - speaker: Doctor
      text_en: "Correct. I'll be there in two minutes. Good thing you called."
      text_ja: "そのとおりです。2分で行きます。連絡してくれて助かりました。"
- slug: the-day-before-surgery
  title: 手術前日の説明
  scene: 病棟の面談室。同意書を前に、患者さんが麻酔への不安を打ち明けます。
  lines:
    - speaker: Surgeon
      text_en: "Tomorrow we'll remove your gallbladder with laparoscopic surgery. I noticed you haven't signed the form yet."
      text_ja: "明日は腹腔鏡下手術で胆のうを摘出します。同意書にまだ署名されていないようですね。"
    - speaker: Patient
      text_en: "I'm scared of general anesthesia. My mother vomited all night after hers."
      text_ja: "全身麻酔が怖いんです。母が麻酔の後、一晩中吐いていたので。"
    - speaker: Surgeon
      text_en: "That's a reasonable worry. The anesthesiologist can take steps to make you less likely to feel nauseous."
      text_ja: "ご心配はもっともです。吐き気が起こりにくくなるよう、麻酔科医が対策を取れます。"
    - speaker: Patient
      text_en: "That would help. What else could go wrong?"
      text_ja: "それなら助かります。ほかにどんなことが起こりえますか。"
    - speaker: Surgeon
      text_en: "Possible complications include bleeding, infection, blood clots, and injury to the bile duct. We may also need a larger incision."
      text_ja: "合併症には出血、感染、血栓、胆管の損傷などがあります。切開を大きくする必要が生じる場合もあります。"
    - speaker: Patient
      text_en: "And if I decide not to have it?"
      text_ja: "手術を受けないことにしたら、どうなりますか。"
    - speaker: Surgeon
      text_en: "We would follow you as an outpatient, but the attacks may well recur. Informed consent means the choice is yours."
      text_ja: "外来で経過を見ますが、発作が再発する可能性は十分あります。説明を聞いたうえで、ご自身で決めていただけます。"
    - speaker: Patient
      text_en: "I never want that pain again. Could I talk to the anesthesiologist before I sign?"
      text_ja: "あの痛みはもうこりごりです。署名の前に麻酔科の先生とお話しできますか。"
    - speaker: Surgeon
      text_en: "Of course. I'll ask her to come at three, and I'll stop by again on evening rounds."
      text_ja: "もちろんです。3時に来てもらいましょう。私も夕方の回診でまた伺います。"
- slug: planning-a-safe-discharge
  title: 退院後の生活を相談する
  scene: 退院支援の面談。家族が自宅での介護に不安を感じています。
  lines:
    - speaker: Nurse
      text_en: "The attending physician is hoping to discharge your father next week. How do you feel about that?"
      text_ja: "主治医は来週のご退院を考えています。お気持ちはいかがですか。"
    - speaker: Daughter
      text_en: "Honestly, I'm not ready. I work full time, and he's been so unsteady since the stroke."
      text_ja: "正直、準備ができていません。私はフルタイム勤務ですし、父は脳卒中の後、ふらつきがひどくて。"
    - speaker: Nurse
      text_en: "I understand. He manages most activities of daily living, but his fall risk is still high in the bathroom."
      text_ja: "そうですよね。日常生活動作はおおむねできていますが、浴室での転倒リスクはまだ高い状態です。"
    - speaker: Daughter
      text_en: "We don't even have handrails at home."
      text_ja: "家には手すりもないんです。"
    - speaker: Nurse
      text_en: "Our physical therapist can visit the house with his care manager and suggest where to put them."
      text_ja: "理学療法士がケアマネジャーとご自宅を訪問し、取り付け位置をご提案できます。"
    - speaker: Daughter
      text_en: "What about meals? He still coughs when he drinks tea."
      text_ja: "食事はどうでしょう。お茶を飲むと、まだむせるんです。"
    - speaker: Nurse
      text_en: "We'll recheck his swallowing, since we want to prevent aspiration pneumonia. We can also arrange a visiting nurse."
      text_ja: "誤嚥性肺炎を防ぐため、飲み込みを再評価します。訪問看護師の手配もできます。"
    - speaker: Daughter
      text_en: "Could we set the date after all that is in place?"
      text_ja: "それが全部整ってから、日程を決めてもいいでしょうか。"
    - speaker: Nurse
      text_en: "I'll raise it with the doctor today. Let's all meet on Thursday and decide together."
      text_ja: "今日、医師に相談します。木曜日に全員で集まって、一緒に決めましょう。"
    - speaker: Daughter
      text_en: "Thank you. That's a weight off my mind."
      text_ja: "ありがとうございます。気持ちが楽になりました。"
