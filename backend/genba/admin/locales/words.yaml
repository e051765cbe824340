description:
  ja: 業界で絞り込むと、Excelでまとめて更新できます。
  en: Filter by an industry to update its list from a spreadsheet.
new: { ja: 単語を追加, en: New word }
add_another: { ja: 同じユニットに単語を追加, en: Add a word to the same unit }
search: { ja: 見出し語や意味で検索, en: Search headwords and meanings }
reorder_hint:
  ja: 検索語を入れずに業界とユニットで絞り込むと、並べ替えができます。
  en: To reorder, filter by an industry and a unit without a search.
import: { ja: 取り込む, en: Import }
export: { ja: 書き出す, en: Export }
distractor:
  ja: 誤答 {number}
  en: Distractor {number}
problems:
  ja: 保存されている内容に、確認が必要な点があります。
  en: The saved word needs attention.
removal:
  ja: すぐにアプリから消え、単語数にも含まれなくなります。学習記録は残り、あとから復元できます。
  en: The word leaves the app and its counts at once. Learners keep their progress, and you can restore it later.
guide:
  ja: 見出し語を直しても、学習記録はそのまま残ります。別の単語に入れ替えるときは、この単語を削除して新しく追加してください。
  en: Correcting a headword keeps learners' progress. To replace it with a different word, remove this one and add the other.
