- slug: missing-guardrail
  title: 外されたままの手すり
  scene: 朝の巡回中、現場監督が足場の上の外国人作業員に声をかけます。
  lines:
    - speaker: Site Manager
      text_en: "Minh, stop there, please. Tie off to the pipe above you first. Good. What happened to the guardrail?"
      text_ja: "ミンさん、そこで止まってください。まず上のパイプにフックを掛けて。そうです。手すりはどうしたんですか。"
    - speaker: Worker
      text_en: "It was already gone when I came up. I think another crew took it off to bring in panels."
      text_ja: "上がってきたときには、もうありませんでした。別の班がパネルを入れるために外したんだと思います。"
    - speaker: Site Manager
      text_en: "Did anyone mention it at the toolbox meeting?"
      text_ja: "作業前の打ち合わせで、その話は出ましたか。"
    - speaker: Worker
      text_en: "No. It's only a five-minute job, and I have my safety harness on, so I thought it was okay."
      text_ja: "いいえ。5分で終わる作業ですし、安全帯も着けているので大丈夫だと思いました。"
    - speaker: Site Manager
      text_en: "It only protects you when the hook is on. If the scaffolding looks different from yesterday, stop and tell your foreman."
      text_ja: "安全帯はフックを掛けて初めて役に立ちます。足場が昨日と違っていたら、作業を止めて職長に伝えてください。"
    - speaker: Worker
      text_en: "I understand. Should I put the rail back myself?"
      text_ja: "分かりました。手すりは自分で戻したほうがいいですか。"
    - speaker: Site Manager
      text_en: "No, I'll call the subcontractor who built it. Come back this way and help me cordon off this section."
      text_ja: "いえ、足場を組んだ協力会社を呼びます。こちらへ戻って、この区画を立入禁止にするのを手伝ってください。"
    - speaker: Worker
      text_en: "Okay. Am I in trouble?"
      text_ja: "はい。私は処分されるんでしょうか。"
    - speaker: Site Manager
      text_en: "No. We'll report it as a near miss so everyone learns from it. Come to the site office at ten, and we'll write it together."
      text_ja: "いいえ。みんなの教訓になるよう、ヒヤリハットとして報告します。10時に現場事務所へ来てください。一緒に書きましょう。"
- slug: inspection-before-the-pour
  title: 打設前の配筋検査
  scene: 海外の現場。コンクリート打設の前日、発注者側の検査員が指摘をします。
  lines:
    - speaker: Inspector
      text_en: "The rebar spacing is fine, but I'm only getting twenty millimeters of concrete cover on this beam."
      text_ja: "鉄筋の間隔は問題ありませんが、この梁のかぶり厚さが20ミリしかありません。"
    - speaker: Site Engineer
      text_en: "You're right. The specifications say forty. It looks like the spacers moved when the plumber put in that sleeve."
      text_ja: "おっしゃるとおり、仕様書では40ミリです。配管工があのスリーブを入れたときに、スペーサーがずれたようです。"
    - speaker: Inspector
      text_en: "Then I can't sign. This is a hold point, as you know."
      text_ja: "それでは署名できません。ご存じのとおり、ここはホールドポイントです。"
    - speaker: Site Engineer
      text_en: "Of course. We plan to pour at eight tomorrow. If we rectify it this afternoon, could you come back?"
      text_ja: "承知しています。明日8時に打設の予定です。午後のうちに是正すれば、再度お越しいただけますか。"
    - speaker: Inspector
      text_en: "I can be here at five. Check the other beams too, and clean out the formwork. There's wire all over the bottom."
      text_ja: "5時なら来られます。ほかの梁も確認して、型枠の中を清掃してください。底に結束線が散らばっています。"
    - speaker: Site Engineer
      text_en: "We will. I'll measure every beam against the shop drawing and take photos."
      text_ja: "かしこまりました。すべての梁を施工図と照らして測り、写真を撮ります。"
    - speaker: Inspector
      text_en: "It's going to be hot tomorrow. How will you avoid a cold joint?"
      text_ja: "明日は暑くなります。コールドジョイントはどう防ぎますか。"
    - speaker: Site Engineer
      text_en: "The ready-mix concrete will arrive every fifteen minutes, and we have a spare pump. We'll cure the slab under wet mats."
      text_ja: "生コンは15分間隔で到着し、予備のポンプ車もあります。スラブは湿潤マットで養生します。"
    - speaker: Inspector
      text_en: "Good. If everything's right at five, you can go ahead with the pour. I'll witness the first slump test in the morning."
      text_ja: "いいでしょう。5時に問題がなければ、予定どおり打設して結構です。朝は最初のスランプ試験に立ち会います。"
- slug: pipe-not-on-the-drawing
  title: 図面にない埋設管
  scene: 道路工事の現場から、施工者が発注者側のエンジニアに電話します。
  lines:
    - speaker: Contractor
      text_en: "We've stopped work on the culvert. The excavator uncovered a steel pipe that isn't on the drawings."
      text_ja: "暗きょの工事を止めました。バックホウで掘っていたら、図面にない鋼管が出てきました。"
    - speaker: Engineer
      text_en: "Is it damaged? Is anyone hurt?"
      text_ja: "管に損傷はありますか。けが人は。"
    - speaker: Contractor
      text_en: "No, neither. Everyone is out of the trench, and the gas and water companies are on their way."
      text_ja: "どちらもありません。全員を掘削溝から退避させ、ガス会社と水道局がこちらへ向かっています。"
    - speaker: Engineer
      text_en: "Didn't you check for buried utilities before you started?"
      text_ja: "着手前に地下埋設物を確認しなかったのですか。"
    - speaker: Contractor
      text_en: "We did. We dug three test pits, as the method statement required. This pipe runs at an angle between them."
      text_ja: "確認しました。施工計画書どおり3か所を試掘しましたが、この管はその間を斜めに通っています。"
    - speaker: Engineer
      text_en: "I see. If it's in use, moving it could take three weeks. What does that do to the construction schedule?"
      text_ja: "なるほど。使用中の管なら、移設に3週間かかるかもしれません。工程への影響はどうですか。"
    - speaker: Contractor
      text_en: "This work is on the critical path. We consider it unforeseen, so we'll give notice today and ask for an extension of time."
      text_ja: "この作業はクリティカルパス上にあります。予見できなかった条件と考えますので、本日書面で通知し、工期延長を申請します。"
    - speaker: Engineer
      text_en: "Send it in, and I'll review it. Can you do anything else in the meantime?"
      text_ja: "提出してください。検討します。その間にほかの作業はできますか。"
    - speaker: Contractor
      text_en: "We can move the crew to the retaining wall so the machines aren't idle."
      text_ja: "機械を遊ばせないよう、作業班を擁壁のほうへ回せます。"
    - speaker: Engineer
      text_en: "Do that. Survey the pipe once it's declared safe, and don't backfill until I've seen it."
      text_ja: "そうしてください。安全が確認されたら管の位置を測量し、私が見るまでは埋め戻さないでください。"
- slug: wind-and-the-lift
  title: 風が強い日の揚重
  scene: 外国メーカーの据付指導員が、今日中に冷凍機を屋上へ上げたいと言っています。
  lines:
    - speaker: Vendor
      text_en: "The rigging is ready. Why aren't we lifting the chiller?"
      text_ja: "玉掛けの準備はできています。なぜ冷凍機を吊らないんですか。"
    - speaker: Lift Supervisor
      text_en: "We just measured a gust of thirteen meters per second on the roof. Our lift plan sets the limit at ten."
      text_ja: "屋上で毎秒13メートルの突風を観測しました。揚重計画では10メートルを上限としています。"
    - speaker: Vendor
      text_en: "It's only three tons. That's well under the rated capacity."
      text_ja: "たった3トンですよ。定格荷重には十分余裕があります。"
    - speaker: Lift Supervisor
      text_en: "It's not the weight. Those wide sides catch the wind, and the suspended load could swing into the curtain wall."
      text_ja: "重さの問題ではありません。側面が広くて風を受けるので、吊り荷が振れてカーテンウォールに当たるおそれがあります。"
    - speaker: Vendor
      text_en: "What if we add another tag line? I fly home tomorrow evening."
      text_ja: "介錯ロープをもう1本増やしたらどうですか。明日の夕方の便で帰国するんです。"
    - speaker: Lift Supervisor
      text_en: "It would just pull someone off their feet. I'm sorry, but I have to call off today's lift."
      text_ja: "作業員が引きずられるだけです。申し訳ありませんが、本日の揚重は中止します。"
    - speaker: Vendor
      text_en: "All right. When's the next chance?"
      text_ja: "分かりました。次はいつできますか。"
    - speaker: Lift Supervisor
      text_en: "It should be calm in the morning. I'll give you the tower crane first, so we can hoist it at eight."
      text_ja: "明朝は風が収まる見込みです。タワークレーンを朝一番で押さえますので、8時に吊れます。"
    - speaker: Vendor
      text_en: "That leaves me time to set it in place. I'll use this afternoon to check that the base is level."
      text_ja: "それなら据え付けの時間が取れます。午後は基礎が水平か確認しておきます。"
    - speaker: Lift Supervisor
      text_en: "Thank you. We'll cover up the unit and leave it in the laydown area overnight."
      text_ja: "ありがとうございます。機器は養生して、今夜は資材置き場に置いておきます。"
- slug: one-small-change
  title: 引き渡し前の「小さな変更」
  scene: 外資系企業のオフィス工事。施主が現場で会議室の追加を言い出します。
  lines:
    - speaker: Owner
      text_en: "It's looking great. Just one small thing. Could you split this meeting room into two?"
      text_ja: "いい仕上がりですね。1つだけ小さなお願いがあります。この会議室を2つに分けられますか。"
    - speaker: Project Manager
      text_en: "We can, but it's outside the current scope of work, and it's bigger than it looks."
      text_ja: "可能ですが、現在の工事範囲外で、見た目より大がかりになります。"
    - speaker: Owner
      text_en: "Isn't it just a few studs and some drywall?"
      text_ja: "間柱を何本か立てて、石こうボードを張るだけでは。"
    - speaker: Project Manager
      text_en: "Each room needs its own air supply and smoke detector. We'd have to open the ceiling and change the ductwork."
      text_ja: "各室に給気と煙感知器が必要です。天井を開けて、ダクトをやり替えなければなりません。"
    - speaker: Owner
      text_en: "Can you still hand over on the twenty-fifth? Our old lease ends that month."
      text_ja: "それでも25日に引き渡せますか。今のオフィスの契約がその月で切れるんです。"
    - speaker: Project Manager
      text_en: "Not if we do it now. We'd miss the final inspection, and there's no float left."
      text_ja: "今行うと難しいです。完了検査に間に合わず、工程にも余裕がございません。"
    - speaker: Owner
      text_en: "We can't be late. Is there another way?"
      text_ja: "遅れるわけにはいきません。ほかに方法はありますか。"
    - speaker: Project Manager
      text_en: "We could finish as designed, then file the paperwork and add the wall during Golden Week, while your office is closed."
      text_ja: "まず設計どおりに完成させ、届出をしたうえで、御社がお休みのゴールデンウィーク中に壁を追加する方法がございます。"
    - speaker: Owner
      text_en: "Let's do that, as long as it doesn't put us over budget."
      text_ja: "予算を超えないなら、そうしましょう。"
    - speaker: Project Manager
      text_en: "I'll send a cost estimate and a revised floor plan by Friday. We'll order materials once you've signed the change order."
      text_ja: "金曜日までに見積もりと修正した平面図をお送りします。変更指示書にご署名いただき次第、資材を手配いたします。"
