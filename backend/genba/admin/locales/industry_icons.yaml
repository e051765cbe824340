# The icons that editors can choose. The keys are the names in test-cases/industry-icons.json.
backpack: { ja: かばん, en: Backpack }
book-open-text: { ja: 本, en: Book }
briefcase-business: { ja: ビジネスバッグ, en: Briefcase }
building: { ja: ビル, en: Building }
calculator: { ja: 電卓, en: Calculator }
car: { ja: 自動車, en: Car }
concierge-bell: { ja: 呼び鈴, en: Service bell }
drama: { ja: 演劇の仮面, en: Theatre masks }
factory: { ja: 工場, en: Factory }
flask-conical: { ja: フラスコ, en: Flask }
gamepad-2: { ja: ゲームパッド, en: Gamepad }
graduation-cap: { ja: 角帽, en: Graduation cap }
hard-hat: { ja: ヘルメット, en: Hard hat }
heart-handshake: { ja: ハートと握手, en: Handshake in a heart }
heart-pulse: { ja: ハートと心電図, en: Heartbeat }
hotel: { ja: ホテル, en: Hotel }
house: { ja: 家, en: House }
landmark: { ja: 銀行, en: Bank }
laptop: { ja: ノートパソコン, en: Laptop }
map: { ja: 地図, en: Map }
megaphone: { ja: メガホン, en: Megaphone }
music: { ja: 音符, en: Musical notes }
notebook-pen: { ja: ノートとペン, en: Notebook and pen }
pill: { ja: 薬, en: Pill }
plane: { ja: 飛行機, en: Plane }
presentation: { ja: プレゼンテーション, en: Presentation }
scale: { ja: 天びん, en: Scales }
school: { ja: 校舎, en: School }
scissors: { ja: はさみ, en: Scissors }
ship: { ja: 船, en: Ship }
shirt: { ja: シャツ, en: Shirt }
sprout: { ja: 新芽, en: Sprout }
stethoscope: { ja: 聴診器, en: Stethoscope }
store: { ja: 店舗, en: Shop }
train-front: { ja: 電車, en: Train }
trophy: { ja: トロフィー, en: Trophy }
truck: { ja: トラック, en: Truck }
umbrella: { ja: 傘, en: Umbrella }
utensils: { ja: ナイフとフォーク, en: Knife and fork }
zap: { ja: 稲妻, en: Lightning }
