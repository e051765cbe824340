- slug: three-kilos-over
  title: 3キロの重量超過
  scene: 国際線のカウンター。お土産で重くなったスーツケースが、無料の範囲を超えています。
  lines:
    - speaker: Agent
      text_en: "Good morning. May I have your passport? And is Boston your final destination today?"
      text_ja: "おはようございます。パスポートをお預かりします。本日の最終目的地はボストンでしょうか。"
    - speaker: Passenger
      text_en: "Yes, I have a connecting flight in Chicago. Just this one suitcase."
      text_ja: "はい、シカゴで乗り継ぎます。預けるのはこのスーツケース1個です。"
    - speaker: Agent
      text_en: "I'm afraid it's three kilos overweight. Your baggage allowance is twenty-three kilos."
      text_ja: "恐れ入りますが、3キロの重量超過です。無料でお預かりできるのは23キロまででございます。"
    - speaker: Passenger
      text_en: "That'll be the pottery and all those books. What are my options?"
      text_ja: "焼き物と、あの大量の本のせいだ。どうすればいいですか。"
    - speaker: Agent
      text_en: "You can pay the excess baggage fee, or repack and move a few things to your carry-on."
      text_ja: "超過手荷物料金をお支払いいただくか、詰め直して一部を機内持ち込み手荷物に移していただけます。"
    - speaker: Passenger
      text_en: "I'll take out the books. There, how's that?"
      text_ja: "本を出します。はい、これでどうですか。"
    - speaker: Agent
      text_en: "Just under. Are there any power banks or lighters inside? They can't go in checked baggage."
      text_ja: "ぎりぎり範囲内です。中にモバイルバッテリーやライターはございませんか。そちらはお預かりできません。"
    - speaker: Passenger
      text_en: "Oh, there's a power bank in the front pocket. Good thing you asked. Any chance of an aisle seat?"
      text_ja: "あ、前のポケットにモバイルバッテリーが。聞いてくれてよかった。通路側の席は空いていますか。"
    - speaker: Agent
      text_en: "Yes, in row thirty-four. Here's your boarding pass. Please be at the gate no later than ten twenty."
      text_ja: "はい、34列目にございます。こちらが搭乗券です。遅くとも10時20分までに搭乗口へお越しください。"
- slug: seat-belt-sign-is-on
  title: ベルト着用サインの点灯中に
  scene: 太平洋上の夜間便。揺れが予想される中、乳児連れのお客様に声をかけます。
  lines:
    - speaker: Flight Attendant
      text_en: "Excuse me, ma'am. We're expecting turbulence, so I need you to take your baby out of the bassinet and hold her."
      text_ja: "お客様、失礼いたします。揺れが予想されますので、お子様を乳児用ベッドから出して抱いていただけますか。"
    - speaker: Passenger
      text_en: "Really? It took me two hours to get her to sleep, and it's perfectly smooth."
      text_ja: "本当に？寝かしつけるのに2時間かかったんです。全然揺れていないのに。"
    - speaker: Flight Attendant
      text_en: "I know, and I'm sorry. It can start very suddenly, and she can't stay in there while the sign is on."
      text_ja: "お気持ちはよくわかります。申し訳ございません。揺れは突然始まることがあり、サインの点灯中はベッドをお使いいただけません。"
    - speaker: Passenger
      text_en: "All right. Can I just run to the lavatory first?"
      text_ja: "わかりました。その前に、急いで化粧室に行ってもいいですか。"
    - speaker: Flight Attendant
      text_en: "Please remain seated for now. Fasten your own belt first, around yourself only. I'll stow this bag for you."
      text_ja: "今はお座りのままでお願いいたします。まず、ご自身だけにベルトをお締めください。このバッグは私が収納いたします。"
    - speaker: Passenger
      text_en: "How long will it last? She'll want a bottle if she wakes up."
      text_ja: "どのくらい続きますか。起きたらミルクを欲しがると思うんです。"
    - speaker: Flight Attendant
      text_en: "The captain says about fifteen minutes. I have to go to my jump seat too, but I'll warm one in the galley right after."
      text_ja: "機長によると15分ほどです。私も乗務員席に着かなければなりませんが、収まり次第ギャレーでお温めします。"
    - speaker: Passenger
      text_en: "Thank you. Look at that, she's still asleep."
      text_ja: "ありがとう。あら、まだ寝ているわ。"
    - speaker: Flight Attendant
      text_en: "Well done. No need to press the call button. I'll come to you first, and I'll watch her while you take a break."
      text_ja: "さすがですね。呼び出しボタンは押さなくて大丈夫です。真っ先に伺い、お席を外される間はお子様を見ております。"
- slug: snow-in-sapporo
  title: 大雪による欠航と振り替え
  scene: 冬の新千歳空港。欠航で国際線に乗り継げなくなったお客様が、カウンターに来ます。
  lines:
    - speaker: Passenger
      text_en: "First it was delayed, and now it's canceled. I have a connecting flight from Haneda to Sydney tonight!"
      text_ja: "遅延の次は欠航ですか。今夜、羽田からシドニー行きに乗り継ぐんですよ。"
    - speaker: Agent
      text_en: "I'm very sorry. The inbound aircraft couldn't land in this snow and had to turn back."
      text_ja: "誠に申し訳ございません。使用機がこの雪で着陸できず、引き返しました。"
    - speaker: Passenger
      text_en: "Can't you reroute me through Osaka or somewhere?"
      text_ja: "大阪かどこかを経由する便に変えられませんか。"
    - speaker: Agent
      text_en: "Both runways are closed until further notice, so nothing is leaving. We expect flights to resume in the morning."
      text_ja: "滑走路が2本とも当面閉鎖されており、出発できる便がございません。運航の再開は明朝の見込みです。"
    - speaker: Passenger
      text_en: "So I'm stranded. And I have the cheapest ticket, with no changes allowed."
      text_ja: "足止めですか。しかも変更不可の一番安い航空券なんです。"
    - speaker: Agent
      text_en: "Both flights are on one ticket, so we'll waive the fees. I can rebook you at eleven tomorrow and on tomorrow night's Sydney flight."
      text_ja: "両便とも同じ航空券ですので、手数料は頂きません。明日11時の便と、明晩のシドニー行きにお振り替えできます。"
    - speaker: Passenger
      text_en: "Okay, please do. Will you pay for a hotel?"
      text_ja: "では、それでお願いします。ホテル代は出してもらえますか。"
    - speaker: Agent
      text_en: "I'm afraid not, as weather is beyond our control. But here's proof of the cancellation for your insurance, and a list of hotels with rooms."
      text_ja: "あいにく天候は不可抗力のため、負担いたしかねます。保険請求用の欠航証明書と、空室のあるホテルの一覧をお渡しします。"
    - speaker: Passenger
      text_en: "That helps. What about my skis?"
      text_ja: "助かります。預けたスキー板はどうなりますか。"
    - speaker: Agent
      text_en: "Please pick them up at baggage claim downstairs. Tomorrow they'll be checked through to Sydney."
      text_ja: "下の階の手荷物受取所でお受け取りください。明日は、シドニーまで通しでお預かりします。"
- slug: the-bag-that-stayed-behind
  title: 手荷物が出てこない
  scene: 到着ロビーの手前。ターンテーブルが止まっても、お客様のスーツケースが出てきません。
  lines:
    - speaker: Passenger
      text_en: "Excuse me, the carousel has stopped, and my suitcase never came out."
      text_ja: "すみません、ターンテーブルが止まったのに、私のスーツケースが出てこないんです。"
    - speaker: Baggage Agent
      text_en: "I'm sorry about that. May I see your claim tag? I'll trace it right now."
      text_ja: "申し訳ございません。手荷物引換証を拝見できますか。すぐにお調べいたします。"
    - speaker: Passenger
      text_en: "Here. I came from Madrid, with a really short layover in Helsinki."
      text_ja: "どうぞ。マドリードから来て、ヘルシンキでの乗り継ぎがとても短かったんです。"
    - speaker: Baggage Agent
      text_en: "I've found it. It's still in Helsinki, and it's booked on the flight that arrives tomorrow afternoon."
      text_ja: "見つかりました。まだヘルシンキにあり、明日の午後に着く便に載る予定です。"
    - speaker: Passenger
      text_en: "But I'm leaving for Kanazawa in the morning, and I have nothing to wear."
      text_ja: "でも明日の朝には金沢へ発つんです。着るものもありません。"
    - speaker: Baggage Agent
      text_en: "We'll deliver it to your hotel there. Keep the receipts for any essentials you buy, and you can claim compensation."
      text_ja: "金沢のホテルまでお届けします。必需品を購入された場合は、領収書を保管いただければ補償を請求できます。"
    - speaker: Passenger
      text_en: "All right. What do I need to do now?"
      text_ja: "わかりました。今は何をすればいいですか。"
    - speaker: Baggage Agent
      text_en: "Let's file a report together. The bag has to clear customs without you, so is there anything in it to declare?"
      text_ja: "一緒に届け出を作成しましょう。お荷物は代理で通関しますので、中に申告が必要なものはございますか。"
    - speaker: Passenger
      text_en: "No, just clothes and hiking boots. It's green, with a yellow strap."
      text_ja: "いいえ、服と登山靴だけです。緑色で、黄色いベルトが付いています。"
    - speaker: Baggage Agent
      text_en: "Thank you. Here's your reference number. It should reach you the day after tomorrow, and we'll text you when it's on its way."
      text_ja: "ありがとうございます。こちらがお問い合わせ番号です。あさってにはお届けできる見込みで、発送時にメッセージでお知らせします。"
- slug: a-mark-on-the-nose
  title: 出発前に見つかった鳥衝突の痕
  scene: 折り返し作業中の駐機場。整備士が、外国人の機長に点検の必要を伝えます。
  lines:
    - speaker: Engineer
      text_en: "Captain, I found signs of a bird strike during my walk-around. There's a mark on the fuselage, just behind the nose."
      text_ja: "機長、外部点検で鳥衝突の痕跡を見つけました。機首のすぐ後ろの胴体に痕があります。"
    - speaker: Captain
      text_en: "We saw some gulls on final approach, but we didn't feel anything. Is there any damage?"
      text_ja: "最終進入中にカモメは見えたけれど、何も感じなかったな。損傷はありますか。"
    - speaker: Engineer
      text_en: "There's a shallow dent that I need to measure. I also want to check the fan blades and the landing gear."
      text_ja: "浅いへこみがあるので、計測が必要です。ファンブレードと着陸装置も確認したいと思います。"
    - speaker: Captain
      text_en: "How long do you need? Pushback is in twenty minutes, and we have a curfew at the other end."
      text_ja: "どのくらいかかりますか。プッシュバックは20分後で、到着地には夜間の運用制限があるんです。"
    - speaker: Engineer
      text_en: "Forty minutes. I can't sign off the aircraft until the inspection is complete."
      text_ja: "40分です。点検が終わるまで、確認の署名はできません。"
    - speaker: Captain
      text_en: "Understood. Take the time you need. I'll hold boarding and call the dispatcher."
      text_ja: "了解。必要なだけ時間をかけてください。搭乗は待たせて、運航管理者に連絡します。"
    - speaker: Engineer
      text_en: "Captain, we've finished. Both engines are clean, and the dent is within limits. There are no cracks."
      text_ja: "機長、終わりました。両エンジンとも異常はなく、へこみは許容範囲内です。亀裂もありません。"
    - speaker: Captain
      text_en: "Good news. So we can go without a repair?"
      text_ja: "よかった。では、修理なしで出発できますね。"
    - speaker: Engineer
      text_en: "Yes, the manual allows us to defer it until the next hangar visit. It's all in the logbook, and the aircraft is airworthy."
      text_ja: "はい、マニュアル上、次の格納庫入りまで修理を持ち越せます。すべて航空日誌に記載済みで、耐空性に問題はありません。"
    - speaker: Captain
      text_en: "Thanks for spotting it. We'll still make the curfew. Let's start boarding."
      text_ja: "見つけてくれてありがとう。運用時間にもまだ間に合います。搭乗を始めましょう。"
