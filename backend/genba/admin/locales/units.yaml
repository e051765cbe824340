description:
  ja: 仕事の場面ごとの単語のまとまりです。無料かプレミアムかはユニットごとに決めます。
  en: Sets of words, one per work situation. Each is free or Premium.
new: { ja: ユニットを追加, en: New unit }
search: { ja: タイトルで検索, en: Search titles }
reorder_hint:
  ja: 検索語を入れずに業界で絞り込むと、並べ替えができます。
  en: To reorder, filter by an industry without a search.
words: { ja: このユニットの単語, en: Words in this unit }
removal:
  ja: このユニットの単語も、すぐにアプリから消えます。学習記録は残り、あとから復元できます。
  en: Its words leave the app at once too. Learners keep their progress, and you can restore it later.
guide:
  ja: 「予約」「チェックイン」のように場面をタイトルにし、20語前後にまとめます。業界を変えると、単語も一緒に移動します。
  en: Name a unit after a situation, such as reservations or check-in, and give it about 20 words. Its words move with it to another industry.
