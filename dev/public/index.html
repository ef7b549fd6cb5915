<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chalklane</title>
    <style>
      html {
        height: 100%;
        color-scheme: light dark;
        background: light-dark(#dde4e8, #05090a);
      }
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        box-shadow: 0 0 32px rgb(0 0 0 / 15%);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* Covered screens keep their layout, as on a phone, or their lists lose the scroll position. */
      div[style*='display: none']:is([aria-hidden='true'], :has(> [aria-hidden='true'])) {
        display: flex !important;
        visibility: hidden;
      }
      * {
        scrollbar-width: none;
      }
      /* A multiline input grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
