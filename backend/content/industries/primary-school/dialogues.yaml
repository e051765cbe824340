- slug: tears-at-drop-off
  title: 朝、泣いて離れられないとき
  scene: 入園3日目の朝。ミアちゃんがお父さんの足にしがみついて泣いています。
  lines:
    - speaker: Father
      text_en: "I'm sorry. She's so clingy today. Maybe I should just take her home."
      text_ja: "すみません。今日は全然離れてくれなくて。連れて帰ったほうがいいでしょうか。"
    - speaker: Teacher
      text_en: "Please don't worry. Lots of children cry at drop-off while they settle in."
      text_ja: "ご心配なく。慣れるまでは、登園のときに泣くお子さんがたくさんいますよ。"
    - speaker: Father
      text_en: "Did she cry all morning yesterday?"
      text_ja: "昨日は午前中ずっと泣いていましたか。"
    - speaker: Teacher
      text_en: "Only for five minutes. She calmed down on my lap, and by circle time she was singing."
      text_ja: "5分だけです。私のひざの上で落ち着いて、朝の集まりのころには歌っていましたよ。"
    - speaker: Father
      text_en: "Really? Then should I slip out while she isn't looking?"
      text_ja: "本当ですか。では、見ていないすきにそっと出たほうがいいですか。"
    - speaker: Teacher
      text_en: "It's better to say goodbye. Help her put her indoor shoes on, give her one big hug, and tell her when you'll be back."
      text_ja: "きちんとお別れをしたほうが安心できます。上履きを履くのを手伝って、ぎゅっと抱きしめて、いつ戻るか伝えてあげてください。"
    - speaker: Father
      text_en: "All right. Pickup is at two, isn't it? Mia, I'll be back after lunch and stories."
      text_ja: "わかりました。お迎えは2時ですよね。ミア、お昼ごはんとお話が終わったら来るからね。"
    - speaker: Teacher
      text_en: "Mia, shall we put your bag in your cubby and feed the goldfish?"
      text_ja: "ミアちゃん、かばんをロッカーに入れて、金魚さんにごはんをあげようか。"
    - speaker: Father
      text_en: "Oh, she let go! Will you tell me how the day goes?"
      text_ja: "あ、手を離しました。今日の様子を教えていただけますか。"
    - speaker: Teacher
      text_en: "Of course. I'll write it all in the communication notebook. Have a good day!"
      text_ja: "もちろんです。連絡帳に詳しく書いておきますね。いってらっしゃい。"
- slug: egg-allergy-meeting
  title: 卵アレルギーの相談
  scene: 転入前の面談。卵アレルギーのある1年生の母親が、給食を心配しています。
  lines:
    - speaker: Teacher
      text_en: "I see on the form that Arjun has a food allergy. Could you tell me more?"
      text_ja: "書類によると、アルジュンさんには食物アレルギーがあるそうですね。詳しく伺えますか。"
    - speaker: Mother
      text_en: "It's eggs. His mouth gets itchy, and then he gets a rash. I'm nervous about school lunch."
      text_ja: "卵です。口がかゆくなって、それから発疹が出ます。給食が心配で。"
    - speaker: Teacher
      text_en: "I understand. Our kitchen can make an egg-free meal once his doctor fills out this form."
      text_ja: "ご心配ですよね。主治医の先生にこの書類を記入していただければ、卵除去食をご用意できます。"
    - speaker: Mother
      text_en: "But I heard the children dish out the food themselves. What if they mix up the spoons?"
      text_ja: "でも、子どもたちが自分で配膳すると聞きました。スプーンを取り違えたりしませんか。"
    - speaker: Teacher
      text_en: "His tray comes covered, straight from the kitchen, to prevent cross-contact. I check the name and hand it to him myself."
      text_ja: "混入を防ぐため、お子さんの分はふたをして給食室から直接届きます。私が名前を確認して手渡します。"
    - speaker: Mother
      text_en: "That's good. He always asks for more, though."
      text_ja: "それなら安心です。ただ、いつもおかわりを欲しがるんです。"
    - speaker: Teacher
      text_en: "He can't have a second helping from the class pot, so I'll ask for a bigger portion."
      text_ja: "クラスの食缶からのおかわりはできませんので、量を多めにしてもらいますね。"
    - speaker: Mother
      text_en: "Thank you. We can't see the doctor until Friday. What should we do until then?"
      text_ja: "ありがとうございます。受診できるのが金曜日なのですが、それまではどうすればいいですか。"
    - speaker: Teacher
      text_en: "Please send a packed lunch for now. Next Monday, we'll make a plan with the dietitian and the school nurse."
      text_ja: "当面はお弁当を持たせてください。来週の月曜日に、栄養士と養護教諭も交えて対応を決めましょう。"
- slug: playground-fall-call
  title: けがを電話で伝える
  scene: 休み時間に2年生がうんていから落ちました。担任が保護者に電話をかけます。
  lines:
    - speaker: Teacher
      text_en: "Hello, this is Ms. Ono, Noah's teacher. He's awake and talking, but he fell at recess."
      tts_text: "Hello, this is Miz Ono, Noah's teacher. He's awake and talking, but he fell at recess."
      text_ja: "もしもし、ノアさんの担任の小野です。意識ははっきりしていてお話もできますが、休み時間にけがをされまして。"
    - speaker: Father
      text_en: "Oh no. What happened?"
      text_ja: "えっ、何があったんですか。"
    - speaker: Teacher
      text_en: "He slipped off the monkey bars at ten thirty. He scraped his elbow, and he has a bump on his forehead. I'm very sorry."
      text_ja: "10時半にうんていから落ちて、ひじをすりむき、おでこにたんこぶができています。誠に申し訳ありません。"
    - speaker: Father
      text_en: "Did anyone see it?"
      text_ja: "誰か見ていた方はいますか。"
    - speaker: Teacher
      text_en: "Yes, the teacher supervising the playground did. The school nurse is with him now, and he's holding an ice pack."
      text_ja: "はい、校庭を見守っていた教員が見ておりました。今は養護教諭が付き添い、保冷剤で冷やしています。"
    - speaker: Father
      text_en: "Does he feel sick? Did he throw up?"
      text_ja: "気分は悪そうですか。吐いたりしていませんか。"
    - speaker: Teacher
      text_en: "No. But because he hit his head, we'd like a doctor to see him right away."
      text_ja: "いいえ。ただ、頭を打っていますので、すぐに受診していただきたいと考えています。"
    - speaker: Father
      text_en: "I'm an hour away. My wife is closer. She's the other emergency contact."
      text_ja: "私は1時間かかります。妻のほうが近いです。もう一人の緊急連絡先になっています。"
    - speaker: Teacher
      text_en: "Then the nurse will take him to the clinic, and I'll ask your wife to meet them there."
      text_ja: "では、養護教諭が病院へお連れし、奥さまには現地に来ていただくようご連絡します。"
    - speaker: Father
      text_en: "Thank you for calling so quickly. I'll leave work now."
      text_ja: "すぐに知らせてくださってありがとうございます。私も今から職場を出ます。"
- slug: sports-day-forecast
  title: 運動会の日が雨予報
  scene: 運動会の3日前。初めて参加する保護者が、下校時に担任に声をかけます。
  lines:
    - speaker: Mother
      text_en: "The forecast for Saturday looks terrible. Is sports day held rain or shine?"
      text_ja: "土曜日の予報がひどいですね。運動会は雨天決行ですか。"
    - speaker: Teacher
      text_en: "No, the ground gets too muddy. We'll send a message by six that morning. The rain date is Sunday."
      text_ja: "いいえ、校庭がぬかるんでしまいますので。当日の朝6時までにご連絡します。予備日は日曜日です。"
    - speaker: Mother
      text_en: "Sunday? I have to work from eleven. Sofia will be heartbroken if I miss her dance."
      text_ja: "日曜ですか。11時から仕事なんです。ダンスを見てあげられなかったら、ソフィアががっかりします。"
    - speaker: Teacher
      text_en: "Let me check the class newsletter. Her dance is at nine twenty, and the tug-of-war is at eleven thirty."
      text_ja: "学級だよりを確認しますね。ダンスは9時20分、綱引きは11時半です。"
    - speaker: Mother
      text_en: "So I can see the dance, at least. Where should I stand?"
      text_ja: "それならダンスは見られますね。どこで見るのがいいでしょう。"
    - speaker: Teacher
      text_en: "Near the sandbox. We rehearsed today, and she's in the front row on that side."
      text_ja: "砂場の近くがおすすめです。今日予行練習をしたのですが、そちら側の最前列ですよ。"
    - speaker: Mother
      text_en: "Perfect. Can her grandfather stay and take her home?"
      text_ja: "よかった。祖父が残って、連れて帰ってもいいですか。"
    - speaker: Teacher
      text_en: "Certainly. Write his name in the communication notebook, and we'll have a visitor badge ready."
      text_ja: "もちろんです。連絡帳にお名前を書いていただければ、来校者証をご用意しておきます。"
    - speaker: Mother
      text_en: "I will. He'll cheer on the whole team, very loudly."
      text_ja: "そうします。きっと大声でチーム全員を応援しますよ。"
- slug: trouble-with-transitions
  title: 切り替えが苦手な子の支援
  scene: 午睡の時間。主任と外国人の保育者が、4歳児への関わり方を相談しています。
  lines:
    - speaker: Assistant
      text_en: "Haru had another tantrum this morning. That's the third one this week."
      tts_text: "Hah roo had another tantrum this morning. That's the third one this week."
      text_ja: "はるくん、今朝もかんしゃくを起こしました。今週3回目です。"
    - speaker: Head Teacher
      text_en: "What was happening just before it started?"
      text_ja: "始まる直前は、どんな状況でしたか。"
    - speaker: Assistant
      text_en: "Free play was ending. I rang the bell and told everyone to put away the blocks."
      text_ja: "自由遊びが終わるところでした。ベルを鳴らして、積み木を片付けるようみんなに言ったんです。"
    - speaker: Head Teacher
      text_en: "My notes show the same thing on Monday. Maybe the transition is too sudden for him."
      text_ja: "私の記録では月曜日も同じですね。切り替えが急すぎるのかもしれません。"
    - speaker: Assistant
      text_en: "He covered his ears, too. Could it be sensory sensitivity?"
      text_ja: "耳もふさいでいました。感覚過敏でしょうか。"
    - speaker: Head Teacher
      text_en: "We can't say that yet, but he does look overwhelmed. Let's stop using the bell and try a visual schedule."
      text_ja: "まだ何とも言えませんが、確かにいっぱいいっぱいに見えますね。ベルはやめて、絵カードの予定表を試しましょう。"
    - speaker: Assistant
      text_en: "I can draw the cards before nap time ends. Could he keep his tower on the shelf?"
      text_ja: "午睡が終わるまでにカードを描けます。作ったタワーは棚に残してあげてもいいですか。"
    - speaker: Head Teacher
      text_en: "Good idea. Then he knows he can come back to it. I'll ask his mother at pickup what works at home."
      text_ja: "いいですね。続きができるとわかりますから。お迎えのとき、ご家庭での工夫をお母さまに伺ってみます。"
    - speaker: Assistant
      text_en: "And I'll keep notes, so we can see next Friday whether it helped."
      text_ja: "では私は記録をとります。来週の金曜日に効果を確かめましょう。"
