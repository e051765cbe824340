- slug: five-minutes-before-class
  title: 授業5分前の打ち合わせ
  scene: 職員室。短縮授業になったことを、英語科の教員がALTに急いで伝えます。
  lines:
    - speaker: Teacher
      text_en: "Emma, sorry, have you seen the new class schedule? Assembly ran long, so second period is only forty minutes."
      text_ja: "エマ先生、すみません、新しい時間割は見ましたか。全校集会が延びて、2時間目は40分しかないんです。"
    - speaker: Assistant
      text_en: "Oh, I hadn't heard. We'll run out of time, then. What should we cut from the lesson plan?"
      text_ja: "あ、聞いていませんでした。それだと時間が足りませんね。指導案のどこを削りましょうか。"
    - speaker: Teacher
      text_en: "Could we drop the warm-up? I really want to keep the pair work."
      text_ja: "導入の活動を省けますか。ペア活動はぜひ残したいんです。"
    - speaker: Assistant
      text_en: "How about combining them? We model the conversation first, and they guess where I went on Sunday."
      text_ja: "まとめてしまうのはどうですか。最初に私たちが会話の手本を見せて、私が日曜にどこへ行ったか当ててもらうんです。"
    - speaker: Teacher
      text_en: "Great. That way we can elicit the past tense from them, and I won't need to explain it again."
      text_ja: "いいですね。それなら過去形を生徒から引き出せるし、説明し直さずに済みます。"
    - speaker: Assistant
      text_en: "What about the writing on the back of the handout?"
      text_ja: "プリントの裏の作文はどうしますか。"
    - speaker: Teacher
      text_en: "They can turn in that part tomorrow. Also, there's a transfer student by the window. Please don't call on him just yet."
      text_ja: "そこは明日提出にしましょう。それと、窓際に転入生がいます。まだ指名はしないであげてください。"
    - speaker: Assistant
      text_en: "Got it. I'll check in with him while I circulate."
      text_ja: "わかりました。机間指導のときに声をかけてみます。"
    - speaker: Teacher
      text_en: "Thanks. I'll wave when it's time to wrap up. There's the bell. Let's go!"
      text_ja: "助かります。まとめの時間になったら手で合図しますね。チャイムだ。行きましょう。"
- slug: a-lower-grade-than-expected
  title: 評定への問い合わせ
  scene: 通知表を見た父親が、テストの点はよいのに評定が3だった理由を尋ねます。
  lines:
    - speaker: Father
      text_en: "Lucas got ninety on the final exam, but his report card says three. Is that a grading error?"
      text_ja: "ルーカスは期末考査で90点だったのに、通知表は3でした。採点ミスではありませんか。"
    - speaker: Teacher
      text_en: "I can see why you're surprised. He was well above the class average. May I show you his record?"
      text_ja: "驚かれるのももっともです。平均点を大きく上回っていましたから。記録をご覧いただけますか。"
    - speaker: Father
      text_en: "Please. I thought the exams decided everything."
      text_ja: "お願いします。試験ですべて決まると思っていました。"
    - speaker: Teacher
      text_en: "In science, lab reports and a performance task also count toward the grade. Two of his reports are overdue."
      text_ja: "理科では、実験レポートとパフォーマンス課題も成績に入ります。レポートが2本、期限を過ぎたままなんです。"
    - speaker: Father
      text_en: "He told me he couldn't write them in Japanese. I assumed you knew."
      text_ja: "日本語では書けないと言っていました。先生はご存じだと思っていたのですが。"
    - speaker: Teacher
      text_en: "I didn't, and I should have asked him sooner. I'm sorry. The rubric is about his reasoning, not perfect Japanese."
      text_ja: "存じませんでした。もっと早く本人に聞くべきでした。申し訳ありません。ルーブリックで見るのは考察で、日本語の正確さではないんです。"
    - speaker: Father
      text_en: "Is it too late to do anything?"
      text_ja: "もう手遅れでしょうか。"
    - speaker: Teacher
      text_en: "No. He can work on them in his pull-out class, using diagrams. If he can turn in both by September, I'll include them in his grade for the year."
      text_ja: "いいえ。取り出し授業で、図も使いながら取り組めます。9月までに2本とも提出できれば、学年の評定に反映します。"
    - speaker: Father
      text_en: "That's fair. I'll talk to him tonight."
      text_ja: "それなら納得です。今夜、本人と話します。"
- slug: left-out-of-the-group-chat
  title: 気になる生徒の報告
  scene: 放課後。生徒から打ち明け話をされたALTが、担任に相談します。
  lines:
    - speaker: Assistant
      text_en: "Do you have a minute, somewhere private? It's about Yui in your homeroom."
      text_ja: "人のいない所で少しよろしいですか。先生のクラスのゆいさんのことです。"
    - speaker: Teacher
      text_en: "Of course, in here. She's seemed withdrawn lately. Did she open up to you?"
      text_ja: "もちろん、こちらへ。最近ふさぎ込んでいるようでしたが、何か打ち明けてくれましたか。"
    - speaker: Assistant
      text_en: "A little. She's been left out of the class chat, and some girls are posting pictures to pick on her."
      text_ja: "少しだけ。クラスのチャットから外されて、何人かの女子がからかう画像を投稿しているそうです。"
    - speaker: Teacher
      text_en: "We need to treat that as cyberbullying. Where is she now?"
      text_ja: "ネットいじめとして対応する必要がありますね。本人は今どこですか。"
    - speaker: Assistant
      text_en: "With the nurse. She asked me to keep it confidential, but I said I had to tell you. I feel awful."
      text_ja: "保健室の先生と一緒です。秘密にしてと頼まれたのですが、先生には伝えなければと話しました。心苦しいです。"
    - speaker: Teacher
      text_en: "You did the right thing. Could you write down her exact words while you remember them?"
      text_ja: "正しい判断です。覚えているうちに、本人の言葉をそのまま書き留めてもらえますか。"
    - speaker: Assistant
      text_en: "Sure. She's scared you'll bring it up in front of everyone."
      text_ja: "はい。みんなの前で話題にされるのを怖がっています。"
    - speaker: Teacher
      text_en: "I won't. I'll listen to her first, then meet the vice principal and the school counselor. We'll reach out to her parents today."
      text_ja: "それはしません。まず本人の話を聞いて、教頭とスクールカウンセラーと協議します。保護者にも今日中に連絡します。"
    - speaker: Assistant
      text_en: "Thank you. I'll walk down with you, so she sees a familiar face."
      text_ja: "ありがとうございます。安心できるように、私も一緒に行きます。"
- slug: homesick-on-day-three
  title: ホームステイ3日目の電話
  scene: オーストラリア研修の引率中。姉妹校の担当者から連絡が入ります。
  lines:
    - speaker: Coordinator
      text_en: "Kenta's host family just called. He goes to his room right after dinner, and they're afraid he doesn't like them."
      text_ja: "健太さんの受け入れ家庭から電話がありました。夕食後すぐ部屋に戻るので、嫌われているのではと心配しています。"
    - speaker: Teacher
      text_en: "I spoke with him at lunch. He likes them very much, but he's homesick, and the language barrier is tiring him out."
      text_ja: "昼に本人と話しました。ご家族のことは大好きなのですが、家が恋しいのと、言葉の壁で疲れているようです。"
    - speaker: Coordinator
      text_en: "Poor kid. Should we look for a different homestay?"
      text_ja: "かわいそうに。別のホームステイ先を探しましょうか。"
    - speaker: Teacher
      text_en: "I don't think so. Could they slow down and rephrase things? Doing something together might be easier than chatting, too."
      text_ja: "その必要はないと思います。ゆっくり言い換えて話していただけますか。会話より、一緒に何かするほうが楽かもしれません。"
    - speaker: Coordinator
      text_en: "What does he enjoy?"
      text_ja: "何が好きなんですか。"
    - speaker: Teacher
      text_en: "He plays the trumpet in our concert band. He practices every day at home."
      text_ja: "吹奏楽部でトランペットを吹いています。日本では毎日練習しているんです。"
    - speaker: Coordinator
      text_en: "His buddy is in our jazz group! They rehearse tonight, and he'd be back well before curfew."
      text_ja: "世話役の生徒がうちのジャズバンドにいますよ。今夜練習がありますし、門限には余裕で間に合います。"
    - speaker: Teacher
      text_en: "Wonderful. We already have parental consent for evening activities, and I can chaperone."
      text_ja: "それはいいですね。夜の活動は保護者の同意をいただいていますし、私が引率できます。"
    - speaker: Coordinator
      text_en: "I'll find him a trumpet. Maybe he'll play for us at the farewell party."
      text_ja: "トランペットを用意しておきます。お別れ会で吹いてくれるかもしれませんね。"
- slug: science-or-humanities
  title: 文理選択の相談
  scene: 高校1年の秋。帰国生が、白紙の進路希望調査を持って担任を訪ねます。
  lines:
    - speaker: Student
      text_en: "I couldn't fill out the form. I'm still undecided, and everyone else seems so sure."
      text_ja: "調査票が書けませんでした。まだ決められなくて。みんなは迷っていないみたいなのに。"
    - speaker: Teacher
      text_en: "Fewer of them are sure than you think. What's making it hard?"
      text_ja: "迷っていない人は、思うほど多くないよ。何が引っかかっているの？"
    - speaker: Student
      text_en: "People say a returnee should take the humanities track, because English is easy for me."
      text_ja: "帰国生は英語が得意なんだから文系にすべきだって言われるんです。"
    - speaker: Teacher
      text_en: "That's what they think. What have you actually enjoyed this year?"
      text_ja: "それは周りの考えだね。自分では今年、何が楽しかった？"
    - speaker: Student
      text_en: "The guest speaker who designs bridges. I'd love to pursue that, but my math midterm was terrible."
      text_ja: "橋を設計している外部講師の話です。ああいう道に進みたいけど、数学の中間考査がひどくて。"
    - speaker: Teacher
      text_en: "One test shouldn't decide it. If you want to go on to study engineering, you'll need the science track. And engineers use English, too."
      text_ja: "1回のテストで決めることはないよ。工学部に進学したいなら理系が必要だね。それに技術者も英語を使うよ。"
    - speaker: Student
      text_en: "What if I can't follow the lessons?"
      text_ja: "授業についていけなかったらどうしよう。"
    - speaker: Teacher
      text_en: "Why don't you sit in on a second-year physics class first? Then we can talk at the three-way conference."
      text_ja: "まず2年生の物理の授業を見学してみたら？　そのうえで三者面談で話そう。"
    - speaker: Student
      text_en: "I'd like that. I'll write science for now, in pencil."
      text_ja: "そうしたいです。とりあえず、鉛筆で理系って書いておきます。"
