- slug: usually-a-medium
  title: いつものサイズが合わない
  scene: 駅ビルの店舗。海外からのお客様がジャケットを試着しますが、サイズが合いません。
  lines:
    - speaker: Customer
      text_en: "Excuse me, can I try on this jacket? I'm usually a medium."
      text_ja: "すみません、このジャケットを試着してもいいですか。普段はMサイズです。"
    - speaker: Sales Associate
      text_en: "Of course. Our sizes run small, so take the large as well. The fitting room is right here."
      text_ja: "もちろんです。当店は作りが小さめですので、Lもお持ちください。試着室はこちらです。"
    - speaker: Customer
      text_en: "You were right. Even the large is a bit snug when I lift my arms."
      text_ja: "本当ですね。Lでも、腕を上げると少しきついです。"
    - speaker: Sales Associate
      text_en: "The sleeve length is a little short, too. I'd size up once more. Let me see if it's in stock."
      text_ja: "袖丈も少し短いですね。もう1つ上のサイズがよさそうです。在庫を確認いたします。"
    - speaker: Customer
      text_en: "Thanks. In navy, if you have it."
      text_ja: "ありがとう。あればネイビーで。"
    - speaker: Sales Associate
      text_en: "I'm sorry, the navy is sold out here. A special order would take three days."
      text_ja: "申し訳ございません、ネイビーは当店では完売です。お取り寄せですと3日かかります。"
    - speaker: Customer
      text_en: "I'm flying home tomorrow, unfortunately."
      text_ja: "残念ですが、明日帰国するんです。"
    - speaker: Sales Associate
      text_en: "Our Shibuya store has one, ten minutes from here. You can check the fit with this gray one first."
      text_ja: "ここから10分の渋谷店に1点ございます。先にこちらのグレーでサイズをお確かめください。"
    - speaker: Customer
      text_en: "Oh, that's much better. And you know what? The gray would go with more of my clothes. I'll take this one."
      text_ja: "ああ、ずっといい。それに、グレーのほうが手持ちの服に合いそう。これにします。"
    - speaker: Sales Associate
      text_en: "It's very flattering on you. I'll bring a fresh one from the back."
      text_ja: "とてもよくお似合いです。奥から新しいものをお持ちします。"
- slug: the-sweater-that-shrank
  title: 縮んだセーターの返品相談
  scene: レジカウンター。一度洗っただけで縮んだというセーターを、お客様が持って来店します。
  lines:
    - speaker: Customer
      text_en: "I bought this sweater last week, and look at it after one wash. I'd like a refund."
      text_ja: "先週このセーターを買ったんですが、1回洗っただけでこれです。返金してください。"
    - speaker: Store Manager
      text_en: "I'm sorry to see that. May I ask how you washed it? And do you have proof of purchase?"
      text_ja: "それは申し訳ございません。どのように洗われたか伺えますか。ご購入を確認できるものはお持ちでしょうか。"
    - speaker: Customer
      text_en: "Here's the receipt. I was told it was machine-washable, so I washed it and put it in the dryer."
      text_ja: "レシートです。洗濯機で洗えると言われたので、洗って乾燥機に入れました。"
    - speaker: Store Manager
      text_en: "I see. You can wash it, but it will shrink if you tumble dry it. That's this symbol on the care label."
      text_ja: "さようでしたか。お洗濯はできますが、乾燥機にかけると縮んでしまいます。洗濯表示のこの記号がその意味です。"
    - speaker: Customer
      text_en: "The notes are all in Japanese. I even mentioned that I use a dryer, and nobody warned me."
      text_ja: "注意書きは全部日本語ですよ。乾燥機を使うとも話したのに、誰も注意してくれませんでした。"
    - speaker: Store Manager
      text_en: "Then we should have explained it. Our return policy normally covers only unworn or defective items, but I'll make an exception."
      text_ja: "それは私どもの説明不足でした。通常、返品規定では未着用品か不良品のみが対象ですが、今回は特別に対応いたします。"
    - speaker: Customer
      text_en: "I appreciate that. What can you do?"
      text_ja: "ありがたいです。どのように対応してもらえますか。"
    - speaker: Store Manager
      text_en: "I can exchange it for a new one, or give you store credit for the full amount."
      text_ja: "新しいものと交換するか、全額分のお買い物券をお渡しできます。"
    - speaker: Customer
      text_en: "I do love the sweater, so I'll take a new one. How should I dry it?"
      text_ja: "セーター自体は気に入っているので、交換でお願いします。どう乾かせばいいですか。"
    - speaker: Store Manager
      text_en: "Pat it into shape and leave it to dry flat in the shade. I'll write that down in English for you."
      text_ja: "軽くたたいて形を整え、日陰で平干ししてください。英語でメモをお書きしますね。"
- slug: a-suit-by-saturday
  title: 土曜の結婚式に間に合わせたい
  scene: 紳士服売り場。3日後の結婚式に着るスーツを、お客様が急いで探しています。
  lines:
    - speaker: Customer
      text_en: "I need a suit for a colleague's wedding on Saturday. Could you make one by then?"
      text_ja: "土曜日の同僚の結婚式に着るスーツが必要なんです。それまでに仕立ててもらえますか。"
    - speaker: Fitter
      text_en: "Made-to-measure takes four weeks, I'm afraid. But we can start with one off the rack and adjust it. Try this navy."
      text_ja: "あいにくパターンオーダーは4週間かかります。ですが、既製品をお直しすることはできます。こちらの紺をお試しください。"
    - speaker: Customer
      text_en: "The jacket feels good, but the pants are huge."
      text_ja: "上着はいい感じですが、パンツがぶかぶかです。"
    - speaker: Fitter
      text_en: "The shoulder width is right, and that's the hard part. We can take in the waist and hem the pants. Let me pin them."
      text_ja: "一番直しにくい肩幅が合っています。ウエストを詰めて、裾上げをしましょう。ピンで留めますね。"
    - speaker: Customer
      text_en: "They still look baggy below the knee."
      text_ja: "ひざから下が、まだだぶついて見えますね。"
    - speaker: Fitter
      text_en: "We can taper them slightly. All three alterations would be ready by six on Friday."
      text_ja: "少し細くできます。3か所のお直しは、金曜日の6時までに仕上がります。"
    - speaker: Customer
      text_en: "Great. I have a solid black tie at home. Will that do?"
      text_ja: "よかった。家に無地の黒いネクタイがあるんですが、それでいいですか。"
    - speaker: Fitter
      text_en: "In Japan, that's for funerals. For this occasion I'd suggest silver, or this pale blue with small polka dots."
      text_ja: "日本では、それはお葬式用になります。今回はシルバーか、こちらの細かい水玉の水色がおすすめです。"
    - speaker: Customer
      text_en: "I'm glad I asked! I'll take the silver one."
      text_ja: "聞いてよかった。シルバーのほうをいただきます。"
- slug: trouble-with-the-sample
  title: 量産前サンプルの修正依頼
  scene: 海外の縫製工場とのオンライン会議。届いたブラウスのサンプルに問題が見つかりました。
  lines:
    - speaker: Production Manager
      text_en: "We got the fit sample yesterday. The shape is good, but the sleeves are two centimeters longer than the tech pack specifies."
      text_ja: "昨日、寸法確認用サンプルが届きました。形はよいのですが、袖が仕様書より2センチ長いです。"
    - speaker: Factory Contact
      text_en: "We added a little because the fabric may shrink in pressing. Is that outside your tolerance?"
      text_ja: "プレスで生地が縮むかもしれないので、少し足しました。許容差を超えていますか。"
    - speaker: Production Manager
      text_en: "Yes, we allow one centimeter, so it's out of spec. Also, the side seams pucker. Can you see it on camera?"
      text_ja: "はい、許容は1センチなので仕様外です。それと、脇の縫い目にしわが寄っています。カメラで見えますか。"
    - speaker: Factory Contact
      text_en: "I see it. We'll use a finer needle and lower the tension. Can we start bulk production on Monday with those changes?"
      text_ja: "見えます。針を細くして、糸調子を緩めます。その修正を入れて、月曜日から量産を始めてもいいですか。"
    - speaker: Production Manager
      text_en: "I need to see one more sample first. I don't want you to have to rework two thousand pieces."
      text_ja: "先にもう1枚サンプルを確認させてください。2000枚を手直ししていただくことになっては困りますので。"
    - speaker: Factory Contact
      text_en: "That will push the ex-factory date back a week. And we're still waiting for your comments on the green lab dip."
      text_ja: "そうなると工場出荷日が1週間遅れます。それに、グリーンのビーカーへのお返事もまだいただいていません。"
    - speaker: Production Manager
      text_en: "Sorry about that. The second one is approved. Could you sew the white colorway first and ship it separately?"
      text_ja: "失礼しました。2番目で承認します。白を先に縫って、分けて出荷していただけますか。"
    - speaker: Factory Contact
      text_en: "Yes. If you approve the sample by Thursday, the white can leave on time, with the green a week later."
      text_ja: "できます。木曜日までにサンプルを承認いただければ、白は予定どおり、グリーンは1週間後に出荷できます。"
    - speaker: Production Manager
      text_en: "That works for our launch. I'll confirm everything in writing today."
      text_ja: "それなら立ち上がりに間に合います。本日中に、すべて書面で確認をお送りします。"
- slug: showroom-in-paris
  title: 展示会での買い付け
  scene: パリのショールーム。セレクトショップのバイヤーが、初めて扱うブランドと条件を詰めます。
  lines:
    - speaker: Buyer
      text_en: "I love the hand feel of this coat. Is the figure on the line sheet the wholesale price?"
      text_ja: "このコートの風合いがとても気に入りました。商品一覧表の金額は卸値ですか。"
    - speaker: Brand Representative
      text_en: "That's right. Our minimum order quantity is sixty pieces per style."
      text_ja: "そうです。最小発注数量は、1型あたり60枚です。"
    - speaker: Buyer
      text_en: "That's a lot for a first season. We only have four stores, and we don't like to mark down a new brand."
      text_ja: "最初のシーズンとしては多いですね。当社は4店舗だけですし、新しいブランドを値下げしたくはないんです。"
    - speaker: Brand Representative
      text_en: "Neither do we. How many could you sell at full price?"
      text_ja: "こちらも同じです。定価で何枚なら売れそうですか。"
    - speaker: Buyer
      text_en: "About thirty. Forty, if we had an exclusive colorway. Is this olive swatch available?"
      text_ja: "30枚ほどです。別注の配色があれば40枚。この生地見本のオリーブは使えますか。"
    - speaker: Brand Representative
      text_en: "The mill has some left. I could do forty in olive if you accept a later delivery window, in mid-October."
      text_ja: "生地工場に少し残っています。納品期間が遅めの10月中旬でよければ、オリーブで40枚お作りできます。"
    - speaker: Buyer
      text_en: "That actually suits us. Tokyo is too warm for coats in September. Can we reorder if sell-through is strong?"
      text_ja: "むしろ好都合です。東京の9月は、コートには暑すぎますから。消化率がよければ追加発注できますか。"
    - speaker: Brand Representative
      text_en: "Only in black, with a lead time of five weeks."
      text_ja: "黒のみでしたら、5週間でお納めできます。"
    - speaker: Buyer
      text_en: "Fair enough. I'll check the size breakdown with our merchandiser and send the order by Friday."
      text_ja: "わかりました。サイズの内訳を商品計画の担当者と確認して、金曜日までに発注書をお送りします。"
