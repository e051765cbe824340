<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Genba English</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* Phones never start a line with a small kana or a long-vowel mark. */
        line-break: strict;
      }
      #root {
        display: flex;
      }
      /* A phone keeps a covered screen laid out. At `display: none` its rows measure 0, so its list mounts them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      /* A desktop window shows the app at a phone's width. The transform makes modals fit it too. */
      @media (min-width: 600px) {
        html {
          background: #d8d2c0;
        }
        body {
          max-width: 430px;
          margin: 0 auto;
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
