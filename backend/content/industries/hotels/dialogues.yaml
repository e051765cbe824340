- slug: missing-reservation
  title: 予約が見つからないとき
  scene: 夜のフロント。到着したお客様の予約が、本日の到着リストに見当たりません。
  lines:
    - speaker: Guest
      text_en: "Hi, I have a reservation under the name of Miller. Two nights."
      text_ja: "こんばんは。ミラーの名前で予約しています。2泊です。"
    - speaker: Receptionist
      text_en: "Welcome, Mr. Miller. I'm not seeing it in today's arrivals. Do you have your confirmation number?"
      text_ja: "ミラー様、いらっしゃいませ。本日のご到着分に見当たらないのですが、予約確認番号はお持ちでしょうか。"
    - speaker: Guest
      text_en: "It's here on my phone. Please don't tell me you're fully booked."
      text_ja: "この携帯に出ています。まさか満室なんて言わないでくださいよ。"
    - speaker: Receptionist
      text_en: "Thank you. Ah, I've found it. The booking starts tomorrow, the twelfth."
      text_ja: "ありがとうございます。ございました。ご予約は明日12日からとなっております。"
    - speaker: Guest
      text_en: "Oh no. I must have mixed up the dates with the time difference. And it's non-refundable, isn't it?"
      text_ja: "しまった。時差で日付を間違えたんだ。しかも返金不可でしたよね。"
    - speaker: Receptionist
      text_en: "It is, but let me check our availability. Yes, I can modify the dates and keep the same room rate."
      text_ja: "さようでございますが、空室状況をお調べいたします。はい、同じ客室料金のまま日程を変更できます。"
    - speaker: Guest
      text_en: "That's a relief. Do I need to pay anything now?"
      text_ja: "助かりました。今、何か支払う必要はありますか。"
    - speaker: Receptionist
      text_en: "The room is prepaid, so I only need a card for incidentals. Could you also fill in this registration card?"
      text_ja: "お部屋代は事前決済済みですので、諸費用のためのカードだけお願いいたします。こちらの宿泊者カードにもご記入いただけますか。"
    - speaker: Guest
      text_en: "Sure. Here's my card, and my passport too."
      text_ja: "はい。カードと、パスポートもどうぞ。"
    - speaker: Receptionist
      text_en: "Thank you. Here is your key card. You're on the ninth floor. Enjoy your stay."
      text_ja: "ありがとうございます。こちらがカードキーで、お部屋は9階でございます。ごゆっくりお過ごしください。"
- slug: leak-at-midnight
  title: 深夜の水漏れと部屋替え
  scene: 深夜0時前。客室から、浴室の天井から水が落ちてくると電話が入ります。
  lines:
    - speaker: Guest
      text_en: "This is room 814. Water is leaking from the bathroom ceiling, and I called about it half an hour ago."
      text_ja: "814号室です。浴室の天井から水が漏れています。30分前にも電話したんですが。"
    - speaker: Duty Manager
      text_en: "I'm very sorry we kept you waiting, Ms. Novak. I'm the duty manager. Have any of your things gotten wet?"
      text_ja: "ノバク様、お待たせして誠に申し訳ございません。当直支配人でございます。お持ち物は濡れておりませんか。"
    - speaker: Guest
      text_en: "Just a blouse. But I need it for a presentation at ten tomorrow."
      text_ja: "ブラウスが1枚だけ。でも明日10時のプレゼンで着るんです。"
    - speaker: Duty Manager
      text_en: "Housekeeping will have it cleaned and pressed by eight. I'd also like to offer you a room move right away."
      text_ja: "客室係が8時までにクリーニングとプレスを仕上げます。また、すぐにお部屋替えをさせていただければと存じます。"
    - speaker: Guest
      text_en: "At this hour? I've unpacked everything."
      text_ja: "こんな時間に？荷物を全部出してしまったんですよ。"
    - speaker: Duty Manager
      text_en: "I understand. There's a vacant suite just across the hall. I'll bring a luggage cart and help you myself."
      text_ja: "ごもっともでございます。廊下の向かいに空いているスイートがございます。私が台車をお持ちしてお手伝いいたします。"
    - speaker: Guest
      text_en: "All right. Will my wake-up call still work?"
      text_ja: "わかりました。モーニングコールはそのまま掛かってきますか。"
    - speaker: Duty Manager
      text_en: "Yes, I'll transfer it. We will also waive tonight's room charge. Please don't forget any valuables in the in-room safe."
      text_ja: "はい、移しておきます。今夜の室料も頂戴いたしません。客室内金庫の貴重品をお忘れになりませんように。"
    - speaker: Guest
      text_en: "Thank you, I appreciate that. Give me five minutes."
      text_ja: "ありがとう、助かります。5分だけください。"
- slug: charge-on-the-bill
  title: 覚えのない請求
  scene: 朝のチェックアウト。出張のお客様が、明細に覚えのない料金を見つけます。
  lines:
    - speaker: Cashier
      text_en: "Here is your folio, Mr. Singh. Could you look it over before we settle the account?"
      text_ja: "シン様、こちらがご利用明細でございます。ご精算の前にご確認いただけますか。"
    - speaker: Guest
      text_en: "Hold on. What's this bar charge on Tuesday? I was out with clients all evening."
      text_ja: "ちょっと待って。この火曜日のバーの料金は何ですか。その晩はずっと取引先と外出していましたよ。"
    - speaker: Cashier
      text_en: "Let me look into it. I see, the slip was signed by another guest. We posted it to the wrong room."
      text_ja: "お調べいたします。伝票のご署名は別のお客様のものでした。私どもが誤ったお部屋に計上しておりました。"
    - speaker: Guest
      text_en: "I thought so. The beer from the minibar is mine, though."
      text_ja: "やっぱり。ミニバーのビールは私ですけどね。"
    - speaker: Cashier
      text_en: "Thank you, and I apologize for the error. Your room is on direct billing, so the outstanding balance is 900 yen."
      text_ja: "恐れ入ります。手違いをお詫び申し上げます。室料は会社様への後日請求ですので、未精算額は900円でございます。"
    - speaker: Guest
      text_en: "Good. Can you keep the beer off the company's invoice?"
      text_ja: "よかった。ビールは会社宛ての請求書に載せないでもらえますか。"
    - speaker: Cashier
      text_en: "Certainly. I'll make out a separate receipt in your name. Would you like an itemized copy of both?"
      text_ja: "かしこまりました。お客様のお名前で別に領収書をお作りします。両方の明細もご入り用ですか。"
    - speaker: Guest
      text_en: "Yes, please. And could you store my suitcase until four?"
      text_ja: "お願いします。それと、4時までスーツケースを預かってもらえますか。"
    - speaker: Cashier
      text_en: "Of course. Here is your claim tag. Just show it at the bell desk."
      text_ja: "承知いたしました。こちらが引換札でございます。ベルデスクでご提示ください。"
- slug: first-visit-to-the-baths
  title: はじめての温泉
  scene: 温泉旅館の客室。仲居が館内を説明すると、お客様がタトゥーのことを切り出します。
  lines:
    - speaker: Attendant
      text_en: "Your multi-course dinner is at seven, so you have time for the hot spring first."
      text_ja: "会席料理は7時からですので、先に温泉をお楽しみいただけます。"
    - speaker: Guest
      text_en: "Actually, I wanted to ask about that. I have a tattoo. Is that a problem?"
      text_ja: "実はそのことで伺いたくて。タトゥーがあるんですが、問題になりますか。"
    - speaker: Attendant
      text_en: "Thank you for asking. In the communal bath, we ask guests to cover up tattoos with a sticker this size."
      text_ja: "お尋ねいただきありがとうございます。大浴場では、この大きさのシールで隠していただくようお願いしております。"
    - speaker: Guest
      text_en: "That won't be enough. It covers my whole shoulder."
      text_ja: "それでは足りませんね。肩全体に入っているので。"
    - speaker: Attendant
      text_en: "In that case, may I suggest our private bath? It's an open-air bath by the river, and it's available at five thirty."
      text_ja: "それでしたら、貸切風呂はいかがでしょう。川沿いの露天風呂で、5時半に空きがございます。"
    - speaker: Guest
      text_en: "That sounds even better. Can my husband come too? I heard the baths are gender-separated."
      text_ja: "そのほうがすてきですね。夫も一緒に入れますか。お風呂は男女別だと聞きましたが。"
    - speaker: Attendant
      text_en: "You can use this one together. Just wash and rinse off before you soak, and keep your towels out of the water."
      text_ja: "こちらはご一緒にお使いいただけます。お湯につかる前に体を洗って流し、タオルは湯船に入れないようお願いいたします。"
    - speaker: Guest
      text_en: "Got it. One more thing. Where are the beds?"
      text_ja: "わかりました。もう一つだけ。ベッドはどこですか。"
    - speaker: Attendant
      text_en: "Behind that sliding door. We'll lay out your futons while you're at dinner."
      text_ja: "あちらのふすまの奥でございます。ご夕食の間にお布団を敷かせていただきます。"
- slug: shrinking-room-block
  title: 団体の客室が埋まらない
  scene: 国際会議の1か月前。海外の主催者から、宴会セールスに相談の電話が入ります。
  lines:
    - speaker: Planner
      text_en: "I'm worried about our room block. We're holding a hundred rooms, and only seventy people have booked."
      text_ja: "確保している客室のことが心配で。100室押さえているのに、予約したのはまだ70人なんです。"
    - speaker: Sales Manager
      text_en: "Thanks for calling before the cutoff date. Your contract allows ten percent attrition, so you're twenty rooms short."
      text_ja: "締切日の前にご連絡いただきありがとうございます。ご契約では未消化が10%まで認められますので、不足は20室です。"
    - speaker: Planner
      text_en: "Would we have to pay for all twenty?"
      text_ja: "20室分すべて支払うことになりますか。"
    - speaker: Sales Manager
      text_en: "Not necessarily. Our booking pace is strong that week. If you release them today, I'm confident we can resell them."
      text_ja: "そうとは限りません。その週は予約の入りが好調です。本日お戻しいただければ、再販できると思います。"
    - speaker: Planner
      text_en: "Let's do that. Our headcount for the banquet is down as well, to about ninety."
      text_ja: "そうしましょう。宴会の出席人数も90人くらいに減っています。"
    - speaker: Sales Manager
      text_en: "Then I'd use half the ballroom and switch from a plated dinner to a standing reception. It will feel livelier."
      text_ja: "それでしたら大宴会場を半分にし、着席のコースから立食に変更されてはいかがでしょう。そのほうがにぎやかに感じられます。"
    - speaker: Planner
      text_en: "I like that. Could we use the other half as a breakout room?"
      text_ja: "いいですね。残りの半分を分科会の会場に使えますか。"
    - speaker: Sales Manager
      text_en: "Certainly. I'll send a revised banquet event order today, with no penalty for the released rooms."
      text_ja: "もちろんです。お戻しいただく客室の違約金はなしとして、修正した宴会手配書を本日お送りします。"
    - speaker: Planner
      text_en: "Wonderful. You'll have the rooming list by Friday."
      text_ja: "ありがたいです。部屋割り表は金曜日までにお送りします。"
