- slug: burrs-after-changeover
  title: 段取り替えの後のバリ
  scene: 朝の加工ライン。外国人の作業者が、部品の異常に気付いて班長を呼びます。
  lines:
    - speaker: Operator
      text_en: "Ms. Kondo, could you look at this? I can feel a burr on the edge, so I stopped the machine."
      text_ja: "近藤さん、これを見てもらえますか。縁にバリがあるので、機械を止めました。"
      tts_text: "Miz Kondo, could you look at this? I can feel a burr on the edge, so I stopped the machine."
    - speaker: Line Leader
      text_en: "Good call. Yes, that's worse than the limit sample. When did it start?"
      text_ja: "いい判断です。確かに限度見本より悪いですね。いつからですか。"
    - speaker: Operator
      text_en: "I'm not sure. The first piece was fine after the changeover at nine."
      text_ja: "はっきりしません。9時の段取り替えの後、初品は問題ありませんでした。"
    - speaker: Line Leader
      text_en: "Let's check the jig. See how the workpiece moves? This clamp has come loose."
      text_ja: "治具を見てみましょう。ワークが動くのが分かりますか。このクランプが緩んでいます。"
    - speaker: Operator
      text_en: "I tightened it by hand. I couldn't find the torque wrench. Sorry."
      text_ja: "手で締めたんです。トルクレンチが見つからなくて。すみません。"
    - speaker: Line Leader
      text_en: "Thanks for telling me. Next time, call me if you can't follow the work instructions. How many have you made?"
      text_ja: "話してくれてありがとう。次からは、手順書どおりにできないときは呼んでください。何個作りましたか。"
    - speaker: Operator
      text_en: "About sixty. They're all in this box. Do we have to scrap them?"
      text_ja: "60個くらいです。全部この箱にあります。廃却になりますか。"
    - speaker: Line Leader
      text_en: "Not all of them. We'll sort them and measure each one. If the size isn't out of spec, we can rework the edge."
      text_ja: "全部ではありません。選別して1個ずつ測りましょう。寸法が規格外でなければ、縁は手直しできます。"
    - speaker: Operator
      text_en: "Okay. I'll put a red tag on the box and get the calipers."
      text_ja: "分かりました。箱に赤札を付けて、ノギスを取ってきます。"
    - speaker: Line Leader
      text_en: "And I'll get this machine its own wrench. We should be up and running in twenty minutes."
      text_ja: "私はこの機械専用のレンチを用意します。20分で再稼働できるでしょう。"
- slug: customer-quality-call
  title: 海外の客先から不具合の連絡
  scene: 品質保証の担当者が、米国の客先とのオンライン会議で一次報告をします。
  lines:
    - speaker: Customer
      text_en: "We found three valves with no seal this morning. I need to know whether I can keep my assembly line running."
      text_ja: "今朝、シールのないバルブが3個見つかりました。組立ラインを動かし続けてよいのか知りたいのです。"
    - speaker: Quality Engineer
      text_en: "We're very sorry. All three have the same lot number, from the night shift on May 8."
      text_ja: "誠に申し訳ございません。3個とも同じロット番号で、5月8日の夜勤の生産分です。"
    - speaker: Customer
      text_en: "How do you know the other lots are good?"
      text_ja: "ほかのロットは大丈夫だと、なぜ言えるのですか。"
    - speaker: Quality Engineer
      text_en: "We have photos of every valve in those lots. We had one change point that night: the camera broke down, and we switched to visual inspection."
      text_ja: "ほかのロットは全数の画像が残っております。その夜は変化点があり、カメラの故障で目視の外観検査に切り替えていました。"
    - speaker: Customer
      text_en: "All right. What's your containment?"
      text_ja: "なるほど。暫定処置はどうしますか。"
    - speaker: Quality Engineer
      text_en: "Please quarantine those eight hundred pieces. Our local staff will be there at one to sort them, and replacements fly out tomorrow."
      text_ja: "該当の800個を隔離してください。現地スタッフが1時に伺って選別し、代品は明日空輸いたします。"
    - speaker: Customer
      text_en: "The camera explains how they escaped. It doesn't explain why the seals were missing."
      text_ja: "カメラの件で流出の理由は分かりました。でも、シールが欠けた理由にはなっていません。"
    - speaker: Quality Engineer
      text_en: "You're right. We suspect the feeder jammed, but I won't call that the root cause until we can reproduce it."
      text_ja: "おっしゃるとおりです。フィーダーの詰まりを疑っておりますが、再現できるまでは真因と断定いたしません。"
    - speaker: Customer
      text_en: "Fine. I want your corrective action by next Friday, and please don't just say you retrained the operator."
      text_ja: "結構です。是正処置は来週金曜日までにお願いします。「作業者を再教育した」だけでは困りますよ。"
    - speaker: Quality Engineer
      text_en: "Understood. We'll change the process itself to prevent recurrence, and I'll update you daily."
      text_ja: "承知しました。再発防止のため工程そのものを見直し、進捗は毎日ご報告いたします。"
- slug: tolerance-too-tight
  title: その公差は必要ですか
  scene: 設計審査で、生産技術の担当者が海外拠点の設計者に図面の見直しを提案します。
  lines:
    - speaker: Process Engineer
      text_en: "Before we sign off on this drawing, can I ask about the tolerance on these two holes?"
      text_ja: "この図面を承認する前に、この2つの穴の公差について伺えますか。"
    - speaker: Designer
      text_en: "Plus or minus ten microns. The prototype met that without any trouble."
      text_ja: "プラスマイナス10ミクロンですね。試作品は問題なく入りましたよ。"
    - speaker: Process Engineer
      text_en: "That was made by machining, one at a time. In mass production we'll use stamping, and there will be more variation."
      text_ja: "あれは1個ずつ機械加工したものです。量産ではプレス加工になるので、ばらつきが大きくなります。"
    - speaker: Designer
      text_en: "If the holes move, the sensor could interfere with the cover. There's almost no clearance."
      text_ja: "穴がずれると、センサーがカバーと干渉しかねません。隙間がほとんどないんです。"
    - speaker: Process Engineer
      text_en: "Could we take half a millimeter off the inside of the cover? Otherwise we need an extra process, and the unit cost goes up by eighty yen."
      text_ja: "カバーの内側を0.5ミリ削れませんか。そうしないと工程が増えて、原価が1個80円上がります。"
    - speaker: Designer
      text_en: "That would reduce the wall thickness. I'd have to add a rib and repeat the durability test."
      text_ja: "肉厚が薄くなりますね。リブを足して、耐久試験をやり直す必要があります。"
    - speaker: Process Engineer
      text_en: "We haven't ordered the mold yet, so this is the cheapest time to change it."
      text_ja: "金型はまだ発注していないので、変えるなら今が一番安く済みます。"
    - speaker: Designer
      text_en: "True. I'll run the analysis tonight. If it's strong enough, I'll issue an engineering change and allow a tenth of a millimeter."
      text_ja: "確かに。今夜解析してみます。強度が足りれば設計変更を出して、公差を0.1ミリに広げます。"
    - speaker: Process Engineer
      text_en: "Thank you. Then we can keep the date for the pilot run."
      text_ja: "ありがとうございます。それなら量産試作の日程を守れます。"
- slug: noisy-spindle
  title: 主軸から異音がする
  scene: 保全担当が、欧州の設備メーカーのサポート窓口に電話しています。
  lines:
    - speaker: Technician
      text_en: "Our number three lathe is making an abnormal noise, and the spindle overheats after twenty minutes."
      text_ja: "3号機の旋盤から異音がして、20分ほどで主軸が過熱します。"
    - speaker: Service Engineer
      text_en: "Let's troubleshoot it together. Is there an alarm on the control panel?"
      text_ja: "一緒に原因を調べましょう。制御盤にアラームは出ていますか。"
    - speaker: Technician
      text_en: "Only the temperature warning. The coolant level and the hydraulic pressure are both normal."
      text_ja: "温度の警告だけです。冷却液の量も油圧も正常です。"
    - speaker: Service Engineer
      text_en: "Please lock out the machine, then turn the spindle by hand. Does it feel smooth?"
      text_ja: "動力を遮断して施錠してから、主軸を手で回してください。滑らかに回りますか。"
    - speaker: Technician
      text_en: "It's locked out already. No, it catches at one point in every turn."
      text_ja: "施錠は済んでいます。いえ、1回転ごとに1か所で引っかかります。"
    - speaker: Service Engineer
      text_en: "That sounds like a worn bearing. I can get the spare part to you by Thursday."
      text_ja: "ベアリングの摩耗のようですね。予備品は木曜日までにお届けできます。"
    - speaker: Technician
      text_en: "That's three days of downtime. Could we lubricate it and run slowly until then?"
      text_ja: "3日間の停止になりますね。それまで給油して低速で動かせませんか。"
    - speaker: Service Engineer
      text_en: "I wouldn't. If it seizes, you'll need a complete overhaul, and that takes a month."
      text_ja: "お勧めしません。焼き付いたら全面的な分解整備が必要になり、1か月かかります。"
    - speaker: Technician
      text_en: "Then we'll move the rush order to another machine and catch up on Saturday. Can you send someone to install it?"
      text_ja: "では特急注文は別の機械に回して、土曜日に挽回します。交換作業の担当者を派遣していただけますか。"
    - speaker: Service Engineer
      text_en: "Yes. Our engineer from Nagoya will be there on Thursday morning."
      text_ja: "はい。名古屋の技術者が木曜日の朝に伺います。"
- slug: forecast-jump
  title: 内示を超える注文
  scene: 調達担当が、マレーシアの仕入先に増産と納期の前倒しを相談します。
  lines:
    - speaker: Buyer
      text_en: "Our new model is selling well. Could you pull in the July delivery and add four thousand pieces?"
      text_ja: "新機種が好調でして、7月の納入を前倒しし、4,000個追加していただけないでしょうか。"
    - speaker: Supplier
      text_en: "That's forty percent over your forecast. We don't have the capacity."
      text_ja: "内示の4割増しですね。そこまでの生産能力はありません。"
    - speaker: Buyer
      text_en: "I know it's short notice. Where is the bottleneck?"
      text_ja: "急なお願いなのは承知しています。ネック工程はどこですか。"
    - speaker: Supplier
      text_en: "Injection molding. You order five colors every week, and each changeover costs us two hours."
      text_ja: "射出成形です。毎週5色のご注文で、段取り替えのたびに2時間かかります。"
    - speaker: Buyer
      text_en: "The shortage is only in black and white. What if we push out the other three colors to August?"
      text_ja: "欠品しそうなのは黒と白だけです。ほかの3色を8月に後ろ倒ししたらどうでしょう。"
    - speaker: Supplier
      text_en: "With a bigger batch size and two Saturdays, we could do it. But the raw material has a three-week lead time."
      text_ja: "1回の生産数量を増やし、土曜日に2回出勤すれば可能です。ただ、原材料の手配に3週間かかります。"
    - speaker: Buyer
      text_en: "Our plant in Penang uses the same resin. I'll have them send you two tons, and we'll cover the overtime."
      text_ja: "当社のペナン工場が同じ樹脂を使っています。2トン送らせますし、残業代も当社で負担します。"
    - speaker: Supplier
      text_en: "Then we can ramp up starting Monday. I'll need a revised purchase order first."
      text_ja: "それなら月曜日から増産できます。先に訂正した注文書をお願いします。"
    - speaker: Buyer
      text_en: "You'll have it today. Please send me the new production schedule when it's ready."
      text_ja: "本日中にお送りします。新しい生産計画ができましたらお送りください。"
