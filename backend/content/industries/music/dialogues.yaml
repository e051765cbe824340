- slug: late-for-sound-check
  title: 到着が遅れたバンド
  scene: ライブハウスの搬入口。来日バンドが渋滞で1時間遅れて到着しました。
  lines:
    - speaker: Tour Manager
      text_en: "Sorry we're late. The highway was a nightmare. Can we still load in?"
      text_ja: "遅れてすみません。高速がひどい渋滞で。まだ搬入できますか。"
    - speaker: Stage Manager
      text_en: "Yes, our crew is ready. But doors open at six, so your sound check will be only twenty minutes."
      text_ja: "はい、スタッフは待機しています。ただ6時開場なので、サウンドチェックは20分しか取れません。"
    - speaker: Tour Manager
      text_en: "That's not much. Could we go on at eight instead of seven-thirty?"
      text_ja: "短いですね。出番を7時半から8時にずらせませんか。"
    - speaker: Stage Manager
      text_en: "I'm afraid the venue has a nine-thirty curfew. We can't run over, even by a minute."
      text_ja: "あいにく、この会場は9時半が音止めです。1分でも押せません。"
    - speaker: Tour Manager
      text_en: "Our set list is a hundred minutes with the encore. We really need time to check the new keyboard."
      text_ja: "セットリストはアンコール込みで100分です。新しいキーボードを確認する時間がどうしても必要で。"
    - speaker: Stage Manager
      text_en: "What if the opening act uses your drum kit? Then the changeover is shorter, and you can check the keyboard on headphones."
      text_ja: "前座がそちらのドラムセットを使うのはどうでしょう。転換作業が減るので、その間にヘッドホンでキーボードを確認できます。"
    - speaker: Tour Manager
      text_en: "That works, as long as they bring their own snare. Could we start at seven forty-five?"
      text_ja: "スネアを持参してくれるなら大丈夫です。7時45分スタートにできますか。"
    - speaker: Stage Manager
      text_en: "Yes, if you keep the talking short. That leaves five minutes to spare."
      text_ja: "MCを短めにしていただければ。それで5分の余裕が残ります。"
    - speaker: Tour Manager
      text_en: "Deal. I'll tell the singer. Where's the dressing room?"
      text_ja: "決まりですね。ボーカルに伝えます。楽屋はどこですか。"
    - speaker: Stage Manager
      text_en: "Upstairs on the left. And good news: tonight is sold out."
      text_ja: "2階の左手です。それと朗報です。今夜は完売ですよ。"
- slug: one-more-take
  title: もう1テイクだけ
  scene: 歌録りの終盤。ボーカリストがサビの高音に苦戦しています。
  lines:
    - speaker: Singer
      text_en: "I was flat again in the chorus, wasn't I?"
      text_ja: "サビでまた音程が下がってましたよね。"
    - speaker: Engineer
      text_en: "Just on the last note. The verse was lovely. How's the sound in the vocal booth?"
      text_ja: "最後の音だけです。Aメロはとてもよかったですよ。ブースの聞こえ方はどうですか。"
    - speaker: Singer
      text_en: "Honestly, I can barely hear myself. My voice is buried under the guitars."
      text_ja: "正直、自分の声がほとんど聞こえません。ギターに埋もれてしまって。"
    - speaker: Engineer
      text_en: "That would explain it. I'll turn down the guitars and take off some reverb. Try a line."
      text_ja: "それが原因ですね。ギターを下げて、リバーブも少し減らします。一節歌ってみてください。"
    - speaker: Singer
      text_en: "Oh, much better. Do we have to go from the top?"
      text_ja: "あ、ずっといいです。頭からやり直しですか。"
    - speaker: Engineer
      text_en: "No, I'll punch in. You'll get four bars first, so sing along to keep the same feeling."
      text_ja: "いえ、部分的に録り直します。4小節前から出すので、同じ気持ちのまま一緒に歌ってください。"
    - speaker: Singer
      text_en: "Okay, ready. Here goes. How was that one?"
      text_ja: "はい、いきます。……今のはどうでした？"
    - speaker: Engineer
      text_en: "That's a keeper. It won't even need pitch correction."
      text_ja: "OKテイクです。音程補正も要りませんよ。"
    - speaker: Singer
      text_en: "What a relief! Can you play back the whole thing before we start the backing vocals?"
      text_ja: "よかった！コーラス録りの前に、通して聴かせてもらえますか。"
    - speaker: Engineer
      text_en: "Sure. Come into the control room and hear it on the big speakers."
      text_ja: "もちろん。調整室に来て、大きいスピーカーで聴いてください。"
- slug: a-song-for-a-commercial
  title: 海外CMへの楽曲使用
  scene: 海外の広告会社から、80年代の楽曲を使いたいと連絡がありました。
  lines:
    - speaker: Music Supervisor
      text_en: "We'd love to use that track from your back catalog in a car commercial. Can you clear it by Friday?"
      text_ja: "御社の旧譜のあの曲を、車のCMに使いたいのです。金曜までに権利処理できますか。"
    - speaker: Licensing Manager
      text_en: "We control the master rights, but you'll also need a sync license from the music publisher."
      text_ja: "原盤権は弊社にありますが、音楽出版社からも映像への使用許諾を得ていただく必要があります。"
    - speaker: Music Supervisor
      text_en: "Understood. The client is asking for worldwide use, in perpetuity."
      text_ja: "分かりました。クライアントの希望は、全世界で無期限の使用です。"
    - speaker: Licensing Manager
      text_en: "That would be difficult. Where will the campaign actually run, and for how long?"
      text_ja: "それは難しいですね。実際の展開地域と期間を教えていただけますか。"
    - speaker: Music Supervisor
      text_en: "North America, for six months. They just don't want to take down the video afterward."
      text_ja: "北米で6か月です。終了後に動画を削除したくないだけなんです。"
    - speaker: Licensing Manager
      text_en: "Then how about one year of paid media, plus three years in their online archive?"
      text_ja: "では、広告出稿は1年間、加えて自社サイトでのアーカイブ掲載を3年間でいかがでしょう。"
    - speaker: Music Supervisor
      text_en: "I can sell that. Could it be exclusive for cars? And we'd like the stems for editing."
      text_ja: "それなら説得できます。自動車分野で独占にできますか。編集用にステムも頂きたいです。"
    - speaker: Licensing Manager
      text_en: "Both are possible for an additional fee. The artist must approve the edit, and the lyrics can't be changed."
      text_ja: "どちらも追加料金で対応できます。編集はアーティストの承認が必要で、歌詞の変更はできません。"
    - speaker: Music Supervisor
      text_en: "Fair enough. I'll send the storyboard today."
      text_ja: "もっともです。今日、絵コンテを送ります。"
    - speaker: Licensing Manager
      text_en: "Thank you. I'll reply with a quote and introduce you to the subpublisher in Los Angeles."
      text_ja: "ありがとうございます。お見積もりをお送りし、ロサンゼルスのサブパブリッシャーもご紹介します。"
- slug: negotiating-a-japan-tour
  title: 来日公演の条件交渉
  scene: 招聘元の担当者が、海外エージェントと会場の規模を話し合います。
  lines:
    - speaker: Agent
      text_en: "The band has eighty thousand monthly listeners in Japan. We think they're ready for a bigger venue."
      text_ja: "このバンドは日本で月間リスナーが8万人います。もっと大きな会場でいけると思います。"
    - speaker: Promoter
      text_en: "It's encouraging, but they drew six hundred last time. The hall you want has a capacity of two thousand."
      text_ja: "心強い数字ですが、前回の動員は600人でした。ご希望のホールはキャパ2,000人です。"
    - speaker: Agent
      text_en: "How many tickets would you need to break even there?"
      text_ja: "そこだと、何枚売れれば収支が合いますか。"
    - speaker: Promoter
      text_en: "About sixteen hundred, with the guarantee you're asking for. That's too much risk on a Tuesday."
      text_ja: "ご希望の保証額ですと約1,600枚です。火曜日ではリスクが大きすぎます。"
    - speaker: Agent
      text_en: "So what do you suggest?"
      text_ja: "では、どんな案がありますか。"
    - speaker: Promoter
      text_en: "A club that holds nine hundred, with the next night on hold. If the presale is strong, we add a second show."
      text_ja: "900人のライブハウスにして、翌日も仮押さえします。先行販売が好調なら、追加公演を出します。"
    - speaker: Agent
      text_en: "They'd like a sold-out room. Would you cover the backline and hotels?"
      text_ja: "満員の会場ならメンバーも喜びます。楽器・アンプ類とホテルは負担してもらえますか。"
    - speaker: Promoter
      text_en: "Yes, for six people. Please note that our offer is before withholding tax."
      text_ja: "はい、6名分を負担します。なお、提示額は源泉徴収前の金額です。"
    - speaker: Agent
      text_en: "Put that in writing, and I'll recommend it to management tonight."
      text_ja: "書面にしてください。今夜、マネジメントに勧めておきます。"
    - speaker: Promoter
      text_en: "I will. Once they agree, send the rider and passport copies so we can start on the entertainer visas."
      text_ja: "承知しました。合意が取れ次第、興行ビザの手続きに入りますので、ライダーとパスポートの写しをお送りください。"
- slug: the-soloist-is-ill
  title: ソリストの急な降板
  scene: 定期演奏会の2日前。事務局が客演指揮者に悪い知らせを伝えます。
  lines:
    - speaker: Orchestra Manager
      text_en: "Maestro, I'm sorry to interrupt. Our soloist has the flu and can't play in Saturday's subscription concert."
      text_ja: "マエストロ、お邪魔して申し訳ありません。ソリストがインフルエンザで、土曜の定期演奏会に出演できなくなりました。"
    - speaker: Conductor
      text_en: "Oh, the poor man. Is there anyone who can step in?"
      text_ja: "それは気の毒に。代役を務められる人はいますか。"
    - speaker: Orchestra Manager
      text_en: "Our concertmaster recommends a young pianist in Kyoto. She's free, but the Schumann isn't in her repertoire."
      text_ja: "コンサートマスターが京都の若手ピアニストを推薦しています。予定は空いていますが、シューマンはレパートリーにないそうです。"
    - speaker: Conductor
      text_en: "We can't ask her to sight-read a concerto. What has she played recently?"
      text_ja: "協奏曲を初見で弾かせるわけにはいきません。最近は何を弾いていますか。"
    - speaker: Orchestra Manager
      text_en: "The Grieg, last month, from memory. We have the parts in our library."
      text_ja: "先月、グリーグを暗譜で弾いています。パート譜は当団のライブラリーにあります。"
    - speaker: Conductor
      text_en: "Good. It's about the same length, so the intermission stays where it is. When can she get here?"
      text_ja: "いいですね。長さもほぼ同じなので、休憩の位置も変えずに済みます。いつ来られますか。"
    - speaker: Orchestra Manager
      text_en: "Tomorrow by one. That gives you one afternoon and the dress rehearsal."
      text_ja: "明日の1時までには。午後の練習1回とゲネプロで合わせていただくことになります。"
    - speaker: Conductor
      text_en: "That's enough. Let me meet her alone first to discuss the tempo of the last movement."
      text_ja: "十分です。終楽章のテンポを相談したいので、先に二人で会わせてください。"
    - speaker: Orchestra Manager
      text_en: "Certainly. I'll bring you the full score and announce the change this evening."
      text_ja: "かしこまりました。総譜をお持ちし、今夜、変更を告知いたします。"
