<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Sorrel preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      /* The rules below make browser controls look as they do on a phone. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        min-width: 0;
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
      }
      div:has(+ div + input[role='switch']) {
        height: 100% !important;
        border-radius: 16px !important;
      }
      div:has(+ input[role='switch']) {
        width: 27px !important;
        height: 27px !important;
        margin: 2px !important;
        background-color: white !important;
      }
      div:has(+ input[role='switch']:checked) {
        margin-left: -29px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
