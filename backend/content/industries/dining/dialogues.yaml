- slug: friday-without-a-reservation
  title: 金曜の夜、予約なしのお客様
  scene: 混み合う居酒屋。予約のない旅行者が来店しますが、空いているのは次の予約が入っている席だけです。
  lines:
    - speaker: Server
      text_en: "Good evening. How many in your party?"
      text_ja: "いらっしゃいませ。何名様ですか。"
    - speaker: Customer
      text_en: "Three. We don't have a reservation. Do you take walk-ins?"
      text_ja: "3人です。予約はしていないんですが、入れますか。"
    - speaker: Server
      text_en: "We're almost fully booked, but I have one booth until eight. Is a ninety-minute time limit all right?"
      text_ja: "ほぼ予約で満席ですが、8時まででしたらボックス席が1つございます。90分までとなりますが、よろしいですか。"
    - speaker: Customer
      text_en: "That's fine. We're starving, so we'll be quick."
      text_ja: "大丈夫です。おなかがぺこぺこなので、すぐ食べ終わりますよ。"
    - speaker: Server
      text_en: "There's also a cover charge of 400 yen each. It comes with a small appetizer."
      text_ja: "また、お一人様400円の席料を頂いております。お通しが付きます。"
    - speaker: Customer
      text_en: "Oh, so that's what it was last night! Thanks for telling us first. What should we order?"
      text_ja: "ああ、昨夜のはそれだったのか。先に教えてくれてありがとう。何を頼んだらいいですか。"
    - speaker: Server
      text_en: "Our signature dish is the chicken hot pot, but it takes a while. The assorted sashimi is quick, and yellowtail is in season."
      text_ja: "看板料理は鶏鍋ですが、少しお時間がかかります。お刺身の盛り合わせならすぐお出しでき、今はブリが旬です。"
    - speaker: Customer
      text_en: "Let's start the hot pot now, then, and have the sashimi while we wait."
      text_ja: "では鍋を今から頼んで、待つ間にお刺身をいただきます。"
    - speaker: Server
      text_en: "Good idea. I'll tell the kitchen and bring your hot towels. Right this way."
      text_ja: "かしこまりました。厨房に伝えて、おしぼりをお持ちします。こちらへどうぞ。"
- slug: shrimp-allergy
  title: エビアレルギーのお客様
  scene: 和食店のランチ。野菜天ぷらを注文したお客様に、アレルギーがあるとわかります。
  lines:
    - speaker: Customer
      text_en: "I'll have the vegetable tempura. No shrimp, please. I'm allergic to shellfish."
      text_ja: "野菜の天ぷらをお願いします。エビは入れないでください。甲殻類と貝のアレルギーなんです。"
    - speaker: Server
      text_en: "Thank you for telling me. We fry the vegetables in the same oil as the shrimp, so there's a risk of cross-contact."
      text_ja: "お知らせいただきありがとうございます。野菜もエビと同じ油で揚げておりますので、混入の可能性がございます。"
    - speaker: Customer
      text_en: "Then I'd better not. It's pretty severe. Even a trace can make me sick."
      text_ja: "それならやめておきます。かなり重くて、微量でも具合が悪くなるんです。"
    - speaker: Server
      text_en: "Understood. Do you have any other allergies? I'll double-check with the chef before I suggest anything."
      text_ja: "承知しました。ほかにアレルギーはございますか。おすすめする前に、料理長に確認してまいります。"
    - speaker: Customer
      text_en: "No, fish is fine. How about the beef set meal?"
      text_ja: "いえ、魚は大丈夫です。牛肉の定食はどうでしょう。"
    - speaker: Server
      text_en: "Thanks for waiting. We checked every ingredient. The beef has no shellfish, but today's miso soup contains clams."
      text_ja: "お待たせしました。原材料をすべて確認しました。牛肉料理には使っておりませんが、本日のみそ汁にはアサリが入っています。"
    - speaker: Customer
      text_en: "Could you just leave out the soup?"
      text_ja: "みそ汁だけ抜いてもらえますか。"
    - speaker: Server
      text_en: "Yes, and we can substitute a salad. The chef will use a clean pan and cutting board, though it is a shared kitchen."
      text_ja: "はい、代わりにサラダをお付けできます。洗浄済みのフライパンとまな板を使いますが、厨房はほかの料理と共用です。"
    - speaker: Customer
      text_en: "I understand, and I'm comfortable with that. Thanks for being so careful."
      text_ja: "わかりました、それなら大丈夫です。丁寧に確認してくれてありがとう。"
- slug: choosing-a-sake
  title: 日本酒は苦手というお客様に
  scene: 割烹のカウンター。日本酒によい印象のないお客様に、料理に合う一杯を提案します。
  lines:
    - speaker: Guest
      text_en: "I feel I should try sake, but the only one I've had was hot and really harsh."
      text_ja: "日本酒を試すべきだとは思うんですが、前に飲んだのは熱くて、すごくきつかったんです。"
    - speaker: Sommelier
      text_en: "Then I hope you'll give it a second chance. What do you usually drink?"
      text_ja: "でしたら、ぜひもう一度お試しください。普段は何をお飲みになりますか。"
    - speaker: Guest
      text_en: "White wine, mostly. Something dry. Isn't sake as strong as vodka?"
      text_ja: "たいてい白ワインですね。辛口の。日本酒ってウォッカくらい強いんじゃないですか。"
    - speaker: Sommelier
      text_en: "No, it isn't distilled. It's only a little stronger than wine. Try a sip of this one, chilled."
      text_ja: "いえ、蒸留酒ではございませんので、ワインより少し強い程度です。こちらの冷やしたものを一口どうぞ。"
    - speaker: Guest
      text_en: "Oh, it smells like melon. What's this number on the label?"
      text_ja: "あら、メロンみたいな香り。ラベルのこの数字は何ですか。"
    - speaker: Sommelier
      text_en: "That's the polishing ratio. This brewery polishes away half of each grain for a cleaner taste."
      text_ja: "精米歩合です。この酒蔵では、すっきりした味にするため米を半分まで磨いています。"
    - speaker: Guest
      text_en: "I like it, but I couldn't finish a bottle. Is it available by the glass?"
      text_ja: "気に入りました。でも1本は飲めないわ。グラスでも頼めますか。"
    - speaker: Sommelier
      text_en: "It is. Or there's a tasting flight of three small cups. I'd pair this with your sashimi and a full-bodied one with the duck."
      text_ja: "はい。小さな杯3種の飲み比べセットもございます。こちらはお造りに、こくのあるものは鴨に合わせてはいかがでしょう。"
    - speaker: Guest
      text_en: "The flight, please. You can surprise me with the third."
      text_ja: "飲み比べでお願いします。3つ目はお任せします。"
- slug: the-missing-steak
  title: 料理が出てこない
  scene: 週末のビストロ。1人分だけ料理が届かず、店長がテーブルに呼ばれます。
  lines:
    - speaker: Customer
      text_en: "Excuse me. My friends have nearly finished, and my entree still hasn't come."
      text_ja: "すみません。友人たちはもう食べ終わりそうなのに、私のメインがまだ来ないんですが。"
    - speaker: Manager
      text_en: "I'm very sorry. I've just checked the order ticket. There was a mix-up, and your steak was never started."
      text_ja: "大変申し訳ございません。注文伝票を確認しましたところ、手違いがあり、ステーキの調理に入っておりませんでした。"
    - speaker: Customer
      text_en: "We have to leave for a concert in twenty-five minutes."
      text_ja: "あと25分でコンサートに向かわないといけないんです。"
    - speaker: Manager
      text_en: "We can have it here in eight, or I can cancel it. Which would you prefer?"
      text_ja: "8分でお持ちすることも、お取り消しすることもできます。どちらがよろしいでしょうか。"
    - speaker: Customer
      text_en: "Eight minutes is okay. Medium-rare, with the sauce on the side."
      text_ja: "8分なら大丈夫です。ミディアムレアで、ソースは別添えで。"
    - speaker: Manager
      text_en: "Coming right up, and it's on the house. Shall I bring the check now to save time?"
      text_ja: "すぐにお持ちします。お代は頂戴いたしません。お急ぎかと存じますので、先にお会計をお持ちしましょうか。"
    - speaker: Customer
      text_en: "Yes, thanks. Can we split the bill three ways?"
      text_ja: "ええ、お願いします。3人で割り勘にできますか。"
    - speaker: Manager
      text_en: "Of course. I'll void the steak and ring up the rest here at the table."
      text_ja: "もちろんです。ステーキは取り消して、残りの分をこちらのお席でお会計いたします。"
- slug: before-dinner-service
  title: 開店前の冷蔵庫トラブル
  scene: ディナー営業の2時間前。外国人の調理スタッフが、冷蔵庫の異常に気づきます。
  lines:
    - speaker: Cook
      text_en: "Chef, the small fridge at my station says fourteen degrees. I don't think the door was shut properly."
      text_ja: "料理長、私の持ち場の小さい冷蔵庫が14度になっています。扉がきちんと閉まっていなかったみたいです。"
    - speaker: Chef
      text_en: "When was the last entry in the temperature log?"
      text_ja: "温度記録表の最後の記入はいつ？"
    - speaker: Cook
      text_en: "Last night at closing. The oysters are in there, and the chicken I marinated. They don't smell spoiled."
      text_ja: "昨夜の閉店時です。カキと、漬け込んでおいた鶏肉が入っています。傷んだにおいはしません。"
    - speaker: Chef
      text_en: "You can't smell the bacteria that cause food poisoning. Discard everything perishable and write down what we lost."
      text_ja: "食中毒を起こす菌は、においではわからないよ。傷みやすいものは全部廃棄して、何を捨てたか記録して。"
    - speaker: Cook
      text_en: "All of it? That was two hours of prep. I'm really sorry."
      text_ja: "全部ですか。仕込みに2時間かかったのに。本当にすみません。"
    - speaker: Chef
      text_en: "You did the right thing by telling me. We have sixty covers tonight, so I'll call the supplier for more chicken."
      text_ja: "報告してくれたのは正解だよ。今夜は60名入っているから、仕入れ先に鶏肉の追加を頼むよ。"
    - speaker: Cook
      text_en: "What about the oysters? They're the daily special."
      text_ja: "カキはどうしますか。今日の日替わりですが。"
    - speaker: Chef
      text_en: "Eighty-six them and tell the servers. We'll sear the bonito instead."
      text_ja: "品切れにして、ホールに伝えて。代わりにかつおをあぶろう。"
    - speaker: Cook
      text_en: "Yes, Chef. I'll sanitize the shelves and make sure it's cold before anything goes back in."
      text_ja: "はい。棚を消毒して、冷えたのを確かめてから食材を入れます。"
