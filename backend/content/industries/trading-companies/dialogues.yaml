- slug: twenty-dollars-apart
  title: あと20ドルの交渉
  scene: 化学品の営業担当が、タイの買い手と樹脂の価格を詰めています。
  lines:
    - speaker: Buyer
      text_en: "Thanks for the quotation, Mr. Mori. To be honest, 1,200 dollars per metric ton is over our budget."
      text_ja: "森さん、お見積もりをありがとうございます。正直なところ、トン当たり1,200ドルは予算オーバーです。"
      tts_text: "Thanks for the quotation, Mister Mori. To be honest, twelve hundred dollars per metric ton is over our budget."
    - speaker: Trader
      text_en: "I see. May I ask what your target price is?"
      text_ja: "そうですか。ご希望価格を伺ってもよろしいでしょうか。"
    - speaker: Buyer
      text_en: "Twenty dollars less. Another supplier has already offered that."
      text_ja: "あと20ドル下です。別の仕入先からはすでにその値段が出ています。"
    - speaker: Trader
      text_en: "Is that with the same lead time? We have the material in stock and can ship next week."
      text_ja: "納期も同じでしょうか。弊社は在庫がございますので、来週船積みできます。"
    - speaker: Buyer
      text_en: "No, they need six weeks. That's why I'm still talking to you."
      text_ja: "いえ、向こうは6週間かかります。だからこうしてお話ししているんです。"
    - speaker: Trader
      text_en: "Then could we meet halfway? If you take sixty tons instead of forty, I can give you a volume discount of ten dollars."
      text_ja: "では、歩み寄りませんか。40トンではなく60トンお引き取りいただければ、10ドルの数量値引きが可能です。"
    - speaker: Buyer
      text_en: "Sixty is possible. Are the payment terms negotiable, too?"
      text_ja: "60トンなら可能です。支払条件も相談できますか。"
    - speaker: Trader
      text_en: "Not at this price, I'm afraid. But I can make it a firm offer, valid until noon tomorrow."
      text_ja: "あいにく、この価格では難しいです。ただ、明日の正午まで有効なファームオファーとしてお出しできます。"
    - speaker: Buyer
      text_en: "Fair enough. Put it in writing, and you'll have our purchase order in the morning."
      text_ja: "いいでしょう。書面で頂ければ、明朝には注文書をお送りします。"
- slug: amending-the-credit
  title: 信用状の条件が契約と違う
  scene: 受渡担当が、届いた信用状の問題点をバングラデシュの輸入者に伝えます。
  lines:
    - speaker: Trader
      text_en: "We received your letter of credit this morning, but two points don't match the sales contract."
      text_ja: "今朝、信用状を受領しましたが、売買契約書と異なる点が2つございます。"
    - speaker: Importer
      text_en: "Really? My bank prepared it. What's wrong?"
      text_ja: "本当ですか。銀行が作ったのですが、どこが違いますか。"
    - speaker: Trader
      text_en: "It doesn't allow partial shipment, and it expires on June 10. The second lot won't be ready until the fifteenth."
      text_ja: "分割船積みが不可で、有効期限が6月10日です。2ロット目は15日まで用意できません。"
    - speaker: Importer
      text_en: "Just ship as planned. If there's a discrepancy, I'll accept it. You know me."
      text_ja: "予定どおり積んでください。ディスクレがあっても受けますよ。長い付き合いでしょう。"
    - speaker: Trader
      text_en: "I do, and I appreciate it. But the issuing bank could still refuse to pay, so I can't get approval to ship."
      text_ja: "もちろん信頼しております。ただ、発行銀行が支払いを拒む可能性があり、船積みの社内承認が下りないのです。"
    - speaker: Importer
      text_en: "The bank charges me every time I amend it."
      text_ja: "変更するたびに銀行に手数料を取られるんですよ。"
    - speaker: Trader
      text_en: "Then let's fix everything at once. Allow partial shipment, make June 30 the latest shipment date, and have it expire three weeks later so we can present documents."
      text_ja: "では一度で済ませましょう。分割船積みを可とし、船積期限を6月30日、有効期限は書類を呈示できるようその3週間後にしていただけますか。"
    - speaker: Importer
      text_en: "All right. Send me the exact wording. Can you still load the first lot on Friday?"
      text_ja: "分かりました。正確な文言を送ってください。1ロット目は金曜日に積めますか。"
    - speaker: Trader
      text_en: "Yes, if the change reaches us by Wednesday. I'll send the shipping advice as soon as it sails."
      text_ja: "水曜日までに変更通知が届けば可能です。出港次第、船積通知をお送りします。"
- slug: off-spec-sesame
  title: 届いたごまが規格外
  scene: 食料部の担当者が、海外の輸出業者に品質クレームを申し入れます。
  lines:
    - speaker: Trader
      text_en: "I'm sorry to say that three of the ten containers of sesame are off-spec. The moisture is over nine percent."
      text_ja: "残念ながら、ごま10コンテナのうち3本が規格外でした。水分が9%を超えています。"
    - speaker: Exporter
      text_en: "That can't be right. Our certificate of analysis says six."
      text_ja: "そんなはずはありません。こちらの分析証明書では6%です。"
    - speaker: Trader
      text_en: "The end user tested it twice, and an independent inspector got the same result. The containers had no leaks."
      text_ja: "需要家が2回検査し、第三者検査人も同じ結果でした。コンテナに水漏れはありません。"
    - speaker: Exporter
      text_en: "Which lot? If it's the last one, we packed it just after the rain started."
      text_ja: "どのロットですか。最後のものなら、雨が降り出した直後に詰めました。"
    - speaker: Trader
      text_en: "Yes, the last one. We have to lodge a claim by Friday, but we'd like to resolve this amicably."
      text_ja: "はい、最後のロットです。金曜日までにクレームを提起しなければなりませんが、円満に解決したいと考えています。"
    - speaker: Exporter
      text_en: "So would we. Shipping it back would cost a fortune. Can they still use it?"
      text_ja: "こちらも同じです。積み戻しには大金がかかります。まだ使えそうですか。"
    - speaker: Trader
      text_en: "They'll take delivery if it's dried right away and passes a mold test. That will cost four thousand dollars."
      text_ja: "すぐに乾燥させ、カビの検査に合格すれば引き取るそうです。費用は4,000ドルです。"
    - speaker: Exporter
      text_en: "Could we offset that against the next shipment? Cash is short until the new crop comes in."
      text_ja: "次回の船積み分と相殺できませんか。新穀が入るまで資金に余裕がなくて。"
    - speaker: Trader
      text_en: "That's fine. Please send a credit note today, and let's test every lot before loading from now on."
      text_ja: "結構です。本日中にクレジットノートをお送りください。今後は船積み前に全ロットを検査しましょう。"
- slug: unnamed-end-user
  title: 需要家を明かさない注文
  scene: 機械部の担当者が、初めての取引先から急ぎの出荷を求められています。
  lines:
    - speaker: Reseller
      text_en: "We're ready to place an order for both machines, with full advance payment. Can you ship this month?"
      text_ja: "2台とも発注する用意があります。全額前払いします。今月中に出荷できますか。"
    - speaker: Trader
      text_en: "Thank you. These are dual-use machines, so we need an export license first. Who is the end user?"
      text_ja: "ありがとうございます。軍民両用の機械ですので、まず輸出許可が必要です。最終需要家はどちらでしょうか。"
    - speaker: Reseller
      text_en: "I'd rather not say. If I give you the name, you might bypass us."
      text_ja: "それは伏せておきたいですね。名前を教えたら、直接取引されるかもしれません。"
    - speaker: Trader
      text_en: "I understand. We can sign a nondisclosure agreement and promise not to approach them for sales."
      text_ja: "ご懸念は分かります。秘密保持契約を結び、先方に営業をかけないとお約束できます。"
    - speaker: Reseller
      text_en: "Couldn't you just put our name on the form?"
      text_ja: "書類にはうちの名前を書いておけばいいのでは。"
    - speaker: Trader
      text_en: "No, we can't. We have to screen the company that will actually use them and get an end-use statement from it."
      text_ja: "それはできません。実際に使用する会社を規制リストと照合し、その会社から最終用途誓約書を頂く必要があります。"
    - speaker: Reseller
      text_en: "And if my customer refuses?"
      text_ja: "客先が断ったらどうなりますか。"
    - speaker: Trader
      text_en: "Then we'll have to turn down the order. We make no exceptions on export control."
      text_ja: "その場合はご注文をお断りせざるを得ません。輸出管理に例外は設けておりません。"
    - speaker: Reseller
      text_en: "All right. Send me the forms, and I'll speak to them."
      text_ja: "分かりました。書式を送ってください。先方に話してみます。"
    - speaker: Trader
      text_en: "I will. Please don't remit any money until our review is complete."
      text_ja: "お送りします。弊社の審査が終わるまで、ご送金はお控えください。"
- slug: joint-venture-terms
  title: 合弁の条件を詰める
  scene: ホーチミン市。駐在員が、現地の食品会社のオーナーと出資条件を協議します。
  lines:
    - speaker: Owner
      text_en: "I like the joint venture plan, but my family won't give up control. Thirty percent is the most we can offer."
      text_ja: "合弁の計画には賛成ですが、一族は経営権を手放しません。お渡しできるのは30%までです。"
    - speaker: Expatriate
      text_en: "We can accept a minority stake. We would need a board seat, though, and a veto right on major decisions."
      text_ja: "少数出資でも結構です。ただし、取締役1名の派遣枠と重要事項の拒否権は必要です。"
    - speaker: Owner
      text_en: "I don't want to call Tokyo every time I buy a truck."
      text_ja: "トラックを買うたびに東京へ電話するのはごめんですよ。"
    - speaker: Expatriate
      text_en: "I wouldn't want that either. It would only cover large loans, new shares and changes to the dividend."
      text_ja: "私も同感です。対象は多額の借入、新株の発行、配当の変更に限ります。"
    - speaker: Owner
      text_en: "And what do you bring besides money? A bank could lend me that."
      text_ja: "資金のほかに何を提供してくれますか。お金なら銀行でも借りられます。"
    - speaker: Expatriate
      text_en: "A sales channel. We'd sign an offtake agreement for half the output. The feasibility study shows you'd break even on that alone."
      text_ja: "販路です。生産量の半分について長期引取契約を結びます。事業化調査では、それだけで収支が均衡します。"
    - speaker: Owner
      text_en: "That changes things. Can we sign next month?"
      text_ja: "それなら話は別です。来月調印できますか。"
    - speaker: Expatriate
      text_en: "We can sign a memorandum of understanding. The final contract is subject to due diligence and internal approval."
      text_ja: "覚書でしたら可能です。最終契約はデューデリジェンスと社内決裁が条件となります。"
    - speaker: Owner
      text_en: "Then send your accountants. We'll have the books ready."
      text_ja: "では会計士をよこしてください。帳簿を用意しておきます。"
