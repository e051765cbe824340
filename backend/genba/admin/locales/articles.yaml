description:
  ja: 速読用の記事です。すべて無料で、公開日時の新しい順に並びます。
  en: Articles for speed reading. All are free, and the newest comes first.
new: { ja: 記事を追加, en: New article }
search: { ja: タイトルや本文で検索, en: Search titles and text }
title_en: { ja: タイトル（英語）, en: Title in English }
level:
  ja: レベル {level}
  en: Level {level}
word_count: { ja: 語数, en: Words }
words:
  ja: '{count:,}語'
  en: '{count:,} words'
  en_one: 1 word
publication: { ja: 公開, en: Publication }
published: { ja: 公開中, en: Published }
scheduled: { ja: 公開予定, en: Scheduled }
preview: { ja: プレビュー, en: Preview }
removal:
  ja: すぐにアプリから消えます。学習者のブックマークは残り、あとから復元できます。
  en: The article leaves the app at once. Learners keep their bookmarks, and you can restore it later.
guide:
  ja: 語数の目安は、レベル1から順に200・300・450・600・750語です。「プレビュー」を押すと、保存せずに語数と見え方を確認できます。
  en: Levels 1 to 5 have about 200, 300, 450, 600 and 750 words. Preview shows the word count and the layout without saving.
