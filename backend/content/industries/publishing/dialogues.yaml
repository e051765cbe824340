- slug: the-missing-chapter
  title: 原稿が届かない
  scene: オンラインの打ち合わせ。海外在住の著者が、最終章で行き詰まっています。
  lines:
    - speaker: Editor
      text_en: "Thanks for making time. The deadline was Monday, so I wanted to ask how the manuscript is going."
      text_ja: "お時間をありがとうございます。月曜が締め切りでしたので、原稿の進み具合を伺いたくて。"
    - speaker: Author
      text_en: "I'm sorry. I know I'm behind schedule. I've rewritten the last chapter three times, and I still hate it."
      text_ja: "すみません。遅れているのは分かっています。最終章を3回書き直したのですが、まだ納得できなくて。"
    - speaker: Editor
      text_en: "What's bothering you about it?"
      text_ja: "どのあたりが気になっていらっしゃいますか。"
    - speaker: Author
      text_en: "It's wordy, and it just repeats the introduction. I'm already over the word count, too."
      text_ja: "冗長で、序章の繰り返しなんです。語数もすでに超えていますし。"
    - speaker: Editor
      text_en: "Your outline mentioned the day you closed your first restaurant. I found that really compelling."
      text_ja: "構成案に、最初のお店を閉めた日の話がありましたね。あれにはとても引き込まれました。"
    - speaker: Author
      text_en: "I cut it. I thought it was too personal."
      text_ja: "削ってしまいました。個人的すぎると思って。"
    - speaker: Editor
      text_en: "Our target reader is afraid of exactly that. Why not flesh out that story and end the book there?"
      text_ja: "想定読者が恐れているのは、まさにそれです。その話を肉付けして、締めくくりにしてはいかがでしょう。"
    - speaker: Author
      text_en: "I could do that. But I'd need ten more days. Would it affect the publication date?"
      text_ja: "それなら書けそうです。ただ、あと10日必要です。刊行日に響きますか。"
    - speaker: Editor
      text_en: "Not if you turn in the other chapters today. We can copyedit those while you revise the ending."
      text_ja: "ほかの章を今日いただければ大丈夫です。結末を改稿される間に、原稿整理を進められます。"
    - speaker: Author
      text_en: "You'll have them in an hour. I should have called you last week."
      text_ja: "1時間以内に送ります。先週のうちに相談すればよかったですね。"
- slug: an-error-on-the-last-day
  title: 校了日に見つかった誤り
  scene: 校了の3時間前。校正者が、地図と本文の食い違いに気づきました。
  lines:
    - speaker: Proofreader
      text_en: "Before you sign off, I have one more query on the second proofs."
      text_ja: "校了の前に、再校でもう一つ疑問があります。"
    - speaker: Editor
      text_en: "Please tell me it's only a typo. We go to press tonight."
      text_ja: "ただの誤植だと言ってください。今夜下版なんです。"
    - speaker: Proofreader
      text_en: "The dates are inconsistent. The body text says the bridge opened in 1932, but the map says 1923."
      text_ja: "年が食い違っています。本文では橋の開通が1932年ですが、地図では1923年です。"
    - speaker: Editor
      text_en: "Someone must have transposed the digits. Do we have a source to check against?"
      text_ja: "誰かが数字を入れ替えてしまったんですね。照合できる資料はありますか。"
    - speaker: Proofreader
      text_en: "I followed the citation to the city archives. The map is right."
      text_ja: "出典をたどって市の資料に当たりました。正しいのは地図のほうです。"
    - speaker: Editor
      text_en: "Then the next sentence is misleading, too. It calls the bridge brand new in 1933."
      text_ja: "そうすると次の文も誤解を招きますね。1933年の時点で橋が真新しいと書いてあります。"
    - speaker: Proofreader
      text_en: "Right. If we change it to 'ten years old,' the line count stays the same, and the index isn't affected."
      text_ja: "ええ。「開通から10年」に直せば行数は変わらず、索引にも影響しません。"
    - speaker: Editor
      text_en: "Good. Mark up that page, and I'll call the author for approval."
      text_ja: "いいですね。そのページに赤字を入れてください。私は著者に電話して了承を取ります。"
    - speaker: Proofreader
      text_en: "Will do. What about the comma she wanted to keep on page ninety?"
      text_ja: "分かりました。90ページの、著者が残したがっていたコンマはどうします？"
    - speaker: Editor
      text_en: "Stet it. And thank you. You've just saved us from printing errata."
      text_ja: "イキでお願いします。助かりました。おかげで正誤表を出さずに済みます。"
- slug: at-the-rights-table
  title: ブックフェアでの版権商談
  scene: 海外のブックフェア。英国の編集者が、日本の小説に関心を示します。
  lines:
    - speaker: Editor
      text_en: "I read the sample translation on the plane and loved it. Are the English translation rights available?"
      text_ja: "機内で試訳を読んで、すっかり気に入りました。英語の翻訳権は空いていますか。"
    - speaker: Rights Manager
      text_en: "They are, though two other houses are reading it. It may be sold at auction next month."
      text_ja: "空いております。ただ、ほかに2社が検討中で、来月入札になるかもしれません。"
    - speaker: Editor
      text_en: "Then I'd like to preempt. I can offer an advance of fifteen thousand pounds for world English."
      text_ja: "では、先に押さえたいです。全世界の英語版で、前払い印税1万5千ポンドを提示します。"
    - speaker: Rights Manager
      text_en: "Thank you. For that territory, we were hoping for twenty. Does it include any subsidiary rights?"
      text_ja: "ありがとうございます。その許諾地域ですと、2万を希望しておりました。二次利用権も含むお考えですか。"
    - speaker: Editor
      text_en: "We'd want audio, and film if possible."
      text_ja: "オーディオと、できれば映像化権も。"
    - speaker: Rights Manager
      text_en: "Audio is possible, but the author is keeping film. She also needs to approve the title and cover design."
      text_ja: "オーディオは可能ですが、映像化権は著者が保持します。書名と装丁にも著者の承認が必要です。"
    - speaker: Editor
      text_en: "I can go to eighteen, with an option on the sequel."
      text_ja: "続編の優先検討権を付けていただければ、1万8千まで出せます。"
    - speaker: Rights Manager
      text_en: "I could recommend that, provided the rights revert if you don't publish within two years."
      text_ja: "2年以内に刊行されない場合は権利が戻るという条件でしたら、著者に勧められます。"
    - speaker: Editor
      text_en: "Agreed. I'll email the offer tonight. When can you give me an answer?"
      text_ja: "結構です。今夜メールでオファーを送ります。お返事はいつ頂けますか。"
    - speaker: Rights Manager
      text_en: "I'll call her in the morning, Japan time. You'll hear from me by noon tomorrow."
      text_ja: "日本時間の朝に著者へ電話します。明日の正午までにご連絡いたします。"
- slug: fitting-the-balloons
  title: 吹き出しに収まらないせりふ
  scene: マンガの英語版の制作中。海外の担当者から、絵の修正について相談が来ます。
  lines:
    - speaker: Letterer
      text_en: "I've started to letter the first collected volume, and I've hit a problem on page forty."
      text_ja: "単行本1巻の写植を始めたのですが、40ページで問題が出ました。"
    - speaker: Editor
      text_en: "Is that the spread where the protagonist opens the door?"
      text_ja: "主人公がドアを開ける見開きですか。"
    - speaker: Letterer
      text_en: "Yes. The speech balloon is tall and narrow because the Japanese runs vertically. Could I widen it?"
      text_ja: "はい。日本語が縦組みなので、吹き出しが縦長で細いんです。広げてもいいですか。"
    - speaker: Editor
      text_en: "I'd rather not. It would cover the clock, which is there to foreshadow the plot twist in volume three."
      text_ja: "それは避けたいです。時計が隠れてしまいます。あれは3巻のどんでん返しの伏線なんです。"
    - speaker: Letterer
      text_en: "I had no idea! I can't move it left, or it'll fall into the gutter."
      text_ja: "知りませんでした！左に動かすと、ノドにかかってしまいますし。"
    - speaker: Editor
      text_en: "What does the English say at the moment?"
      text_ja: "今の英語のせりふはどうなっていますか。"
    - speaker: Letterer
      text_en: "It says, 'I never imagined that I would find you here.'"
      text_ja: "「ここであなたに会うとは想像もしなかった」です。"
    - speaker: Editor
      text_en: "The original is much more abrupt. Could the translator tighten it to just two words, like 'You? Here?'"
      text_ja: "原文はもっと唐突な言い方です。「お前が、ここに？」のように、2語くらいに詰めてもらえませんか。"
    - speaker: Letterer
      text_en: "That would fit without shrinking the text. And the big sound effect in the next panel?"
      text_ja: "それなら文字を小さくせずに収まります。次のコマの大きな描き文字はどうしますか。"
    - speaker: Editor
      text_en: "Keep the art and add a small translation beside it. I'll show both pages to the artist tomorrow."
      text_ja: "絵は残して、横に小さく訳を添えてください。明日、両ページを作者に見せます。"
- slug: how-many-to-reprint
  title: 重版の部数を決める
  scene: 書評で急に売れ始めた本。営業担当者が外国人の社長に重版を提案します。
  lines:
    - speaker: Sales Manager
      text_en: "Since Sunday's book review, the essay collection has been out of stock almost everywhere. I'd like to reprint today."
      text_ja: "日曜の書評以来、あのエッセイ集がほぼ全店で品切れです。今日、重版を決めたいのですが。"
    - speaker: Publisher
      text_en: "Wonderful. The distributor says it could take ten thousand. Shall we do that?"
      text_ja: "すばらしい。取次は1万部でも引き受けると言っています。それでいきますか。"
    - speaker: Sales Manager
      text_en: "I'd be careful. Stores order extra when they expect a shortage, so the back orders may be inflated."
      text_ja: "慎重にいきたいです。品薄と見ると書店は多めに注文するので、保留注文が膨らんでいる可能性があります。"
    - speaker: Publisher
      text_en: "What does the actual sell-through look like?"
      text_ja: "実際の消化率はどうですか。"
    - speaker: Sales Manager
      text_en: "Eighty percent of the first print run, mostly in big cities. I suggest four thousand."
      text_ja: "初版の8割で、大都市が中心です。4,000部を提案します。"
    - speaker: Publisher
      text_en: "The unit cost will be higher, though."
      text_ja: "ただ、1冊あたりの原価は上がりますね。"
    - speaker: Sales Manager
      text_en: "Yes, but that's better than a high return rate. Last year we had to pulp half of a big reprint."
      text_ja: "はい。でも返品率が上がるよりましです。昨年は大きな重版の半分を断裁しました。"
    - speaker: Publisher
      text_en: "I remember. Can we move quickly if it keeps selling?"
      text_ja: "覚えています。売れ続けたら、すぐ動けますか。"
    - speaker: Sales Manager
      text_en: "I've reserved the paper stock for another four thousand. We could restock in ten days."
      text_ja: "さらに4,000部分の用紙を確保してあります。10日で補充できます。"
    - speaker: Publisher
      text_en: "Then go ahead. And ask the reviewer if we can quote her on a new belly band."
      text_ja: "では進めてください。新しい帯に書評を引用してよいか、評者にも聞いておいて。"
