<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Twofold</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* Phones wrap Korean between words, and avoid a last line of one word. */
        word-break: keep-all;
        text-wrap-style: pretty;
      }
      #root {
        display: flex;
      }
      /* A multiline input grows with its text on phones. */
      textarea {
        field-sizing: content;
      }
      /* Focusing an input while a sheet slides in must not scroll the sheet container. */
      [role='dialog'] > div {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
