- slug: first-visit-to-the-center
  title: はじめての入塾相談
  scene: 夕方の受付。中学2年生の息子の数学を心配する母親が訪ねてきます。
  lines:
    - speaker: Mother
      text_en: "Hello. My son has started to fall behind in math. We've never used a cram school, so I don't know where to begin."
      text_ja: "こんにちは。息子が数学で遅れ始めていて。塾は初めてなので、何から始めればいいかわからないんです。"
    - speaker: Director
      text_en: "Thank you for coming in. Do you know what he tends to struggle with?"
      text_ja: "ようこそお越しくださいました。どのあたりでつまずいているか、おわかりですか。"
    - speaker: Mother
      text_en: "He can calculate, but he gets stuck on long questions in Japanese. And the entrance exam is next year."
      text_ja: "計算はできるのですが、日本語の長い問題で手が止まるんです。来年は入試なのに。"
    - speaker: Director
      text_en: "Then group instruction may be too fast for now. I'd suggest one-on-one lessons, so we can break down each question together."
      text_ja: "でしたら、今は集団指導だと速すぎるかもしれません。問題を一緒に分けて考えられる、1対1の授業をおすすめします。"
    - speaker: Mother
      text_en: "Does he have to pass a test first? He's lost a lot of confidence."
      text_ja: "先にテストに受からないといけませんか。すっかり自信をなくしていて。"
    - speaker: Director
      text_en: "There's a short placement test, but nobody fails it. It just helps us tailor the lessons."
      text_ja: "簡単な入塾テストはございますが、不合格はありません。授業をご本人に合わせるためのものです。"
    - speaker: Mother
      text_en: "He has soccer until six thirty, though."
      text_ja: "ただ、6時半までサッカーがあるんです。"
    - speaker: Director
      text_en: "We have a time slot at seven thirty on Thursday, with a tutor who speaks English. Would he like a trial lesson?"
      text_ja: "木曜日の7時半のコマに、英語を話せる講師がおります。体験授業はいかがでしょうか。"
    - speaker: Mother
      text_en: "Yes, please. Do we have to enroll that day?"
      text_ja: "お願いします。その日に入塾しないといけませんか。"
    - speaker: Director
      text_en: "Not at all. There's no obligation. Talk it over at home and see if he feels it's a good fit."
      text_ja: "いえ、その必要はございません。ご本人が合うと感じるかどうか、ご家庭でご相談ください。"
- slug: the-same-mistake-again
  title: また同じところで間違えた
  scene: 個別指導のブース。確認テストの結果に、生徒がため息をついています。
  lines:
    - speaker: Student
      text_en: "Four out of ten on the review quiz. They were just careless mistakes, though."
      text_ja: "確認テスト、10問中4問か。でも、ただのうっかりミスですよ。"
    - speaker: Tutor
      text_en: "Maybe. Let's go over number three. Take me through it step by step."
      text_ja: "そうかもね。3番を見てみよう。順を追って説明してみて。"
    - speaker: Student
      text_en: "I wrote the equation, removed the parentheses, and got seven."
      text_ja: "方程式を立てて、かっこを外して、7になりました。"
    - speaker: Tutor
      text_en: "The first line is perfect. Now plug in seven. Do both sides match?"
      text_ja: "1行目は完璧。じゃあ7を代入してみて。両辺は同じになる？"
    - speaker: Student
      text_en: "No. Wait, there's a minus sign before the parentheses. Does that change the second number too?"
      text_ja: "ならない。あれ、かっこの前にマイナスがある。これって後ろの数も変わるんですか。"
    - speaker: Tutor
      text_en: "You're on the right track. Now look at the other five you missed."
      text_ja: "いいところに気づいたね。じゃあ、間違えたほかの5問も見てごらん。"
    - speaker: Student
      text_en: "They all have a minus there! So it's really one mistake, six times."
      text_ja: "全部そこにマイナスがある！　じゃあ、同じミスを6回しただけなんだ。"
    - speaker: Tutor
      text_en: "Exactly, and that's easy to fix. Put it in your error log, then try this similar problem."
      text_ja: "そのとおり。それなら直すのは簡単だよ。間違いノートに書いてから、この類題をやってみよう。"
    - speaker: Student
      text_en: "I get four. Hang on, let me double-check. Yes, it works!"
      text_ja: "4になりました。待って、検算します。うん、合ってる！"
    - speaker: Tutor
      text_en: "Well done. Redo all six on Saturday, so it has time to sink in."
      text_ja: "よくできました。定着するように、土曜日に6問とも解き直してね。"
- slug: a-surprising-august-bill
  title: 8月の請求額への問い合わせ
  scene: 引き落とし予定額を見て驚いた父親から、教室に電話がかかってきます。
  lines:
    - speaker: Father
      text_en: "I just saw next month's direct debit. It's three times the monthly fee. Is that a mistake?"
      text_ja: "来月の口座振替の額を見たのですが、月謝の3倍です。間違いではありませんか。"
    - speaker: Receptionist
      text_en: "I'm sorry for the shock. It includes the summer intensive, which is billed separately."
      text_ja: "驚かせてしまい申し訳ございません。別途ご請求となる夏期講習費が含まれております。"
    - speaker: Father
      text_en: "I signed a form, but I thought I was just choosing dates. It was all in Japanese."
      text_ja: "書類に署名はしましたが、日程を選ぶだけだと思っていました。全部日本語だったので。"
    - speaker: Receptionist
      text_en: "We should have explained it properly. You circled twenty lessons. How many would you actually like?"
      text_ja: "きちんとご説明すべきでした。20コマに丸が付いておりますが、実際のご希望は何コマでしょうか。"
    - speaker: Father
      text_en: "About half. Math is her only weak subject, and we're away for a week in August."
      text_ja: "半分くらいです。苦手科目は数学だけですし、8月は1週間留守にします。"
    - speaker: Receptionist
      text_en: "Then I'll change it to ten. We can also reschedule her regular class that week as a makeup lesson."
      text_ja: "では10コマに変更いたします。その週の通常授業も、振替授業として日時を変更できます。"
    - speaker: Father
      text_en: "Thank you. Will I have to pay the full amount and wait for you to refund it?"
      text_ja: "ありがとうございます。いったん全額払って、返金を待つことになりますか。"
    - speaker: Receptionist
      text_en: "No, there's still time to correct it. I'll email a cost breakdown in English today, with the sibling discount included."
      text_ja: "いいえ、まだ訂正が間に合います。きょうだい割引を反映した費用の内訳を、本日中に英語でお送りします。"
    - speaker: Father
      text_en: "That would help a lot. Could you add the winter costs too?"
      text_ja: "とても助かります。冬の費用も載せていただけますか。"
    - speaker: Receptionist
      text_en: "Certainly. I'll show everything through March."
      text_ja: "かしこまりました。3月分まですべて記載いたします。"
- slug: keeping-the-first-choice
  title: 志望校を下げるべきか
  scene: 11月の保護者面談。模試の判定が下がり、母親が志望校の変更を考えています。
  lines:
    - speaker: Mother
      text_en: "Her standard score dropped four points on this mock exam. Should we give up on her first-choice school?"
      text_ja: "今回の模試で偏差値が4下がりました。第一志望校はあきらめるべきでしょうか。"
    - speaker: Advisor
      text_en: "I wouldn't decide from one result. Scores fluctuate. Over the last four tests, she's borderline."
      text_ja: "1回の結果では決めないほうがよいと思います。成績は上下しますから。直近4回で見ると、合否すれすれの位置です。"
    - speaker: Mother
      text_en: "But it says her chance of admission is only forty percent."
      text_ja: "でも、合格可能性は40%しかないと書いてあります。"
    - speaker: Advisor
      text_en: "That's a real risk. On the other hand, she did the school's past exam under timed conditions and was only eight points below the cutoff score."
      text_ja: "確かにリスクはあります。一方で、時間を計って解いた過去問では、合格最低点まであと8点でした。"
    - speaker: Mother
      text_en: "Can she gain eight points by February?"
      text_ja: "2月までに8点伸ばせますか。"
    - speaker: Advisor
      text_en: "I can't promise, but it's within reach. She lost twelve on ratio questions alone. What does she want to do?"
      text_ja: "お約束はできませんが、十分狙えます。比の問題だけで12点落としていますので。ご本人はどうしたいと？"
    - speaker: Mother
      text_en: "She wants to try. I'm the one who wants to play it safe."
      text_ja: "挑戦したがっています。安全策をとりたいのは私のほうで。"
    - speaker: Advisor
      text_en: "You can do both. Keep it on the first morning, and apply to a safety school for that afternoon. They announce results the same night."
      text_ja: "両方できますよ。初日の午前は第一志望のままにして、午後は安全校に出願しましょう。その日の夜に結果が出ます。"
    - speaker: Mother
      text_en: "So she could have one offer before the second day. All right, we'll visit that school this weekend."
      text_ja: "2日目の前に合格を一つ持てるかもしれないんですね。わかりました、今週末に見学してきます。"
- slug: the-night-before-the-test
  title: 共通テスト前夜
  scene: 予備校の自習室。閉館時刻になっても、浪人生が一人残っています。
  lines:
    - speaker: Instructor
      text_en: "Still here? The study room closes in five minutes, and the Common Test is tomorrow."
      text_ja: "まだいたの？　自習室はあと5分で閉まるよ。明日は共通テストでしょう。"
    - speaker: Student
      text_en: "Just one more past exam. I keep thinking I'll go blank, like last year."
      text_ja: "過去問をあと1年分だけ。去年みたいに頭が真っ白になる気がして。"
    - speaker: Instructor
      text_en: "What happened last year, exactly?"
      text_ja: "去年は、具体的に何があったの？"
    - speaker: Student
      text_en: "I spent fifteen minutes on one passage. Then I panicked and skipped a row on the bubble sheet."
      text_ja: "一つの長文に15分かけてしまって。それで焦って、マークシートを1行ずらしました。"
    - speaker: Instructor
      text_en: "And what do you do now when you get stuck?"
      text_ja: "じゃあ、今は手が止まったらどうしてる？"
    - speaker: Student
      text_en: "Rule out what I can, mark my best guess, and move on. And I check the numbers after each section."
      text_ja: "消せる選択肢を消して、いちばんありそうなものをマークして次へ。大問ごとに番号も確認します。"
    - speaker: Instructor
      text_en: "You've done that in every mock exam since June. You know how to pace yourself. Is your admission ticket in your bag?"
      text_ja: "6月から、どの模試でもそれができていたよ。時間配分はもう身についてる。受験票はかばんに入れた？"
    - speaker: Student
      text_en: "Yes, and two watches. Should I self-score tomorrow night?"
      text_ja: "はい、時計も二つ。明日の夜、自己採点したほうがいいですか。"
    - speaker: Instructor
      text_en: "No, wait until both days are over. Tonight's homework is dinner, a bath, and bed."
      text_ja: "いや、2日目が終わるまで待とう。今夜の宿題は、ごはんとお風呂と睡眠。"
    - speaker: Student
      text_en: "I think I can manage that one. Thanks for the pep talk. See you on Monday."
      text_ja: "それならできそうです。励ましてくれてありがとうございます。また月曜日に。"
