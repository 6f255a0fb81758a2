<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f5f2ff, #1f1c31);
      }
      #root {
        display: flex;
        max-width: 480px;
        margin: 0 auto;
      }
    </style>
  </head>
  <body>
    <noscript>Pore Score needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
