required: { ja: 入力してください。, en: Fill in this field. }
too_long:
  ja: '{count:,}文字以内で入力してください。'
  en: 'Use at most {count:,} characters.'
choice: { ja: 一覧から選択してください。, en: Choose one from the list. }
time:
  ja: '{min_year}年から{max_year}年までの日時を入力してください。'
  en: Enter a date and time from {min_year} to {max_year}.
token_missing: { ja: 英字か数字を含めてください。, en: Include a letter or a digit. }
separator:
  ja: 縦線（｜）は使わず、1行に1つずつ入力してください。
  en: Put each one on its own line, without a vertical bar.
not_speakable:
  ja: 英語の文字で入力してください。日本語は読み上げられません。
  en: Use English letters. The voice cannot read Japanese.
slug:
  ja: 半角の英小文字・数字・ハイフンで入力してください。
  en: Use lower-case letters, digits and hyphens.
slug_duplicate:
  ja: この識別名は、削除済みのものを含むほかの業界で使われています。
  en: Another industry, possibly a removed one, has this identifier.
title_duplicate:
  ja: 同じタイトルのユニットがこの業界にあります。
  en: This industry already has a unit with this title.
headword_duplicate:
  ja: 「{headword}」はこの業界に登録済みです。
  en: This industry already has “{headword}”.
entry_duplicate:
  ja: 同じ見出し語と品詞の項目が登録済みです。
  en: The dictionary already has this headword with this part of speech.
distractor_unknown:
  ja: 「{headword}」はこの業界の単語にありません。
  en: “{headword}” is not a word of this industry.
distractor_overlaps:
  ja: 「{headword}」は、正解またはほかの選択肢と意味が重なります。
  en: The meaning of “{headword}” overlaps the answer or another choice.
speaker_count:
  ja: 話し手は2人にしてください。同じ人の名前は同じ表記にそろえます。
  en: A dialogue needs exactly two speakers. Spell each name the same way in every line.
parent_removed:
  ja: 先に、所属するグループ・業界・ユニットを復元してください。
  en: First restore the group, industry or unit that it belongs to.
recording_format:
  ja: このファイルはMP3またはWAVの音声として読み込めません。
  en: This file is not MP3 or WAV audio.
recording_sample_rate:
  ja: このサンプリング周波数には対応していません。44.1 kHzか48 kHzで保存し直してください。
  en: This sample rate is not supported. Save the recording at 44.1 or 48 kHz.
recording_too_long:
  ja: 録音は{max_seconds}秒以内にしてください。
  en: A recording can be at most {max_seconds} seconds long.
recording_silent: { ja: この録音には音が入っていません。, en: This recording is silent. }
