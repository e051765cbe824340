# One message per `WordProblemCode`.
headword_missing: { ja: 見出し語には英字か数字が必要です。, en: The headword needs a letter or a digit. }
meanings_missing: { ja: 意味を1つ以上入力してください。, en: Enter at least one meaning. }
part_of_speech_unknown: { ja: この品詞は使えません。, en: This part of speech is not supported. }
headword_duplicate: { ja: 同じ見出し語がこの業界にあります。, en: This industry already has this headword. }
headword_not_ascii:
  ja: 見出し語に、英語キーボードで入力できない文字があります。
  en: The headword has characters that an English keyboard lacks.
headword_too_long: { ja: 見出し語が5語以上あります。, en: The headword has more than four words. }
tts_text_missing: { ja: 略語や記号には読み上げテキストが必要です。, en: An acronym or a symbol needs a spoken text. }
tts_text_not_ascii:
  { ja: 読み上げテキストは半角英数字で入力してください。, en: The spoken text must use English letters. }
example_lacks_headword: { ja: 例文に見出し語が含まれていません。, en: The example does not contain the headword. }
example_incomplete: { ja: 例文と例文の訳の片方がありません。, en: The example or its translation is missing. }
first_meaning_duplicate: { ja: 最初の意味がほかの単語と同じです。, en: Another word has the same first meaning. }
too_few_distractors:
  ja: 誤答の選択肢が3つに満たないため、出題されません。
  en: The word is not asked, because it has fewer than three distractors.
too_few_free_distractors:
  ja: 無料の単語だけでは誤答の選択肢が3つに満たないため、無料ユーザーには出題されません。
  en: Free learners are not asked the word, because the free words give it fewer than three distractors.
