description:
  ja: アプリで公開中のコンテンツと、手を入れたい箇所の一覧です。
  en: What is in the app now, and what needs attention.
content: { ja: 業界別のコンテンツ, en: Content per industry }
free_words: { ja: 無料の単語, en: Free words }
healthy: { ja: 問題なし, en: No problems }
no_words: { ja: 単語なし, en: No words }
no_free_words: { ja: 無料の単語なし, en: No free words }
problem_count:
  ja: '要確認 {count:,}件'
  en: '{count:,} problems'
  en_one: 1 problem
scheduled_count:
  ja: '公開予定の記事 {count:,}件'
  en: '{count:,} scheduled articles'
  en_one: 1 scheduled article
problems: { ja: 確認が必要な単語, en: Validation problems }
problem: { ja: 内容, en: Problem }
no_problems: { ja: すべての単語がチェックを通過しています。, en: Every word passes the checks. }
missed_words: { ja: よく間違えられる単語, en: Most missed words }
wrong_answers: { ja: 誤答数, en: Wrong answers }
learners: { ja: 人数, en: Learners }
no_missed_words: { ja: 学習者の誤答はまだありません。, en: No learner has answered wrongly yet. }
missing_words: { ja: 辞書にない記事中の単語, en: Article words missing from the dictionary }
word: { ja: 単語, en: Word }
occurrences: { ja: 出現回数, en: Occurrences }
find_articles: { ja: 記事を見る, en: Find articles }
add_entry: { ja: 辞書に追加, en: Add entry }
no_missing_words:
  ja: 公開中の記事の単語は、すべて辞書で引けます。
  en: The dictionary covers every published article.
