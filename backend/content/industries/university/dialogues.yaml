- slug: two-credits-short
  title: 卒業に2単位足りない
  scene: 履修登録の最終日。4年生の留学生が教務課の窓口に駆け込んできます。
  lines:
    - speaker: Student
      text_en: "Sorry to bother you, but the website says I'm not on track to graduate. That can't be right, can it?"
      text_ja: "すみません、サイトに卒業の見込みが立たないと出るんです。何かの間違いですよね。"
    - speaker: Staff
      text_en: "Let's have a look. May I see your student ID? Ah, you're two credits short in your major."
      text_ja: "確認しましょう。学生証を見せていただけますか。ああ、専門科目が2単位足りませんね。"
      tts_text: "Let's have a look. May I see your student I D? Ah, you're two credits short in your major."
    - speaker: Student
      text_en: "But I took Japanese Film last semester."
      text_ja: "でも、前の学期に日本映画論を取りました。"
    - speaker: Staff
      text_en: "That was a general elective, I'm afraid. You need one more economics course. How about Public Finance on Tuesdays?"
      text_ja: "残念ながら、それは教養の選択科目なんです。経済学の科目がもう一つ必要です。火曜日の財政学はいかがですか。"
    - speaker: Student
      text_en: "I have a required course then. Is there anything else?"
      text_ja: "その時間は必修科目があります。ほかにありませんか。"
    - speaker: Staff
      text_en: "Labor Economics is on Thursdays, so there's no schedule conflict. The syllabus lists statistics as a prerequisite."
      text_ja: "労働経済学なら木曜日なので、時間割は重複しません。シラバスでは統計学が先修科目になっています。"
    - speaker: Student
      text_en: "I passed that in my second year."
      text_ja: "それは2年生のときに取りました。"
    - speaker: Staff
      text_en: "Yes, it's on your transcript. Fill out this form and ask your academic advisor to sign it. Course registration closes at five."
      text_ja: "はい、成績証明書にも載っていますね。この用紙に記入して、担当教員の署名をもらってください。履修登録は5時締切です。"
    - speaker: Student
      text_en: "She's in her office now. Can I email it to you?"
      text_ja: "先生は今、研究室にいらっしゃいます。メールで送ってもいいですか。"
    - speaker: Staff
      text_en: "Please bring it back in person, and we'll check the total together before you leave."
      text_ja: "窓口まで直接お持ちください。その場で合計単位を一緒に確認しましょう。"
- slug: a-paragraph-without-a-source
  title: 出典のないレポート
  scene: 研究室。教授が、期末レポートの下書きについて学生に確認します。
  lines:
    - speaker: Professor
      text_en: "Thanks for coming to my office hours. Could you tell me how you wrote this part of your draft?"
      text_ja: "オフィスアワーに来てくれてありがとう。下書きのこの部分をどう書いたか、教えてもらえますか。"
    - speaker: Student
      text_en: "I used the assigned reading from week six. Is something wrong?"
      text_ja: "第6週の課題文献を使いました。何か問題がありますか。"
    - speaker: Professor
      text_en: "It's almost word for word, and you don't cite the author. In the final term paper, that would be plagiarism."
      text_ja: "ほぼそのままの文章で、出典も示されていません。提出版の期末レポートなら剽窃になります。"
    - speaker: Student
      text_en: "Oh. I changed a few words, and the book is in my list at the end. I thought that was enough."
      text_ja: "えっ。単語をいくつか変えましたし、最後の文献一覧にも載せたので、十分だと思っていました。"
    - speaker: Professor
      text_en: "The reader has to see which ideas are yours. Either quote it or paraphrase it properly, and give the source either way."
      text_ja: "どれがあなたの考えか、読み手にわかる必要があります。引用するか、きちんと言い換えるか。どちらの場合も出典を示します。"
    - speaker: Student
      text_en: "Actually, I don't completely agree with her. I just couldn't say it as well."
      text_ja: "実は、著者に全面的に賛成ではないんです。ただ、あれほどうまく書けなくて。"
    - speaker: Professor
      text_en: "Then elaborate on that. It's the part I want to read. The teaching assistant can help with the format."
      text_ja: "では、そこを詳しく書いてください。私が読みたいのはそこです。書式はTAが見てくれます。"
    - speaker: Student
      text_en: "I should check every page, then. I don't think I can finish by Friday."
      text_ja: "では全ページ見直さないと。金曜日には間に合いそうにありません。"
    - speaker: Professor
      text_en: "I'll grant an extension until Monday. Go through the academic integrity guide first, and bring me any questions."
      text_ja: "月曜日まで延長を認めます。まず学問上の誠実さについての手引きを読んで、疑問があれば聞きに来てください。"
- slug: answering-reviewer-two
  title: 査読コメントへの対応
  scene: 投稿論文の査読結果が届きました。落ち込む博士課程の学生と指導教員が話します。
  lines:
    - speaker: Student
      text_en: "The decision came last night. Six pages of criticism. I think they hated the manuscript."
      text_ja: "昨夜、判定が届きました。批判が6ページも。原稿が気に入らなかったんだと思います。"
    - speaker: Supervisor
      text_en: "I see it differently. They've asked us to revise and resubmit. That's much better than a desk rejection."
      text_ja: "私の読み方は違います。修正して再投稿を、と言われたんです。査読前の不採択よりずっといいですよ。"
    - speaker: Student
      text_en: "But the second reviewer wants us to replicate everything at three more temperatures."
      text_ja: "でも2人目の査読者は、さらに三つの温度条件ですべて追試するよう求めています。"
    - speaker: Supervisor
      text_en: "Which of those would really test our hypothesis?"
      text_ja: "そのうち、仮説の検証に本当に必要なのはどれですか。"
    - speaker: Student
      text_en: "Only the lowest one. I have some preliminary data for it, so maybe three weeks of work."
      text_ja: "いちばん低い温度だけです。予備的なデータがあるので、3週間ほどでできると思います。"
    - speaker: Supervisor
      text_en: "Then we'll do that one, and explain politely why the others are beyond the scope of this paper."
      text_ja: "ではそれを行って、残りは本論文の範囲外である理由を丁寧に説明しましょう。"
    - speaker: Student
      text_en: "We're allowed to disagree? I need this accepted before I defend my dissertation."
      text_ja: "反論してもいいんですか。博士論文の口頭試問までに採択されないと困るんです。"
    - speaker: Supervisor
      text_en: "Yes, with evidence. We should also soften the claim in the abstract. They're right about that."
      text_ja: "根拠があれば大丈夫です。要旨の主張も少し弱めましょう。そこは指摘のとおりですから。"
    - speaker: Student
      text_en: "All right. I'll list every comment and bring draft answers to the lab meeting."
      text_ja: "わかりました。指摘をすべて一覧にして、回答案を研究室の定例会に持っていきます。"
- slug: receipts-before-march
  title: 年度末の研究費精算
  scene: 2月の研究支援課。着任1年目の外国人教員が、領収書の束を持ってきます。
  lines:
    - speaker: Researcher
      text_en: "I paid for all of this myself. Can you reimburse me from my Grant-in-Aid?"
      text_ja: "全部自分で立て替えました。科研費から精算していただけますか。"
    - speaker: Administrator
      text_en: "Let me see. The conference fee is fine, but this dinner with wine isn't an allowable expense."
      text_ja: "拝見します。学会参加費は問題ありませんが、このワイン付きの夕食代は支出できません。"
    - speaker: Researcher
      text_en: "Even though we talked about research all evening?"
      text_ja: "一晩中、研究の話をしていたのにですか。"
    - speaker: Administrator
      text_en: "I'm afraid so. You will get a per diem for the trip, though. Has this camera been through delivery inspection?"
      text_ja: "申し訳ありません。ただ、出張の日当は支給されます。このカメラは納品検収を受けられましたか。"
    - speaker: Researcher
      text_en: "No, it came to my home. Nobody told me about that."
      text_ja: "いいえ、自宅に届いたので。そんな手続きは聞いていませんでした。"
    - speaker: Administrator
      text_en: "Please bring it in tomorrow with the delivery slip. Next time, we can order it for you."
      text_ja: "明日、納品書と一緒にお持ちください。次回からはこちらで発注いたします。"
    - speaker: Researcher
      text_en: "Thanks. One more thing: my fieldwork was delayed because ethics approval took so long. Do I have to spend the rest by March?"
      text_ja: "助かります。もう一点、倫理審査の承認に時間がかかって現地調査が遅れました。残額は3月までに使い切らないといけませんか。"
    - speaker: Administrator
      text_en: "No, please don't buy things you don't need. With your type of grant, you can carry over the balance."
      text_ja: "いいえ、不要な物は購入なさらないでください。先生の種目でしたら、残額は翌年度に繰り越せます。"
    - speaker: Researcher
      text_en: "What a relief. Do I need to write to the funding agency?"
      text_ja: "ほっとしました。配分機関に連絡する必要はありますか。"
    - speaker: Administrator
      text_en: "As principal investigator, you just explain the reason in your annual report. I'll send you an English example."
      text_ja: "研究代表者として、年度の報告書に理由を書いていただくだけです。英語の記入例をお送りします。"
- slug: an-unbalanced-exchange
  title: 交換留学の人数が合わない
  scene: 協定の更新を前に、国際課の職員がカナダの協定校の担当者とオンラインで協議します。
  lines:
    - speaker: Partner
      text_en: "Our exchange agreement is up for renewal, and I have to be honest. We've sent you nine students, and you've sent us two."
      text_ja: "学生交流協定が更新の時期ですが、率直に申し上げます。本学からは9名派遣し、貴学からは2名です。"
    - speaker: Coordinator
      text_en: "Yes, we're concerned about our outbound numbers too. Your academic calendar overlaps with job hunting here."
      text_ja: "はい、派遣数の少なさは私どもも懸念しております。貴学の学年暦が、こちらの就職活動と重なるのです。"
    - speaker: Partner
      text_en: "I see. But my dean won't sign unless it's reciprocal."
      text_ja: "なるほど。ただ、相互の交流でなければ学部長は署名しないでしょう。"
    - speaker: Coordinator
      text_en: "Could you host our students in your August program instead? We have a waiting list for short stays."
      text_ja: "代わりに、8月のプログラムで受け入れていただけないでしょうか。短期なら順番待ちが出るほどです。"
    - speaker: Partner
      text_en: "Possibly. We could count four summer students as one exchange slot. Would credit transfer be possible?"
      text_ja: "可能かもしれません。夏期の学生4名を1枠と数える形なら。単位認定はされますか。"
    - speaker: Coordinator
      text_en: "I believe the program is equivalent to two credits here, but I'll need to confirm that at the faculty meeting."
      text_ja: "本学の2単位に相当すると思いますが、教授会で確認する必要がございます。"
    - speaker: Partner
      text_en: "When will you know?"
      text_ja: "いつごろわかりますか。"
    - speaker: Coordinator
      text_en: "By the twentieth. If it's approved, I'll send a revised draft the same day."
      text_ja: "20日までには。承認されましたら、その日のうちに修正案をお送りします。"
    - speaker: Partner
      text_en: "Good. Then we'll sign in February, you can countersign, and it will take effect in April."
      text_ja: "わかりました。では2月に本学が署名し、貴学に連署いただいて、4月に発効としましょう。"
