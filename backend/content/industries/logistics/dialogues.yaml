- slug: rolled-container
  title: コンテナが予定の船に載らなかった
  scene: フォワーダーの輸出担当が、シドニーの顧客に遅延を電話で伝えます。
  lines:
    - speaker: Forwarder
      text_en: "Ms. Clark, I'm calling about your shipment from Nagoya. I'm afraid the carrier has rolled over your container."
      text_ja: "クラーク様、名古屋発のお荷物の件でお電話しました。申し訳ございませんが、船会社がコンテナを次の船に繰り越しました。"
      tts_text: "Miz Clark, I'm calling about your shipment from Nagoya. I'm afraid the carrier has rolled over your container."
    - speaker: Customer
      text_en: "Oh, no. Did the shipper miss the cutoff?"
      text_ja: "困りましたね。荷送人が搬入締切に遅れたんですか。"
    - speaker: Forwarder
      text_en: "No, the cargo was there in time. The ship was overbooked because of port congestion last week."
      text_ja: "いえ、貨物は間に合っておりました。先週の港湾混雑の影響で、本船が予約超過になったためです。"
    - speaker: Customer
      text_en: "So when will it get to Sydney?"
      text_ja: "それで、シドニーにはいつ着きますか。"
    - speaker: Forwarder
      text_en: "The new ETA is May 24, seven days behind schedule."
      text_ja: "新しい到着予定は5月24日で、7日の遅れとなります。"
      tts_text: "The new E T A is May twenty-fourth, seven days behind schedule."
    - speaker: Customer
      text_en: "That's too late for the pumps. We're installing two on the twentieth. Can you expedite just those?"
      text_ja: "ポンプはそれでは間に合いません。20日に2台据え付けるんです。その分だけ急げませんか。"
    - speaker: Forwarder
      text_en: "I checked with the factory. They have two more in stock, and we can pick up both tomorrow and send them by air."
      text_ja: "工場に確認しましたところ、在庫が2台ございます。明日集荷して航空便でお送りできます。"
    - speaker: Customer
      text_en: "Good. We can keep the other two as spares. How much will it cost?"
      text_ja: "助かります。後から届く2台は予備にします。費用はいくらですか。"
    - speaker: Forwarder
      text_en: "I'll send a door-to-door price within the hour, along with the revised bill of lading for the container."
      text_ja: "1時間以内に、戸口までの料金とコンテナの訂正後の船荷証券をお送りいたします。"
    - speaker: Customer
      text_en: "Thanks. I'm glad you called before I had to ask."
      text_ja: "ありがとう。こちらから聞く前に連絡をもらえてよかったです。"
- slug: short-at-the-dock
  title: 入荷の数が合わない
  scene: 朝の物流センター。入荷担当がドライバーと数量を確認しています。
  lines:
    - speaker: Receiver
      text_en: "Before you go, we have a discrepancy. The advance shipping notice says twelve pallets, and we've unloaded eleven."
      text_ja: "お帰りの前にすみません、差異があります。事前出荷通知では12パレットですが、降ろしたのは11です。"
    - speaker: Driver
      text_en: "That's everything I had for you. Are you sure about the count?"
      text_ja: "こちら宛ての分はそれで全部ですよ。数え間違いじゃないですか。"
    - speaker: Receiver
      text_en: "We tallied them twice. Number seven is missing, and there's a crushed carton on number three."
      text_ja: "2回検数しました。7番がなく、3番にはつぶれた段ボールが1箱あります。"
    - speaker: Driver
      text_en: "Let me message my dispatcher. Okay, she says it's still on our loading dock in Yokohama."
      text_ja: "配車担当に連絡してみます。ああ、横浜のうちのバースに残っているそうです。"
    - speaker: Receiver
      text_en: "We need it today. That item will be out of stock by this evening."
      text_ja: "今日中に必要なんです。その商品は夕方には欠品してしまいます。"
    - speaker: Driver
      text_en: "Another truck is coming this way at two. It can drop off the last one."
      text_ja: "2時に別のトラックがこちら方面に来ます。残りの1枚はその便で届けられます。"
    - speaker: Receiver
      text_en: "That works. I'll write the shortage and the damage on the proof of delivery. Could you sign next to my note?"
      text_ja: "それなら大丈夫です。受領書に数量不足と破損を書きますので、横にサインをお願いできますか。"
    - speaker: Driver
      text_en: "Sure. Just let me get a photo of that box first."
      text_ja: "いいですよ。先にその箱の写真だけ撮らせてください。"
    - speaker: Receiver
      text_en: "Go ahead. We'll put away the rest and keep that one aside."
      text_ja: "どうぞ。残りは棚入れして、その箱は別に置いておきます。"
- slug: vague-invoice
  title: インボイスの品名があいまい
  scene: 通関士が海外の輸出者に、申告に必要な情報を問い合わせます。
  lines:
    - speaker: Broker
      text_en: "Your commercial invoice just says machine parts. I can't classify the goods from that."
      text_ja: "御社のインボイスには「機械部品」としかなく、これでは品目分類ができません。"
    - speaker: Exporter
      text_en: "That's what we always write. What else do you need?"
      text_ja: "いつもそう書いているのですが。ほかに何が必要ですか。"
    - speaker: Broker
      text_en: "What each part is, what it's made of, and what it does. The customs duty depends on those details."
      text_ja: "各部品の名称、材質、用途です。それによって関税が変わります。"
    - speaker: Exporter
      text_en: "They're rubber hoses and steel valves for a bottling line. We also threw in some free gaskets."
      text_ja: "瓶詰めライン用のゴムホースと鋼製バルブです。無償のガスケットも少し入れました。"
    - speaker: Broker
      text_en: "The gaskets aren't on the packing list. We have to declare them even if they're free."
      text_ja: "ガスケットは梱包明細書に載っていませんね。無償でも申告が必要です。"
    - speaker: Exporter
      text_en: "Sorry, I didn't realize. Will this hold things up?"
      text_ja: "すみません、知りませんでした。これで遅れますか。"
    - speaker: Broker
      text_en: "Free time ends on Thursday, and then demurrage starts. Can you send corrected documents today?"
      text_ja: "無料保管期間が木曜日で切れ、その後は超過保管料がかかります。本日中に訂正書類を頂けますか。"
    - speaker: Exporter
      text_en: "You'll have them in two hours, with drawings and the normal price of the gaskets."
      text_ja: "2時間でお送りします。図面とガスケットの通常価格も付けます。"
    - speaker: Broker
      text_en: "Perfect. Unless there's a customs inspection, we should clear customs tomorrow."
      text_ja: "助かります。税関検査がなければ、明日には通関できる見込みです。"
- slug: peaches-by-air
  title: 桃の航空運賃が高い理由
  scene: シンガポールの輸入業者が、航空貨物の見積もりに疑問を持っています。
  lines:
    - speaker: Importer
      text_en: "My peaches weigh three hundred kilos. Why are you charging me for four hundred?"
      text_ja: "桃は300キロなのに、なぜ400キロ分の料金なんですか。"
    - speaker: Agent
      text_en: "The gift boxes take up a lot of room, so the volumetric weight is higher than the gross weight."
      text_ja: "化粧箱がかさばるため、容積重量が総重量を上回っております。"
    - speaker: Importer
      text_en: "And the airline uses whichever is bigger?"
      text_ja: "航空会社は大きいほうを使うということですか。"
    - speaker: Agent
      text_en: "Exactly. That's the chargeable weight, and the fuel surcharge is based on it too."
      text_ja: "そのとおりです。それが運賃適用重量で、燃油割増料もそれを基に計算されます。"
    - speaker: Importer
      text_en: "Could we send them in a reefer by sea instead?"
      text_ja: "代わりに冷蔵コンテナで海上輸送できませんか。"
    - speaker: Agent
      text_en: "This variety is very perishable, so I wouldn't risk it. But we could ship them in trays and send the gift boxes flat."
      text_ja: "この品種は大変傷みやすいため、お勧めできません。トレー詰めにして、化粧箱は畳んでお送りする方法はいかがでしょう。"
    - speaker: Importer
      text_en: "We can repack them here, as long as they stay cool on the way."
      text_ja: "輸送中に低温を保てるなら、こちらで詰め替えられます。"
    - speaker: Agent
      text_en: "We'll precool the fruit and put a data logger on each pallet, so you can check the cold chain yourself."
      text_ja: "果実を予冷し、各パレットに温度記録計を付けますので、低温が保たれたかご自身で確認いただけます。"
    - speaker: Importer
      text_en: "All right. Send me an all-in price for the trays."
      text_ja: "分かりました。トレーの場合の諸費用込みの価格を送ってください。"
- slug: rate-review
  title: 運賃の値上げを相談する
  scene: 物流会社の営業が、外資系メーカーの物流部長と来期の契約を話し合います。
  lines:
    - speaker: Client
      text_en: "You're asking for twelve percent more on the freight rate. Head office will never approve that."
      text_ja: "運賃を12%上げたいとのことですが、本社はとても承認しませんよ。"
    - speaker: Account Manager
      text_en: "I understand. The problem is dwell time. Our drivers wait two hours at your distribution center."
      text_ja: "ごもっともです。問題は荷待ち時間でして、御社の物流センターでドライバーが2時間待機しております。"
    - speaker: Client
      text_en: "They've always waited. What's changed?"
      text_ja: "待機は前からですよね。何が変わったんですか。"
    - speaker: Account Manager
      text_en: "The limits on hours of service are tighter. One driver can no longer wait, load by hand and reach Hiroshima."
      text_ja: "労働時間規制が厳しくなりました。待機と手積みの後に1人で広島まで走ることはもうできません。"
    - speaker: Client
      text_en: "What could we do on our side to bring the number down?"
      text_ja: "値上げ幅を抑えるために、こちらでできることはありますか。"
    - speaker: Account Manager
      text_en: "Palletize everything and give us a wider delivery window. Then we'd have time to collect a backhaul."
      text_ja: "全量をパレット積みにし、納品時間帯を広げていただけませんか。そうすれば帰り荷を積む時間ができます。"
    - speaker: Client
      text_en: "Pallets will lower our load factor, though."
      text_ja: "でも、パレットにすると積載率が下がりますよね。"
    - speaker: Account Manager
      text_en: "A little, but loading would take thirty minutes. With both changes, we could hold the increase to five percent."
      text_ja: "多少は下がりますが、積み込みは30分で済みます。両方実施いただければ、値上げは5%に抑えられます。"
    - speaker: Client
      text_en: "That I can take to my boss. Let's try it for a month before peak season."
      text_ja: "それなら上に話せます。繁忙期の前に1か月試してみましょう。"
    - speaker: Account Manager
      text_en: "Thank you. I'll send you a trial plan on Monday."
      text_ja: "ありがとうございます。月曜日に試行計画をお送りいたします。"
