- slug: four-hours-in-town
  title: 4時間でどこを回れますか
  scene: 駅の観光案内所。旅行者のお目当ての美術館は、あいにく休館日です。
  lines:
    - speaker: Visitor
      text_en: "Hi. We're here on a day trip, and we only have four hours. How do we get to the art museum?"
      text_ja: "こんにちは。日帰りで来ていて、4時間しかないんです。美術館にはどう行けばいいですか。"
    - speaker: Information Clerk
      text_en: "I'm afraid it's closed on Mondays. But the castle and the garden are open, and they're our must-see attractions."
      text_ja: "あいにく月曜日は休館です。ただ、お城と庭園は開いていて、どちらも必見の観光スポットですよ。"
    - speaker: Visitor
      text_en: "Oh, that's a shame. Well, are they within walking distance?"
      text_ja: "ああ、残念。では、そこは歩いて行けますか。"
    - speaker: Information Clerk
      text_en: "It's about thirty minutes on foot, so I'd take the bus. With this day pass, you also get a discount on the admission fee."
      text_ja: "徒歩だと30分ほどですので、バスがおすすめです。この1日乗車券があれば、入場料も割引になります。"
    - speaker: Visitor
      text_en: "Great. Do we need to book in advance?"
      text_ja: "いいですね。事前の予約は要りますか。"
    - speaker: Information Clerk
      text_en: "No, but see the castle first, because last entry is at four. There's a guided tour in English at two, free of charge."
      text_ja: "不要ですが、最終入場が4時なので先にお城へどうぞ。2時から無料の英語ガイドツアーもあります。"
    - speaker: Visitor
      text_en: "Perfect. What about these suitcases? All the lockers were full."
      text_ja: "ちょうどいい。このスーツケースはどうしよう。ロッカーが全部埋まっていて。"
    - speaker: Information Clerk
      text_en: "There's luggage storage right next door. And here's a brochure. I've marked the meeting point for the tour."
      text_ja: "すぐ隣に手荷物預かり所がございます。こちらのパンフレットもどうぞ。ツアーの集合場所に印を付けておきました。"
    - speaker: Visitor
      text_en: "Thank you so much. You've saved our afternoon."
      text_ja: "本当にありがとう。おかげで午後が無駄にならずに済みます。"
- slug: questions-at-the-shrine
  title: 神社で聞かれること
  scene: 神社を案内中。お客様が、信者でなくても参拝してよいのか迷っています。
  lines:
    - speaker: Guide
      text_en: "Once we pass this gate, we're on sacred ground. This shrine dates back to the ninth century."
      text_ja: "この鳥居をくぐると、神聖な場所に入ります。この神社の起こりは9世紀にさかのぼります。"
    - speaker: Traveler
      text_en: "Maybe I should wait outside. I have my own religion, and I don't want to offend anyone."
      text_ja: "私は外で待っていたほうがいいかしら。自分の信仰があるし、失礼になってもいけないので。"
    - speaker: Guide
      text_en: "Everyone is welcome, and you don't have to pray. Lots of people just enjoy walking around the grounds."
      text_ja: "どなたでも入れますし、お参りしなくてもかまいません。境内の散策だけを楽しむ方も大勢いますよ。"
    - speaker: Traveler
      text_en: "Then I'd love to come. What are those people doing with the water?"
      text_ja: "それならぜひ。あの人たちは、水で何をしているんですか。"
    - speaker: Guide
      text_en: "They purify their hands and mouth before greeting the deity. Then they make a small offering, bow, and clap."
      text_ja: "神様にご挨拶する前に、手と口を清めているんです。その後おさい銭を入れ、お辞儀をして、かしわ手を打ちます。"
    - speaker: Traveler
      text_en: "Is it all right to take pictures?"
      text_ja: "写真は撮ってもいいですか。"
    - speaker: Guide
      text_en: "Out here, yes. Just refrain from photographing the inside of the main hall. And the area behind the rope is off-limits."
      text_ja: "この辺りなら大丈夫です。本殿の中の撮影だけはお控えください。それから、縄の向こうは立ち入り禁止です。"
    - speaker: Traveler
      text_en: "Understood. Those little silk bags are pretty. Are they souvenirs?"
      text_ja: "わかりました。あの小さな絹の袋、きれいですね。お土産ですか。"
    - speaker: Guide
      text_en: "They're amulets, each for a different wish. Let's take a look. Watch your step on the stones."
      text_ja: "お守りです。それぞれ願い事が違うんですよ。見に行きましょう。石畳ですので足元にご注意ください。"
- slug: one-person-missing
  title: 集合時間に一人足りない
  scene: バスの出発時刻。人数確認で一人足りず、添乗員がお客様の携帯に電話します。
  lines:
    - speaker: Tour Conductor
      text_en: "Mr. Becker? It's Yumi, your tour conductor. I've just done a head count, and you're not on the bus. Are you all right?"
      text_ja: "ベッカー様ですか。添乗員のユミです。人数確認をしたところ、お姿が見えなくて。大丈夫ですか。"
    - speaker: Traveler
      text_en: "I'm so sorry. I got separated near the food stalls, and I'm in a parking lot, but our bus isn't here."
      text_ja: "本当にすみません。屋台の辺りではぐれてしまって。駐車場にいるんですが、バスがないんです。"
    - speaker: Tour Conductor
      text_en: "Don't worry, there are two parking lots. Can you see any landmarks?"
      text_ja: "ご心配なく。駐車場は2つあるんです。何か目印は見えますか。"
    - speaker: Traveler
      text_en: "There's a pagoda behind me, and a tiny building with a red lamp."
      text_ja: "後ろに塔があって、赤いランプの付いた小さな建物があります。"
    - speaker: Tour Conductor
      text_en: "That's the police box at the west gate. Our meeting point was the east gate."
      text_ja: "それは西門の交番ですね。集合場所は東門でした。"
    - speaker: Traveler
      text_en: "I'll run back. I hate to put everyone behind schedule."
      text_ja: "走って戻ります。皆さんの予定を遅らせたくないので。"
    - speaker: Tour Conductor
      text_en: "Please stay right there. We pass that gate en route to the lake, so the motor coach can pick you up."
      text_ja: "そのままそこにいてください。湖へ向かう途中にその門を通りますので、バスでお迎えに上がります。"
    - speaker: Traveler
      text_en: "Thank you. I think I left my jacket on the seat, too."
      text_ja: "ありがとう。座席に上着も置いたままだと思うんですが。"
    - speaker: Tour Conductor
      text_en: "Your belongings are all here. Look for my yellow flag in five minutes."
      text_ja: "お持ち物はすべてこちらにございます。5分後に、私の黄色い旗を探してください。"
- slug: typhoon-changes-the-plan
  title: 台風で旅程を変更する
  scene: 台風が接近中。旅行会社の担当者が、明日離島へ渡る予定のお客様に連絡します。
  lines:
    - speaker: Agent
      text_en: "Ms. Clark, I'm calling about tomorrow. Ferry service will be suspended from noon, so we have to call off the island tour."
      text_ja: "クラーク様、明日の件でお電話しました。フェリーが正午から運休になるため、島のツアーは中止せざるを得ません。"
    - speaker: Client
      text_en: "But it's sunny outside! Couldn't we take the early boat?"
      text_ja: "でも外は晴れていますよ。朝早い船で行けませんか。"
    - speaker: Agent
      text_en: "You could get there, but you might be stranded for two days and miss your flight home."
      text_ja: "渡ることはできますが、2日ほど足止めされて、帰国便に間に合わないおそれがあります。"
    - speaker: Client
      text_en: "I see. That was going to be the highlight of our trip. Do we get our money back?"
      text_ja: "そうですか。旅の一番の楽しみだったのに。返金はしてもらえますか。"
    - speaker: Agent
      text_en: "Yes, a full refund. I also have a contingency plan. I can rebook you on tonight's bullet train to Osaka, away from the storm."
      text_ja: "はい、全額返金いたします。代替案もございます。台風の進路を避けて、今夜の大阪行きの新幹線にご予約を取り直せます。"
    - speaker: Client
      text_en: "So we'd need an extra night there. Who pays for that?"
      text_ja: "すると、向こうで1泊増えますよね。その費用は誰が払うんですか。"
    - speaker: Agent
      text_en: "That would be at your own expense, but your travel insurance may reimburse you. I'll send proof of the cancellation."
      text_ja: "お客様のご負担となりますが、旅行保険で補償される場合がございます。欠航の証明書をお送りします。"
    - speaker: Client
      text_en: "All right, let's go tonight. Is there anything to do indoors?"
      text_ja: "わかりました、今夜移動します。屋内でできることは何かありますか。"
    - speaker: Agent
      text_en: "I'm holding two spots in a hands-on pottery class. You'll have the new itinerary within the hour."
      text_ja: "陶芸体験を2名様分押さえてございます。1時間以内に新しい旅程表をお送りします。"
- slug: over-budget-in-april
  title: 桜の時期の見積もり交渉
  scene: 海外の旅行会社とのオンライン商談。4月の団体の見積もりが、先方の予算を超えています。
  lines:
    - speaker: Overseas Agent
      text_en: "Thanks for the quotation. We love the itinerary, but it's about fifteen percent over our budget."
      text_ja: "お見積もりをありがとうございます。旅程はとても気に入ったのですが、予算を15%ほど超えています。"
    - speaker: Planner
      text_en: "It's mainly the three nights in Kyoto. Early April falls within the blackout dates for our contract rates."
      text_ja: "主な理由は京都の3泊です。4月上旬は、当社の契約料金の適用除外日に当たります。"
    - speaker: Overseas Agent
      text_en: "Our clients have to see cherry blossoms, though. Would it help if we went from sixteen pax to twenty?"
      text_ja: "でも、お客様にとって桜は外せません。16名を20名に増やせば下がりますか。"
    - speaker: Planner
      text_en: "A little, since we charter the coach either way. But have you considered Tohoku? The trees there are usually in full bloom later in April."
      text_ja: "バスはどちらにしても貸し切りですので、多少は。ただ、東北はいかがですか。あちらは例年、4月のもう少し後に満開になります。"
    - speaker: Overseas Agent
      text_en: "Interesting. Half of them are repeat visitors, so they might prefer that. Can you get rooms?"
      text_ja: "面白いですね。半数はリピーターなので、そのほうが喜ぶかもしれません。部屋は取れますか。"
    - speaker: Planner
      text_en: "We have an allotment of twelve at a hot spring inn. The net rate would bring you within budget, based on twin share."
      text_ja: "温泉旅館に12室の枠がございます。2名1室利用でしたら、ネット料金はご予算内に収まります。"
    - speaker: Overseas Agent
      text_en: "Good. Please show the single supplement separately. How long can you hold the rooms?"
      text_ja: "いいですね。1人部屋追加料金は別に記載してください。部屋はいつまで押さえられますか。"
    - speaker: Planner
      text_en: "We have to release them at the end of January. I'll send you both versions by tomorrow."
      text_ja: "1月末には返さなければなりません。明日までに両方の案をお送りします。"
