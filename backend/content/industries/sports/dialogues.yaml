- slug: a-new-players-first-practice
  title: 新加入選手の初練習
  scene: 夏のキャンプ初日。来日したばかりの選手が、最初から全力で飛ばそうとしています。
  lines:
    - speaker: Coach
      text_en: "Welcome to training camp, Lucas. Warm up with the group, and then we'll pair up for a passing drill."
      text_ja: "ルーカス、キャンプへようこそ。みんなとアップをして、その後は2人組でパス練習です。"
    - speaker: Player
      text_en: "Great. I heard there's a scrimmage later. Which team am I on?"
      text_ja: "了解です。後で紅白戦があると聞きました。僕はどちらのチームですか。"
    - speaker: Coach
      text_en: "Actually, we'd like you to sit out the scrimmage today. You only landed last night."
      text_ja: "実は、今日の紅白戦は休んでもらいたいんです。昨夜着いたばかりですから。"
    - speaker: Player
      text_en: "But I'm in shape. How can I make the starting lineup if the head coach doesn't see me play?"
      text_ja: "でも体はできています。監督にプレーを見てもらえなければ、スタメンに入れないでしょう。"
    - speaker: Coach
      text_en: "It was his idea. He knows what you can do, but you're not used to this humidity yet."
      text_ja: "監督の考えなんですよ。実力は分かっています。ただ、この湿気にはまだ慣れていないでしょう。"
    - speaker: Player
      text_en: "I admit I'm sweating already. What should I work on instead?"
      text_ja: "確かに、もう汗だくです。代わりに何に取り組めばいいですか。"
    - speaker: Coach
      text_en: "Some light footwork. Then hydrate and watch with me. I'll explain our game plan and the calls we use in Japanese."
      text_ja: "軽いフットワークを。その後は水分を取って、私と一緒に見ましょう。作戦と、日本語の掛け声を説明します。"
    - speaker: Player
      text_en: "That would help. When can I go at game speed?"
      text_ja: "それは助かります。実戦のスピードでやれるのはいつですか。"
    - speaker: Coach
      text_en: "If you feel good on Thursday, you can sub in for twenty minutes."
      text_ja: "木曜に調子がよければ、途中から20分入ってもらいます。"
    - speaker: Player
      text_en: "Deal. Save me a pinnie."
      text_ja: "分かりました。僕のビブス、取っておいてくださいね。"
- slug: not-going-back-in
  title: 試合には戻せない
  scene: ラグビーの試合中。頭を打った選手が、プレー続行を訴えます。
  lines:
    - speaker: Player
      text_en: "I'm fine, really. Just tape up my ear and send me back in."
      text_ja: "本当に大丈夫です。耳をテーピングして、戻してください。"
    - speaker: Athletic Trainer
      text_en: "You hit your head, and you were unsteady getting up. Do you remember who scored last?"
      text_ja: "頭を打って、起き上がるときにふらついていました。最後に得点したのは誰か、覚えていますか。"
    - speaker: Player
      text_en: "We did. No, wait. Do we still trail by three?"
      text_ja: "うちです。いや、待って。まだ3点負けてるんでしたっけ。"
    - speaker: Athletic Trainer
      text_en: "We took the lead five minutes ago. I suspect a concussion, so you're done for today."
      text_ja: "5分前にリードしましたよ。脳振とうの疑いがあるので、今日はここまでです。"
      tts_text: "We took the leed five minutes ago. I suspect a concussion, so you're done for today."
    - speaker: Player
      text_en: "Come on, it's the semifinal. I can play through pain."
      text_ja: "頼みますよ、準決勝ですよ。痛みなら我慢できます。"
    - speaker: Athletic Trainer
      text_en: "I know you can, but this is your brain. Another hit could be very dangerous. The substitute is already on."
      text_ja: "それは分かっています。でも脳のことです。もう一度当たれば非常に危険です。交代選手はもう入りました。"
    - speaker: Player
      text_en: "Will I be sidelined for the final, too?"
      text_ja: "決勝も出られないんですか。"
    - speaker: Athletic Trainer
      text_en: "Possibly. Return to play goes step by step, and you'll need medical clearance. The doctor is coming over now."
      text_ja: "その可能性はあります。競技復帰は段階的に進めますし、医師の許可も必要です。今ドクターが来ます。"
    - speaker: Player
      text_en: "Okay. To be honest, the lights do look a bit too bright."
      text_ja: "分かりました。正直、照明が少しまぶしく感じます。"
    - speaker: Athletic Trainer
      text_en: "Thank you for telling me. I'll stay with you, and we'll tell her that together."
      text_ja: "話してくれてありがとう。そばにいますから、一緒にドクターに伝えましょう。"
- slug: a-loan-to-europe
  title: 欧州への期限付き移籍
  scene: 移籍期間の終了間際。強化担当者が、欧州のクラブと条件を詰めます。
  lines:
    - speaker: Sporting Director
      text_en: "We've scouted Hayato all season. We'd like to take him on loan before the transfer window closes."
      text_ja: "ハヤトをシーズン通して視察してきました。移籍期間が終わる前に、期限付きで獲得したいのです。"
    - speaker: General Manager
      text_en: "We're open to it, but he's under contract for three more years, and he's our best prospect."
      text_ja: "検討はできます。ただ契約はあと3年残っていますし、うちでいちばんの有望株です。"
    - speaker: Sporting Director
      text_en: "We'd pay his full base salary, with an option to buy in June."
      text_ja: "基本年俸は全額こちらが負担し、6月に買い取りオプションを付けたいと思います。"
    - speaker: General Manager
      text_en: "Our main concern is playing time. You already have four wingers on your roster."
      text_ja: "いちばんの懸念は出場機会です。そちらには、すでにウイングが4人いますね。"
    - speaker: Sporting Director
      text_en: "One is leaving this week. Still, I can't promise a place in the starting lineup."
      text_ja: "1人は今週退団します。それでも、スタメンの約束はできません。"
    - speaker: General Manager
      text_en: "I understand. Then we'd want the right to bring him back in January if he plays in fewer than half the matches."
      text_ja: "分かります。では、出場が半数未満の場合、1月に呼び戻せる権利を頂きたいです。"
    - speaker: Sporting Director
      text_en: "That's fair, if we set the transfer fee today at the figure I sent."
      text_ja: "お送りした金額で今日移籍金を確定できるなら、妥当だと思います。"
    - speaker: General Manager
      text_en: "We can accept it with fifteen percent of any future sale. That money goes to our youth academy."
      text_ja: "将来の移籍金の15%を頂けるなら、お受けできます。育成組織の資金にします。"
    - speaker: Sporting Director
      text_en: "Agreed. Can he fly on Monday? He'll need to pass a physical."
      text_ja: "合意します。月曜に渡航できますか。メディカルチェックに通る必要があります。"
    - speaker: General Manager
      text_en: "I'll speak with him and his agent tonight. If he says yes, he'll be on the plane."
      text_ja: "今夜、本人と代理人に話します。本人が了承すれば、その便に乗せます。"
- slug: before-the-hero-interview
  title: ヒーローインタビューの前に
  scene: サヨナラ勝ちの直後。広報担当者が、外国人選手をお立ち台へ案内します。
  lines:
    - speaker: Press Officer
      text_en: "What a walk-off home run! They want you for the postgame interview on the field."
      text_ja: "見事なサヨナラホームランでした！グラウンドでヒーローインタビューをお願いします。"
    - speaker: Player
      text_en: "In front of the whole stadium? I only know about five words of Japanese."
      text_ja: "球場全体の前で？日本語は5つくらいしか知らないよ。"
    - speaker: Press Officer
      text_en: "Don't worry, I'll interpret. Just keep each answer short."
      text_ja: "大丈夫、私が通訳します。答えは一つずつ短めにしてください。"
    - speaker: Player
      text_en: "What are they going to ask?"
      text_ja: "何を聞かれるの？"
    - speaker: Press Officer
      text_en: "What pitch you hit, and how you managed to bounce back after being in a slump."
      text_ja: "打った球種と、不振からどう立ち直ったかです。"
    - speaker: Player
      text_en: "I want to give credit to our analyst. She found the problem in my stance on the game film."
      text_ja: "アナリストのおかげだと言いたいな。試合映像から、構えの問題を見つけてくれたんだ。"
    - speaker: Press Officer
      text_en: "The fans will love that. Mention the bullpen, too. They kept the winning streak alive."
      text_ja: "ファンが喜びますよ。救援陣にも触れてください。連勝をつないでくれましたから。"
    - speaker: Player
      text_en: "Sure. What if reporters ask about my contract extension afterward?"
      text_ja: "もちろん。後で記者に契約延長のことを聞かれたら？"
    - speaker: Press Officer
      text_en: "Say you're focused on the season, and decline to comment further. I'll step in if they push."
      text_ja: "シーズンに集中していると言って、それ以上はコメントを控えてください。食い下がられたら、私が入ります。"
    - speaker: Player
      text_en: "Got it. Now quickly, teach me how to say 'See you here tomorrow.'"
      text_ja: "分かった。じゃあ急いで、「明日もここで会いましょう」の言い方を教えて。"
- slug: winning-a-sponsor-back
  title: スポンサー契約の更新
  scene: 外資系スポンサーとの面談。看板だけでは効果が見えないと言われます。
  lines:
    - speaker: Sponsor
      text_en: "I'll be honest. Head office isn't sure we should renew. We can't see what the signs are doing for us."
      text_ja: "率直に言います。本社は更新すべきか迷っています。看板の効果が見えないのです。"
    - speaker: Sales Manager
      text_en: "Thank you for being direct. Attendance is up, but I suspect that isn't your real goal."
      text_ja: "率直にお話しいただき、ありがとうございます。観客動員は伸びていますが、本当の目的はそこではないのですね。"
    - speaker: Sponsor
      text_en: "No. We're opening a factory here, and we're struggling to hire. Local people don't know us."
      text_ja: "ええ。こちらに工場を開くのですが、採用に苦戦しています。地元で知られていないんです。"
    - speaker: Sales Manager
      text_en: "Then let's activate the partnership differently. Most of our season ticket holders live within thirty minutes of your site."
      text_ja: "でしたら、協賛の活用方法を変えましょう。年間シートのお客様の大半は、御社の工場から30分圏内にお住まいです。"
      tts_text: "Then let's activate the partnership differently. Most of our season ticket holders liv within thirty minutes of your site."
    - speaker: Sponsor
      text_en: "Interesting. What do you have in mind?"
      text_ja: "興味深いですね。どんな案ですか。"
    - speaker: Sales Manager
      text_en: "You could be the title sponsor for one game, with a careers booth and a giveaway designed by your engineers."
      text_ja: "1試合の冠スポンサーとして、採用ブースを出し、御社の技術者が考えた来場者プレゼントを配るのはいかがでしょう。"
    - speaker: Sponsor
      text_en: "I like it, but I have no extra budget."
      text_ja: "いいですね。ただ、追加の予算はありません。"
    - speaker: Sales Manager
      text_en: "You used the hospitality suite only twice. We could exchange it for that game and a role in our grassroots program."
      text_ja: "観戦個室のご利用は2回だけでした。その分を、冠試合と普及活動への参画に振り替えられます。"
    - speaker: Sponsor
      text_en: "If you can report how many people visit the booth, I think I can get one more year approved."
      text_ja: "ブースの来場者数を報告してもらえるなら、あと1年の承認は取れると思います。"
    - speaker: Sales Manager
      text_en: "Certainly. I'll check dates with the rest of the front office and send a proposal on Friday."
      text_ja: "承知しました。フロント内で日程を確認し、金曜日にご提案書をお送りします。"
