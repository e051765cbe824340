description:
  ja: 学習者が最初に選ぶ業界と、そのグループです。
  en: The industries that learners choose from, in their groups.
new: { ja: 業界を追加, en: New industry }
search: { ja: 名前やキーワードで検索, en: Search names and keywords }
reorder_hint: { ja: 検索を解除すると、並べ替えができます。, en: Clear the search to reorder. }
new_group: { ja: グループを追加, en: New group }
add_member: { ja: このグループに業界を追加, en: Add an industry to this group }
icon_in_use: { ja: '{icon}（{industry}と同じ）', en: '{icon} (as in {industry})' }
word_list: { ja: 単語リスト, en: Word list }
removal:
  ja: この中の業界・ユニット・単語・会話・記事も、すぐにアプリから消えます。学習記録は残り、あとから復元できます。
  en: Everything in it leaves the app at once. Learners keep their progress, and you can restore it later.
guide:
  ja: グループは業界をまとめる見出しで、単語は持ちません。業界を追加したら、Excelの単語リストを取り込むと、ユニットと単語をまとめて登録できます。
  en: A group is a heading for industries and holds no words. After adding an industry, import a spreadsheet to create its units and words in one step.
