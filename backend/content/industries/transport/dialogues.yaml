- slug: the-gate-will-not-open
  title: 改札が開かないお客様
  scene: 夕方の有人改札。ICカードで出られない旅行者がやって来ます。
  lines:
    - speaker: Passenger
      text_en: "Excuse me, the ticket gate keeps closing on me. Is my card broken?"
      text_ja: "すみません、何度やっても改札が閉まるんです。カードが壊れているんでしょうか。"
    - speaker: Station Attendant
      text_en: "May I see your transit card? Ah, there's no record of where you started. Where did you board?"
      text_ja: "ICカードを拝見できますか。入場の記録がございませんね。どちらからご乗車になりましたか。"
    - speaker: Passenger
      text_en: "Akihabara. It was so crowded that I just followed my wife through."
      text_ja: "秋葉原です。すごく混んでいて、妻のすぐ後について通ったんです。"
    - speaker: Station Attendant
      text_en: "The gate probably missed your card when you tried to tap in. I can fix that, but your balance is forty yen short of the fare."
      text_ja: "入場の際にうまく読み取れなかったようです。こちらで処理できますが、残額が運賃に40円足りません。"
    - speaker: Passenger
      text_en: "Can I top up with a credit card?"
      text_ja: "クレジットカードでチャージできますか。"
    - speaker: Station Attendant
      text_en: "It's cash only, I'm afraid. You can pay the difference here if you have some coins."
      text_ja: "あいにく現金のみです。小銭をお持ちでしたら、こちらで差額をお支払いいただけます。"
    - speaker: Passenger
      text_en: "Here you are. We need to transfer to the monorail for Haneda. Is it far?"
      text_ja: "はい、どうぞ。羽田行きのモノレールに乗り換えたいのですが、遠いですか。"
    - speaker: Station Attendant
      text_en: "Just along the concourse on your left. Add some money at the machine first, then take a rapid train from the platform upstairs."
      text_ja: "左手の通路を進んですぐです。先に券売機でチャージしてから、上のホームで快速にお乗りください。"
    - speaker: Passenger
      text_en: "Great, thanks. I'll wait for the beep this time."
      text_ja: "よかった、ありがとう。今度はピッと鳴るのを確かめます。"
- slug: seats-and-suitcases
  title: 大きな荷物と指定席
  scene: きっぷ売り場。大きなスーツケースを持った2人連れが京都へ向かいます。
  lines:
    - speaker: Traveler
      text_en: "Two tickets for the next bullet train to Kyoto, please. Non-reserved is fine."
      text_ja: "次の京都行きの新幹線を2枚お願いします。自由席で構いません。"
    - speaker: Ticket Agent
      text_en: "Certainly. May I measure that suitcase first? It may count as oversized baggage."
      text_ja: "かしこまりました。先にそちらのスーツケースを測ってもよろしいですか。特大荷物に当たるかもしれません。"
    - speaker: Traveler
      text_en: "Go ahead. Can't I just put it on the overhead rack?"
      text_ja: "どうぞ。荷棚に載せるのではだめですか。"
    - speaker: Ticket Agent
      text_en: "The three sides add up to 175 centimeters, so you'll need a reserved seat with a baggage area behind it."
      text_ja: "3辺の合計が175センチですので、後ろに荷物スペースの付いた指定席が必要です。"
    - speaker: Traveler
      text_en: "Is there an extra charge for the space?"
      text_ja: "そのスペースには追加料金がかかりますか。"
    - speaker: Ticket Agent
      text_en: "No, just the usual price for reserving. Those seats are fully booked on the next train, but I have two side by side at ten thirty."
      text_ja: "いいえ、通常の指定席と同額です。次の列車はその席が満席ですが、10時30分発なら隣り合わせで2席ございます。"
    - speaker: Traveler
      text_en: "That's only twenty minutes later. Will we see Mount Fuji?"
      text_ja: "20分後ならいいですね。富士山は見えますか。"
    - speaker: Ticket Agent
      text_en: "If it's clear, yes. You have a window seat and an aisle seat on that side."
      text_ja: "晴れていればご覧になれます。富士山側の窓側と通路側のお席です。"
    - speaker: Traveler
      text_en: "Perfect. Wait, why are there four tickets?"
      text_ja: "よかった。あれ、どうして4枚あるんですか。"
    - speaker: Ticket Agent
      text_en: "You each have a basic fare ticket and one for the express surcharge. Insert both together, and remember to take them as you go through."
      text_ja: "お一人につき乗車券と特急券が1枚ずつです。2枚重ねて投入し、忘れずにお取りください。"
- slug: airport-line-suspended
  title: 空港行きが運転見合わせ
  scene: 強風で列車が止まり、飛行機の時間を気にするお客様が駅員に声をかけます。
  lines:
    - speaker: Passenger
      text_en: "I couldn't understand the announcement. What's happened to the airport train?"
      text_ja: "放送が分からなかったのですが、空港行きはどうなったんですか。"
    - speaker: Station Attendant
      text_en: "Service is suspended because of strong winds on the bridge. The limited express has been canceled."
      text_ja: "橋の上の強風のため、運転を見合わせております。特急は運休となりました。"
    - speaker: Passenger
      text_en: "My flight's at six. When will it resume?"
      text_ja: "6時の便なんです。いつ再開しますか。"
    - speaker: Station Attendant
      text_en: "We don't know yet. Even after the wind drops, we need a safety check, so I don't recommend waiting."
      text_ja: "まだ分かりません。風が収まっても安全確認が必要ですので、お待ちになるのはお勧めしません。"
    - speaker: Passenger
      text_en: "So I'm stranded?"
      text_ja: "ここで足止めということですか。"
    - speaker: Station Attendant
      text_en: "No, the road is still open. Take the local train from platform three to the last stop. A replacement bus runs from there."
      text_ja: "いえ、道路は通行できます。3番ホームから普通列車で終点までご乗車ください。そこから代行バスが出ております。"
    - speaker: Passenger
      text_en: "How long will that take? And what about the seat I paid for?"
      text_ja: "どのくらいかかりますか。それと、払った指定席の料金はどうなりますか。"
    - speaker: Station Attendant
      text_en: "Allow ninety minutes, so you should be there by half past three. I'll stamp your ticket so you can get a refund of the express surcharge there."
      text_ja: "90分ほどで、3時半には着く見込みです。きっぷに証明印を押しますので、到着駅で特急料金の払い戻しをお受けください。"
    - speaker: Passenger
      text_en: "Could I have something to show the airline, just in case?"
      text_ja: "念のため、航空会社に見せられるものを頂けますか。"
    - speaker: Station Attendant
      text_en: "Here's a delay certificate. We're sorry for the inconvenience. Your train leaves in five minutes."
      text_ja: "こちらが遅延証明書です。ご迷惑をおかけして申し訳ございません。電車は5分後に発車します。"
- slug: paying-on-the-bus
  title: 整理券を取り忘れたら
  scene: 温泉街へ向かう路線バス。停留所で、お客様が支払い方に戸惑っています。
  lines:
    - speaker: Passenger
      text_en: "This is the stop for the ropeway, right? How much do I owe you?"
      text_ja: "ロープウェイはこの停留所ですよね。いくらですか。"
    - speaker: Bus Driver
      text_en: "That's right. Do you have your numbered ticket?"
      text_ja: "はい、そうです。整理券はお持ちですか。"
    - speaker: Passenger
      text_en: "No, sorry. I thought it was a flat fare. I got on at the train station."
      text_ja: "すみません、均一運賃だと思っていました。駅から乗りました。"
    - speaker: Bus Driver
      text_en: "The station is number one on the fare display, so that's 640 yen."
      text_ja: "駅は運賃表示器の1番ですので、640円です。"
    - speaker: Passenger
      text_en: "I only have a thousand. Do I put it in here?"
      text_ja: "千円札しかないんです。ここに入れればいいですか。"
    - speaker: Bus Driver
      text_en: "One moment. The fare box only takes exact change. You can break a bill in the slot below it."
      text_ja: "少々お待ちください。運賃箱はお釣りが出ません。その下の差し込み口で両替できます。"
    - speaker: Passenger
      text_en: "Got it. Six hundred and forty. Where do I catch the bus back?"
      text_ja: "できました。640円ですね。帰りのバスはどこから乗れますか。"
    - speaker: Bus Driver
      text_en: "Usually across the road, but there's a detour after three today. Please use the bus bay in front of the ropeway building."
      text_ja: "普段は道の向かい側ですが、本日は3時以降、迂回運行になります。ロープウェイ駅舎前の乗り場をご利用ください。"
    - speaker: Passenger
      text_en: "I'm glad I asked. Thank you!"
      text_ja: "聞いてよかった。ありがとう。"
    - speaker: Bus Driver
      text_en: "You're welcome. Watch your step as you get off. It's icy."
      text_ja: "どういたしまして。凍っていますので、お降りの際は足元にご注意ください。"
- slug: racing-the-night-bus
  title: 夜行バスに間に合わせたい
  scene: 夜10時過ぎのタクシー乗り場。急いでいるお客様が乗り込みます。
  lines:
    - speaker: Passenger
      text_en: "The Shinjuku bus terminal, please. My overnight bus leaves at eleven. Can we make it?"
      text_ja: "新宿のバスターミナルまでお願いします。夜行バスが11時発なんですが、間に合いますか。"
    - speaker: Taxi Driver
      text_en: "I think so. Your bag's in the trunk, so please buckle up. May I take the expressway?"
      text_ja: "間に合うと思います。お荷物はトランクに入れましたので、シートベルトをお締めください。高速を使ってもよろしいですか。"
    - speaker: Passenger
      text_en: "Is it much more expensive?"
      text_ja: "だいぶ高くなりますか。"
    - speaker: Taxi Driver
      text_en: "The toll is about six hundred yen extra. There's construction on the surface streets tonight, so we could get stuck in traffic."
      text_ja: "通行料金が別に600円ほどかかります。今夜は一般道で工事があり、渋滞にはまるおそれがございます。"
    - speaker: Passenger
      text_en: "Take the expressway, then. The meter seems to be going up faster than it did this morning."
      text_ja: "では高速で。今朝乗ったときよりメーターの上がり方が速いようですが。"
    - speaker: Taxi Driver
      text_en: "That's the late-night surcharge. It's twenty percent from ten until five in the morning."
      text_ja: "深夜割増でございます。夜10時から朝5時までは2割増しになります。"
    - speaker: Passenger
      text_en: "Oh, I see. Is that the terminal over there? You can just pull over here."
      text_ja: "なるほど。あそこがターミナルですか。ここで止めてくれていいですよ。"
    - speaker: Taxi Driver
      text_en: "I'm not allowed to stop here, but there's a place to drop off passengers inside. It's closer to your highway bus, too."
      text_ja: "ここは停車禁止ですが、建物の中に降車場がございます。高速バスの乗り場にもそちらが近いです。"
    - speaker: Passenger
      text_en: "Fifteen minutes to spare! Here's my card."
      text_ja: "15分も余裕がある。カードでお願いします。"
    - speaker: Taxi Driver
      text_en: "Thank you. Here's your receipt. Please check that you have all your belongings, and I'll get your bag."
      text_ja: "ありがとうございます。領収書です。お忘れ物がないかご確認ください。お荷物をお出しします。"
