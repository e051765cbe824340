title: { ja: ログイン, en: Sign in }
tagline: { ja: 現場で使う英語を、いつも最新に。, en: Keep the English of every workplace up to date. }
introduction: { ja: 編集者アカウントでログインしてください。, en: Sign in with your editor account. }
email: { ja: メールアドレス, en: E-mail address }
password: { ja: パスワード, en: Password }
help:
  ja: アカウントの発行とパスワードの再設定は、システム管理者にご依頼ください。
  en: Ask your system administrator for an account or a new password.
invalid_credentials:
  { ja: メールアドレスまたはパスワードが違います。, en: The e-mail address or the password is incorrect. }
rate_limited:
  ja: ログインの試行が多すぎます。{count}分後にもう一度お試しください。
  en: Too many attempts. Try again in {count} minutes.
  en_one: Too many attempts. Try again in a minute.
sign_out: { ja: ログアウト, en: Sign out }
