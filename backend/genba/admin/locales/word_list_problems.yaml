# One message per `ImportProblemCode`, and the word rules that an import words differently.
file_empty:
  ja: ファイルに単語がありません。見出し行の下に、1行に1語ずつ入力してください。
  en: The file has no words. Enter one word per row below the header.
file_too_large:
  ja: ファイルが{limit} MBを超えています。いくつかに分けて取り込んでください。
  en: The file is larger than {limit} MB. Split it into several files.
file_unreadable:
  ja: ファイルが壊れているか、対応していない形式です。Excelで「Excel ブック（.xlsx）」または「CSV UTF-8」として保存し直してください。
  en: The file is damaged or in an unsupported format. Save it again as an Excel workbook (.xlsx) or as CSV UTF-8.
workbook_unsupported:
  ja: 古い形式（.xls）やパスワード付きのブックは読み込めません。パスワードなしの .xlsx で保存し直してください。
  en: This is an old (.xls) or password-protected workbook. Save it as .xlsx without a password.
workbook_too_large:
  ja: ブックの展開後のサイズが{limit} MBを超えています。単語のシートだけを新しいブックにコピーしてください。
  en: The workbook unpacks to more than {limit} MB. Copy only the sheet of words into a new workbook.
sheet_ambiguous:
  ja: 単語リストのシートが複数あります（{names}）。取り込むシート以外を非表示にするか、削除してください。
  en: Several sheets hold a word list ({names}). Hide or delete all but the one to import.
too_many_rows:
  ja: 行数が上限の{limit}行を超えています。いくつかに分けて取り込んでください。
  en: The file has more than {limit} rows. Split it into several files.
quote_unbalanced:
  ja: 引用符（"）の対応が取れていないか、セルが長すぎます。Excelで開いて保存し直してください。
  en: A quotation mark (") is unbalanced, or a cell is far too long. Open the file in Excel and save it again.
columns_unrecognized:
  ja: 列の見出しを認識できません（{names}）。「英単語」と「意味」の見出しを付けるか、テンプレートを使ってください。
  en: These columns were not recognised ({names}). Name them “headword” and “meaning”, or start from the template.
column_duplicate:
  ja: 同じ項目の列が複数あります（{names}）。どちらかを削除するか、見出しを変えてください。
  en: Two columns hold the same field ({names}). Delete or rename one of them.
column_missing:
  ja: 新しい単語にはこの列が必要ですが、ファイルにありません。列の見出しをテンプレートに合わせてください。
  en: New words need this column, but the file lacks it. Name the columns as the template does.
too_many_cells:
  ja: 見出し行よりセルが多くなっています。カンマなどの区切り文字を含むセルは、引用符（"）で囲んでください。
  en: The row has more cells than the header. Put quotation marks (") around a cell that contains the separator.
cell_converted:
  ja: Excelがこのセルを日付・数値・エラー（{value}）に変換しています。セルの書式を「文字列」にして入力し直してください。
  en: Excel turned this cell into a date, a number or an error ({value}). Format it as Text and type it again.
cell_too_long:
  ja: '{limit}文字以内で入力してください。'
  en: Use at most {limit} characters.
id_invalid:
  ja: 書き出したファイルのIDではありません。新しい単語のIDは空欄にしてください。
  en: This is not an exported ID. Leave the cell empty for a new word.
id_duplicate:
  ja: '{other_row}行目と同じIDです。行をコピーして単語を追加するときは、IDを空欄にしてください。'
  en: Row {other_row} has the same ID. When you copy a row to add a word, empty its ID.
id_in_other_industry:
  ja: 別の業界の単語のIDです。ファイルを確認してください。この業界にも追加する場合は、IDを空欄にします。
  en: This ID belongs to a word of another industry. Check the file, or empty the ID to add a copy here.
industry_mismatch:
  ja: 「{value}」は取り込み先の業界と異なります。ファイルは業界ごとに分けてください。
  en: “{value}” is not the industry that you are importing into. Use one file per industry.
part_of_speech_unknown:
  ja: 「{value}」は使えません。名詞・動詞・形容詞・副詞・フレーズのどれかにするか、空欄にしてください。
  en: “{value}” is not supported. Use noun, verb, adjective, adverb or phrase, or leave the cell empty.
headword_duplicate:
  ja: 「{value}」が、ほかの行か登録済みの単語と重複しています。意味が複数あるときは、1行にまとめて「|」で区切ってください。
  en: “{value}” is also in another row or another stored word. Put its meanings in one row, separated by “|”.
