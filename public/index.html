<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        overflow: hidden;
      }
      /* A number that is ready to be overwritten is washed in its own ink, as on a phone. */
      input::selection {
        background: color-mix(in srgb, currentColor 16%, transparent);
      }
      /* html2pdf lays each document out, unseen, over the whole app. */
      .html2pdf__overlay {
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <noscript>Stone Measuring Cad needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
