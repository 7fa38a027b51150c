<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Planogram</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/app-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Planogram needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
