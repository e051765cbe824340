back_office: { ja: コンテンツ管理, en: Back office }
skip: { ja: 本文へ移動, en: Skip to content }
navigation: { ja: メインメニュー, en: Main menu }
breadcrumbs: { ja: 現在の位置, en: Breadcrumbs }
sections:
  overview: { ja: 概要, en: Overview }
  industries: { ja: 業界, en: Industries }
  units: { ja: ユニット, en: Units }
  words: { ja: 単語, en: Words }
  dialogues: { ja: 会話, en: Dialogues }
  articles: { ja: 記事, en: Articles }
  dictionary: { ja: 辞書, en: Dictionary }
to_overview: { ja: 概要へ戻る, en: Go to the overview }
errors:
  not_found:
    title: { ja: ページが見つかりません, en: Page not found }
    text: { ja: アドレスをご確認ください。, en: Check the address. }
  expired:
    title: { ja: ログインの有効期限が切れました, en: Your session has expired }
    text:
      ja: 変更は保存されていません。ブラウザの「戻る」で入力内容をコピーしてから、ページを開き直してください。
      en: Nothing was saved. Go back to copy what you typed, then reload the page.
  too_large:
    title: { ja: ファイルが大きすぎます, en: The file is too large }
    text: { ja: 20 MB以下のファイルを選んでください。, en: Go back and choose a file of at most 20 MB. }
  unavailable:
    title: { ja: ただいま利用できません, en: Temporarily unavailable }
    text: { ja: しばらくしてから再読み込みしてください。, en: Reload the page in a moment. }
  invalid:
    title: { ja: この操作は実行できません, en: This request could not be processed }
    text: { ja: 前のページに戻って、もう一度お試しください。, en: Go back and try again. }
