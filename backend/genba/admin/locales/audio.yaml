title: { ja: 音声, en: Audio }
headword: { ja: 見出し語の音声, en: Headword audio }
example: { ja: 例文の音声, en: Example audio }
recorded: { ja: 録音, en: Recording }
synthesised: { ja: 合成音声, en: Synthesised }
none: { ja: 音声はまだありません。, en: There is no audio yet. }
upload: { ja: 録音に差し替える（MP3・WAV）, en: Replace with a recording (MP3 or WAV) }
discard: { ja: 録音を外して合成音声に戻す, en: Go back to the synthesised voice }
