- slug: agreeing-on-the-scope
  title: 初回会議で範囲をすり合わせる
  scene: 案件の初日。クライアントの役員は、8週間ですべてを調べてほしいと考えています。
  lines:
    - speaker: Consultant
      text_en: "Before we kick off, I'd like to align on the key question. What do you need to decide in eight weeks?"
      text_ja: "案件を始める前に、主要論点について認識を合わせたいと思います。8週間後に何を決める必要がおありでしょうか。"
    - speaker: Client
      text_en: "How to get our profit back. I'd like you to look at pricing, the factories, hiring, everything."
      text_ja: "どうやって利益を回復させるかです。価格も工場も採用も、全部見ていただきたい。"
    - speaker: Consultant
      text_en: "We could, but the answer would be very high-level. What's the biggest pain point right now?"
      text_ja: "可能ではありますが、ごく大枠の答えになってしまいます。今、最もお困りのことは何でしょうか。"
    - speaker: Client
      text_en: "We're selling more than ever in Japan and making less. Nobody can tell me why."
      text_ja: "国内では過去最高に売れているのに、利益は減っています。理由を誰も説明できないんです。"
    - speaker: Consultant
      text_en: "Our first hypothesis is that discounts have crept up. I'd suggest we prioritize that and leave hiring out of scope."
      text_ja: "値引きが少しずつ膨らんでいる、というのが初期仮説です。まずそこを優先し、採用は範囲外とするのはいかがでしょう。"
    - speaker: Client
      text_en: "And if you're wrong?"
      text_ja: "その仮説が外れていたら？"
    - speaker: Consultant
      text_en: "We'll know in two weeks, once we break down profit by customer. If so, we'll turn to factory costs."
      text_ja: "利益を顧客別に分解すれば、2週間で分かります。外れていた場合は、工場のコストに移ります。"
    - speaker: Client
      text_en: "All right. But I want the deliverable to be something my sales team can actually use."
      text_ja: "いいでしょう。ただ、成果物は営業が実際に使えるものにしてください。"
    - speaker: Consultant
      text_en: "Agreed. Could you give us a counterpart from sales, then? I'll send the work plan and a short data request today."
      text_ja: "承知しました。では、営業部門からご担当者を立てていただけますか。作業計画と簡単な資料依頼を本日お送りします。"
    - speaker: Client
      text_en: "Take Mr. Mori. He'll argue with you, but he knows every customer we have."
      text_ja: "森を付けましょう。反論もするでしょうが、顧客のことは誰よりも知っています。"
- slug: so-what
  title: 報告前日のスライドレビュー
  scene: 中間報告の前日。アナリストが作ったスライドを、マネージャーが確認します。
  lines:
    - speaker: Manager
      text_en: "This page says sales by region, and there are forty numbers on it. What's the takeaway?"
      text_ja: "このページは「地域別売上」とあって、数字が40個並んでいますね。要点は何ですか。"
    - speaker: Analyst
      text_en: "Well, the west is growing, and the east is flat."
      text_ja: "ええと、西日本は伸びていて、東日本は横ばいです。"
    - speaker: Manager
      text_en: "The client knows that already. Is it apples to apples? They opened a lot of stores in the west."
      text_ja: "それはクライアントも知っています。同じ条件での比較になっていますか。西日本は出店が多かったはずです。"
    - speaker: Analyst
      text_en: "I did check. Without the new stores, the west is actually down six percent. It's in the footnote."
      text_ja: "確認はしました。新店を除くと、西日本は実は6%減です。脚注に書いてあります。"
    - speaker: Manager
      text_en: "That's the best finding in the whole deck! What's the implication?"
      text_ja: "それが資料全体で一番の発見ですよ。そこからの示唆は何ですか。"
    - speaker: Analyst
      text_en: "New stores may be cannibalizing the old ones. So they should rethink next year's openings."
      text_ja: "新店が既存店の売上を食っている可能性があります。だから、来年の出店は見直すべきです。"
    - speaker: Manager
      text_en: "There's your action title. Show it with a waterfall chart and move the table to the appendix."
      text_ja: "それが見出しです。滝グラフで見せて、表は巻末に移しましょう。"
    - speaker: Analyst
      text_en: "Will do. I only have nine months of data, though. Should I mark it preliminary?"
      text_ja: "分かりました。ただ、データが9か月分しかありません。暫定と明記しますか。"
    - speaker: Manager
      text_en: "Yes, and ask your counterpart for a sanity check. Let's look at it again at five."
      text_ja: "そうしてください。先方の担当者にも数字が妥当か見てもらいましょう。5時にもう一度確認します。"
- slug: before-the-steering-committee
  title: 反対する部長への事前説明
  scene: 運営委員会の3日前。倉庫の統合案に反対している物流部長を訪ねます。
  lines:
    - speaker: Consultant
      text_en: "Thanks for your time. I wanted to walk through our recommendation with you before the steering committee sees it."
      text_ja: "お時間をいただきありがとうございます。運営委員会に出す前に、提言の内容をご説明したく伺いました。"
    - speaker: Logistics Director
      text_en: "I've seen the pre-read. You want to close my warehouse in Aomori. Have you ever been there in February?"
      text_ja: "事前資料は見ました。青森の倉庫を閉めろというんでしょう。2月に現地へ行ったことはありますか。"
    - speaker: Consultant
      text_en: "No, I haven't. Our assumption was next-day delivery from Sendai all year. What are we missing?"
      text_ja: "いいえ、ございません。仙台から通年で翌日配送できるという前提でした。何を見落としているでしょうか。"
    - speaker: Logistics Director
      text_en: "Snow. When the highway closes, your lead time goes to three days, and we supply hospitals."
      text_ja: "雪です。高速道路が止まれば配送に3日かかります。うちは病院に納めているんですよ。"
    - speaker: Consultant
      text_en: "That's a serious gap in our analysis. How many of the items are really that urgent?"
      text_ja: "分析の重大な抜けでした。それほど緊急性の高い品目は、どのくらいございますか。"
    - speaker: Logistics Director
      text_en: "Maybe two hundred, out of five thousand."
      text_ja: "5,000品目のうち、200くらいでしょうね。"
    - speaker: Consultant
      text_en: "Then here's a straw man. Keep a small depot for those, and move the rest. We'd run a pilot this winter before closing anything."
      text_ja: "では、たたき台ですが、その200品目用に小さな拠点を残し、残りを移すのはいかがでしょう。閉鎖の前に、この冬に試験導入します。"
    - speaker: Logistics Director
      text_en: "I wouldn't push back on that, as long as my frontline people choose the items."
      text_ja: "品目をうちの現場に選ばせてくれるなら、それには反対しません。"
    - speaker: Consultant
      text_en: "They should. I'll quantify the savings again tonight. Would you be willing to present it with us on Thursday?"
      text_ja: "ぜひお願いします。今夜、削減額を計算し直します。木曜日は、ご一緒にご説明いただけませんか。"
    - speaker: Logistics Director
      text_en: "Show me the numbers tomorrow. If they hold up, I will."
      text_ja: "明日、数字を見せてください。納得できる内容なら、やりましょう。"
- slug: a-red-flag-in-the-data-room
  title: 買収調査で見つかった懸念
  scene: 入札の1週間前。買収対象会社の主要顧客について、投資担当者に急ぎの報告をします。
  lines:
    - speaker: Consultant
      text_en: "I'm sorry to call so late. We've found a red flag in the due diligence."
      text_ja: "夜分に申し訳ございません。デューデリジェンスで、重大な懸念材料が見つかりました。"
    - speaker: Investor
      text_en: "Go ahead. I'd rather hear it now than after we bid."
      text_ja: "どうぞ。入札の後に聞くより、今のほうがいい。"
    - speaker: Consultant
      text_en: "A contract was added to the data room today. The target company's biggest customer can cancel if the owner changes."
      text_ja: "本日データルームに追加された契約書によると、対象会社の最大顧客は、株主が変われば解約できることになっています。"
    - speaker: Investor
      text_en: "That's not unusual. Do we have any reason to think they'd leave?"
      text_ja: "珍しい条項ではありませんね。離れていくと考える理由があるんですか。"
    - speaker: Consultant
      text_en: "They've announced a second supplier, and we triangulated that with shipment data. Their orders have fallen for three quarters."
      text_ja: "先方は2社目の調達先を公表しており、出荷データでも裏付けが取れました。発注は3四半期続けて減っています。"
    - speaker: Investor
      text_en: "And our base case has them growing. How bad could it get?"
      text_ja: "こちらの基本シナリオでは、その顧客は伸びる想定でしたね。最悪でどのくらいですか。"
    - speaker: Consultant
      text_en: "In our sensitivity analysis, losing them takes fifteen percent off the top line and nearly a third off profit. No synergy makes up for that."
      text_ja: "感応度分析では、この顧客を失うと売上高が15%、利益は3分の1近く減ります。どんなシナジーでも埋められません。"
    - speaker: Investor
      text_en: "Are you telling me to walk away?"
      text_ja: "降りろということですか。"
    - speaker: Consultant
      text_en: "Not yet. I'd ask the seller for a call with that customer. If they refuse, the valuation should assume that customer is lost."
      text_ja: "まだそこまでは申しません。売り手に、その顧客との面談を求めましょう。断られた場合は、その顧客を失う前提で企業価値を評価すべきです。"
    - speaker: Investor
      text_en: "I'll ask first thing tomorrow. Send me a one-pager with both cases."
      text_ja: "明日の朝一番で依頼します。両方のケースを1枚にまとめて送ってください。"
- slug: one-more-small-request
  title: 追加の依頼にどう応じるか
  scene: 最終報告まであと3週間。クライアントから、契約にない調査を頼まれます。
  lines:
    - speaker: Client
      text_en: "The president loved the interim report. Could you just add Vietnam and Indonesia to the market sizing?"
      text_ja: "社長が中間報告をとても気に入っていました。市場規模の推計に、ベトナムとインドネシアもちょっと足してもらえますか。"
    - speaker: Engagement Manager
      text_en: "I'm glad to hear that. The statement of work only covers Thailand, though, and each country takes about two weeks."
      text_ja: "それは何よりです。ただ、作業範囲記述書の対象はタイのみでして、1か国あたり2週間ほどかかります。"
    - speaker: Client
      text_en: "Can't you extrapolate from what you've already got?"
      text_ja: "今ある結果から推定できませんか。"
    - speaker: Engagement Manager
      text_en: "Only roughly, because the regulations are so different. May I ask what he wants it for?"
      text_ja: "規制が大きく異なるため、ごく粗いものになります。社長は何にお使いになるご予定でしょうか。"
    - speaker: Client
      text_en: "He expects the board to ask why we're starting with Thailand."
      text_ja: "取締役会で、なぜタイから始めるのかと聞かれそうだと言っていまして。"
    - speaker: Engagement Manager
      text_en: "Then a ballpark figure from desk research should do. We have the bandwidth for that if we drop one of the competitor profiles."
      text_ja: "それでしたら、公開情報に基づく概算値で足りるはずです。競合分析を1社分減らせば、対応する余力がございます。"
    - speaker: Client
      text_en: "Drop the smallest one. And that stays within the fixed fee?"
      text_ja: "一番小さい会社を外しましょう。それなら固定報酬の範囲内ですね。"
    - speaker: Engagement Manager
      text_en: "Yes. If the board wants a full study, we can prepare a proposal for a follow-on project."
      text_ja: "はい。取締役会が本格的な調査をご希望でしたら、継続案件としてご提案書を用意いたします。"
    - speaker: Client
      text_en: "That works. Put the change in the minutes so we're both covered."
      text_ja: "それで結構です。お互いのために、変更点は議事録に残しておいてください。"
