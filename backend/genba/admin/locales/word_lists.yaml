title: { ja: 単語リストの取り込み, en: Import a word list }
word_count:
  ja: '登録済み {total}語'
  en: '{total} words'
  en_one: '{total} word'
upload:
  heading: { ja: ファイルを選ぶ, en: Choose a file }
  label: { ja: 単語リスト（Excel・CSV・TSV）, en: 'Word list (Excel, CSV or TSV)' }
  hint:
    ja: '{rows}行・{size} MBまで。次の画面で内容を確認するまで、何も変更されません。'
    en: Up to {rows} rows and {size} MB. Nothing changes until you confirm on the next page.
  submit: { ja: 内容を確認する, en: Preview changes }
export:
  heading: { ja: 今のリストを直す, en: Edit the current list }
  text:
    ja: 書き出したファイルにはID列があり、見出し語を直しても学習者の記録が引き継がれます。
    en: An exported file has an ID column, so learners keep their progress when you correct a headword.
  xlsx: { ja: Excelで書き出す, en: Export to Excel }
template:
  heading: { ja: 新しいリストを作る, en: Start a new list }
  text:
    ja: 見出し行だけが入ったExcelファイルです。英単語と意味があれば取り込めます。
    en: An Excel file with only the header row. Words and meanings are enough.
  download: { ja: テンプレートをダウンロード, en: Download the template }
guide:
  heading: { ja: 使える列, en: Columns }
  text: { ja: 順番は自由です。ない列は変更されません。, en: In any order. An absent column changes nothing. }
  header: { ja: 見出し, en: Header }
  content: { ja: 内容, en: Content }
  required: { ja: 必須, en: Required }
  columns:
    headword: { ja: 英語の単語やフレーズ。「英単語」でも使えます。, en: The English word or phrase. }
    meanings_ja:
      ja: 複数あるときは「|」かセル内の改行で区切ります。
      en: In Japanese. Separate several with “|” or line breaks.
    unit_title: { ja: 新しい名前はプレミアムのユニットとして作成されます。, en: A new title creates a Premium unit. }
    part_of_speech: { ja: 名詞・動詞・形容詞・副詞・フレーズ, en: 'Noun, verb, adjective, adverb or phrase.' }
    example_en: { ja: 見出し語を含む英文, en: An English sentence with the headword. }
    example_ja: { ja: 例文の日本語訳, en: The example in Japanese. }
    tts_text: { ja: 略語の読み方（例：R O I）, en: 'How to say an acronym, such as R O I.' }
    id: { ja: 書き出したままにします。新しい単語は空欄です。, en: Keep it as exported. Empty for a new word. }
# Each label is also a recognised header name.
columns:
  unit_title: { ja: ユニット, en: Unit }
  headword: { ja: 見出し語, en: Headword }
  part_of_speech: { ja: 品詞, en: Part of speech }
  meanings_ja: { ja: 意味, en: Meanings }
  example_en: { ja: 例文, en: Example }
  example_ja: { ja: 例文の訳, en: Example translation }
  tts_text: { ja: 読み上げテキスト, en: Spoken text }
  id: { ja: ID, en: ID }
  industry: { ja: 業界, en: Industry }
preview:
  title: { ja: 取り込む内容の確認, en: Review the import }
  subtitle:
    ja: '{file_name}・{total}行'
    en: '{file_name} · {total} rows'
    en_one: '{file_name} · {total} row'
  tabs: { ja: 内容の内訳, en: Parts of the import }
  has_errors:
    ja: エラーが{count}件あるため、取り込めません。ファイルを直して、もう一度選んでください。
    en: '{count} errors prevent this import. Correct the file and choose it again.'
    en_one: An error prevents this import. Correct the file and choose it again.
  no_changes:
    ja: ファイルの単語は、すべて登録済みの内容と同じです。
    en: Every word in the file matches the stored list.
  remove_missing:
    ja: ファイルにない{count}語を削除する
    en: Remove the {count} words that are not in the file
    en_one: Remove the word that is not in the file
  confirm_hint:
    ja: 取り込むと、すぐにアプリに反映されます。
    en: Learners get the changes as soon as you import.
  confirm: { ja: この内容で取り込む, en: Import }
  choose_again: { ja: ファイルを選び直す, en: Choose another file }
  empty: { ja: 該当する単語はありません。, en: There are no such words. }
  row: { ja: 行, en: Row }
  column: { ja: 列, en: Column }
  cause: { ja: 内容, en: Problem }
  before: { ja: 変更前, en: Before }
  after: { ja: 変更後, en: After }
  empty_cell: { ja: （空欄）, en: (empty) }
  new_unit: { ja: 新規・プレミアム, en: New · Premium }
tabs:
  errors: { ja: エラー, en: Errors }
  changed: { ja: 変更, en: Changed }
  added: { ja: 追加, en: Added }
  restored: { ja: 復元, en: Restored }
  warnings: { ja: 注意, en: Warnings }
  missing: { ja: ファイルにない単語, en: Not in the file }
  unchanged: { ja: 変更なし, en: Unchanged }
tab_descriptions:
  errors: { ja: 行番号はExcelの表示と同じです。, en: Rows are numbered as in Excel. }
  changed: { ja: 学習者の記録は引き継がれます。, en: Learners keep their progress on these words. }
  added: { ja: 各ユニットの最後に追加されます。, en: These go to the end of their units. }
  restored:
    {
      ja: 削除済みの単語を、学習者の記録とともに戻します。,
      en: 'These removed words come back, with learners’ progress.',
    }
  warnings: { ja: このままでも取り込めます。, en: These do not prevent the import. }
  missing: { ja: 削除を選ばない限り、そのまま残ります。, en: These stay unless you choose to remove them. }
  unchanged: { ja: 登録済みの内容と同じです。, en: These match the stored words. }
row_location: { ja: '{number}行目', en: 'Row {number}' }
ignored_columns: { ja: '次の列は取り込みません：{names}', en: 'These columns are not imported: {names}' }
new_units:
  ja: 新しいユニット{count}件はプレミアムで作成されます：{titles}
  en: '{count} new units start as Premium: {titles}'
  en_one: 'A new unit starts as Premium: {titles}'
summary:
  ja: 追加 {added:,}・変更 {changed:,}・復元 {restored:,}・削除 {removed:,}・変更なし {unchanged:,}
  en: '{added:,} added, {changed:,} changed, {restored:,} restored, {removed:,} removed, {unchanged:,} unchanged'
imported: { ja: '取り込みました（{summary}）。', en: 'Imported: {summary}.' }
review_units:
  ja: 新しいユニットはプレミアムです。無料にするには、ユニットを開いてください。
  en: New units are Premium. Open a unit to make it free.
previewed: { ja: '確認のみで、保存していません（{summary}）。', en: 'Preview only, nothing saved: {summary}.' }
preview_outdated:
  ja: 確認中に単語リストが更新されたため、まだ取り込んでいません。最新の内容をもう一度確認してください。
  en: The word list changed while you were reviewing, so nothing was imported. Review this updated preview.
upload_not_found:
  ja: このファイルは取り込み済みか、確認の期限が切れています。
  en: That file has already been imported, or its preview has expired.
