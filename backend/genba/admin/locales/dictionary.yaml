description:
  ja: 記事の単語をタップしたときに表示される、全業界共通の辞書です。
  en: The general dictionary that opens when a learner taps a word in an article.
new: { ja: 項目を追加, en: New entry }
search: { ja: 見出し語や語義で検索, en: Search headwords and definitions }
exact: { ja: 見出し語（完全一致）, en: Exact headword }
reorder_hint:
  ja: 見出し語（完全一致）で絞り込むと、品詞の表示順を変えられます。
  en: Filter by an exact headword to reorder its parts of speech.
source: { ja: 出典, en: Source }
sources:
  core: { ja: 標準辞書, en: Core }
  ejdict: { ja: EJDict, en: EJDict }
  editor: { ja: 編集者, en: Editor }
forms: { ja: この項目が表示される語形, en: Forms that find this entry }
same_headword: { ja: 同じ見出し語の項目, en: Entries with this headword }
removal:
  ja: 辞書に表示されなくなります。あとから復元できます。
  en: The entry no longer answers look-ups. You can restore it later.
guide:
  ja: 見出し語は原形で、品詞ごとに1項目ずつ登録します。業界の単語は自動で辞書に表示されるので、登録は不要です。
  en: Enter the base form, with one entry per part of speech. Industry words appear in the dictionary without an entry.
