- slug: finance
  name_ja: 金融
  name_en: Finance
  icon_name: landmark
  aliases: [きんゆう]
  industries:
    - { slug: banking, name_ja: 銀行, name_en: Banking, icon_name: landmark, aliases: [ぎんこう, バンク, 信用金庫, しんようきんこ, 融資, bank] }
    - { slug: insurance, name_ja: 保険, name_en: Insurance, icon_name: umbrella, aliases: [ほけん, 生保, せいほ, 損保, そんぽ] }
    - { slug: accounting, name_ja: 会計, name_en: Accounting, icon_name: calculator, aliases: [かいけい, 経理, けいり, 監査, かんさ, 税務, ぜいむ, 簿記, ぼき] }
- slug: services
  name_ja: サービス
  name_en: Services
  icon_name: concierge-bell
  aliases: [接客, せっきゃく, hospitality]
  industries:
    - { slug: tourism, name_ja: 観光, name_en: Tourism, icon_name: map, aliases: [かんこう, 旅行, りょこう, ツアー, ガイド, インバウンド, travel] }
    - { slug: hotels, name_ja: ホテル, name_en: Hotels, icon_name: hotel, aliases: [宿泊, しゅくはく, 旅館, りょかん, フロント] }
    - { slug: dining, name_ja: 飲食, name_en: Dining, icon_name: utensils, aliases: [いんしょく, レストラン, カフェ, 外食, がいしょく, 居酒屋, いざかや, restaurant] }
- slug: retail
  name_ja: 小売
  name_en: Retail
  icon_name: store
  aliases: [こうり, 販売, はんばい]
  industries:
    - { slug: apparel, name_ja: アパレル, name_en: Apparel, icon_name: shirt, aliases: [ファッション, 衣料, いりょう, 洋服, ようふく, fashion, clothing] }
- slug: transport-and-trade
  name_ja: 運輸・貿易
  name_en: Transport and trade
  icon_name: ship
  aliases: [うんゆ]
  industries:
    - { slug: transport, name_ja: 交通, name_en: Transport, icon_name: train-front, aliases: [こうつう, 鉄道, てつどう, バス, タクシー, 駅, えき, railway] }
    - { slug: logistics, name_ja: 物流, name_en: Logistics, icon_name: truck, aliases: [ぶつりゅう, 倉庫, そうこ, 配送, はいそう, 海運, かいうん, ロジスティクス, shipping] }
    - { slug: aviation, name_ja: 航空, name_en: Aviation, icon_name: plane, aliases: [こうくう, 空港, くうこう, エアライン, 客室乗務員, airline] }
    - { slug: trading-companies, name_ja: 商社, name_en: Trading Companies, icon_name: ship, aliases: [しょうしゃ, 貿易, ぼうえき, 輸出, ゆしゅつ, 輸入, ゆにゅう, export, import] }
- slug: industry
  name_ja: 製造・建設
  name_en: Industry
  icon_name: factory
  aliases: [工業, こうぎょう]
  industries:
    - { slug: manufacturing, name_ja: 製造, name_en: Manufacturing, icon_name: factory, aliases: [せいぞう, メーカー, 工場, こうじょう, ものづくり, factory] }
    - { slug: construction, name_ja: 建設・土木, name_en: Construction and Civil Engineering, icon_name: hard-hat, aliases: [けんせつ, どぼく, 建築, けんちく, ゼネコン] }
- slug: health
  name_ja: 医療・医薬
  name_en: Health
  icon_name: heart-pulse
  aliases: [ヘルスケア]
  industries:
    - { slug: medical, name_ja: 医療, name_en: Medical, icon_name: stethoscope, aliases: [いりょう, 病院, びょういん, 看護, かんご, クリニック, hospital, nursing] }
    - { slug: pharmaceuticals, name_ja: 製薬, name_en: Pharmaceuticals, icon_name: pill, aliases: [せいやく, 医薬品, いやくひん, 薬局, やっきょく, 治験, ちけん, くすり, pharmacy] }
- slug: education
  name_ja: 教育
  name_en: Education
  icon_name: school
  aliases: [きょういく, 学校, がっこう, 先生, せんせい, teacher]
  industries:
    - { slug: primary-school, name_ja: 幼稚園・小学校, name_en: Preschool and Primary School, icon_name: backpack, aliases: [ようちえん, しょうがっこう, 保育園, ほいくえん, kindergarten, elementary] }
    - { slug: secondary-school, name_ja: 中学・高校, name_en: Secondary School, icon_name: school, aliases: [中学校, ちゅうがっこう, ちゅうがく, こうこう, 高等学校, high school] }
    - { slug: university, name_ja: 大学, name_en: University, icon_name: graduation-cap, aliases: [だいがく, 研究, けんきゅう, 留学, りゅうがく, college] }
    - { slug: cram-schools, name_ja: 塾・予備校, name_en: Cram and Prep Schools, icon_name: notebook-pen, aliases: [じゅく, よびこう, 受験, じゅけん, 家庭教師, tutoring] }
- slug: business-and-technology
  name_ja: ビジネス・テクノロジー
  name_en: Business and technology
  icon_name: briefcase-business
  aliases: []
  industries:
    - { slug: consulting, name_ja: コンサルティング, name_en: Consulting, icon_name: presentation, aliases: [コンサルタント, 経営, けいえい, 戦略, せんりゃく, strategy] }
    - { slug: it, name_ja: IT, name_en: IT, icon_name: laptop, aliases: [アイティー, エンジニア, ソフトウェア, システム, プログラマー, 開発, かいはつ, software] }
- slug: culture-and-sports
  name_ja: 文化・スポーツ
  name_en: Culture and sports
  icon_name: drama
  aliases: [ぶんか, エンタメ]
  industries:
    - { slug: music, name_ja: 音楽, name_en: Music, icon_name: music, aliases: [おんがく, ミュージック, ライブ, コンサート, レコード] }
    - { slug: publishing, name_ja: 出版, name_en: Publishing, icon_name: book-open-text, aliases: [しゅっぱん, 編集, へんしゅう, 書籍, しょせき, 雑誌, ざっし, マンガ, books] }
    - { slug: sports, name_ja: スポーツ, name_en: Sports, icon_name: trophy, aliases: [コーチ, トレーナー, フィットネス, 競技, きょうぎ, fitness] }
