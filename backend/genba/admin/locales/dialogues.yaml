description:
  ja: 業界の場面を再現した、音声つきの会話です。
  en: Scenes from each industry, with audio.
new: { ja: 会話を追加, en: New dialogue }
search: { ja: タイトルやセリフで検索, en: Search titles and lines }
reorder_hint:
  ja: 検索語を入れずに業界で絞り込むと、並べ替えができます。
  en: To reorder, filter by an industry without a search.
line:
  ja: セリフ {number}
  en: Line {number}
add_line: { ja: セリフを追加, en: Add a line }
removal:
  ja: すぐにアプリから消えます。あとから復元できます。
  en: The dialogue leaves the app at once. You can restore it later.
guide:
  ja: 話し手は2人、セリフは8〜12行が目安です。セリフの追加・移動・削除は、「保存」を押すまで反映されません。
  en: Write 8 to 12 lines for two speakers. Adding, moving and removing lines takes effect when you save.
