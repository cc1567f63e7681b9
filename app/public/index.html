<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icons/apple-touch.png" />
    <style id="expo-reset">
      /* The app fills the window, and scrolls inside its own screens. */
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
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
