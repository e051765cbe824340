name_ja: { ja: 名前（日本語）, en: Name in Japanese }
name_en: { ja: 名前（英語）, en: Name in English }
parent_id: { ja: グループ, en: Group }
icon_name: { ja: アイコン, en: Icon }
slug: { ja: 識別名, en: Identifier }
search_aliases: { ja: 検索キーワード, en: Search keywords }
industry_id: { ja: 業界, en: Industry }
unit_id: { ja: ユニット, en: Unit }
title: { ja: タイトル, en: Title }
is_free: { ja: 無料で公開する, en: Free for everyone }
headword: { ja: 見出し語, en: Headword }
part_of_speech: { ja: 品詞, en: Part of speech }
meanings_ja: { ja: 意味, en: Meanings }
example_en: { ja: 例文, en: Example }
example_ja: { ja: 例文の訳, en: Translation of the example }
distractors: { ja: 誤答の選択肢, en: Distractors }
tts_text: { ja: 読み上げテキスト, en: Spoken text }
recording_id: { ja: 録音, en: Recording }
example_recording_id: { ja: 例文の録音, en: Recording of the example }
scene: { ja: 場面, en: Scene }
lines: { ja: セリフ, en: Lines }
speaker: { ja: 話し手, en: Speaker }
text_en: { ja: 英文, en: English }
text_ja: { ja: 日本語訳, en: Japanese }
title_ja: { ja: タイトル（日本語）, en: Title in Japanese }
level: { ja: レベル, en: Level }
published_at: { ja: 公開日時（日本時間）, en: Publication time (Japan time) }
body: { ja: 本文, en: Text }
definitions_ja: { ja: 語義, en: Definitions }
irregular_forms: { ja: 不規則な変化形, en: Irregular forms }
hints:
  slug:
    ja: 半角の英小文字・数字・ハイフン（例：real-estate）。あとから変更できません。
    en: Lower-case letters, digits and hyphens, such as real-estate. It cannot be changed later.
  search_aliases:
    ja: 1行に1つ。よみがなや別名を入れると、アプリの業界検索で見つかります。
    en: One per line. Readings and other names let learners find the industry.
  is_free:
    ja: オフにすると、プレミアム会員だけが学習できます。
    en: When this is off, only Premium learners can study it.
  meanings_ja:
    ja: 1行に1つ。1行目がクイズの選択肢になります。
    en: One per line. The first is the answer in quizzes.
  distractors:
    ja: 同じ業界の見出し語を指定すると、その意味が4択クイズの誤答に優先して使われます。空欄は自動で選ばれます。
    en: Name headwords of the same industry to use their meanings as the wrong choices. Empty ones are chosen automatically.
  tts_text:
    ja: 合成音声が読み間違えるときに入力します（例：ROI → R O I）。同じ業界の例文と会話にも使われます。
    en: Fill this in when the synthesised voice misreads the headword (ROI → R O I). It also applies in the industry's examples and dialogues.
  line_tts_text:
    ja: 合成音声が読み間違えるときに、セリフ全体を読み方どおりに入力します。
    en: When the synthesised voice misreads the line, type the whole line as it should be read.
  published_at:
    ja: 未来の日時にすると、その時刻にアプリに公開されます。
    en: With a future time, the article reaches the app when that time passes.
  body:
    ja: 改行で段落を分けます。書式やHTMLは使えません。
    en: Start a new line for each paragraph. There is no formatting.
  definitions_ja:
    ja: 1行に1つ。よく使う語義から順に入力します。
    en: One per line, the most frequent first.
  irregular_forms:
    ja: 1行に1つ（例：went、gone）。規則的な変化形は自動で登録されます。
    en: One per line, such as went and gone. Regular forms are added automatically.
