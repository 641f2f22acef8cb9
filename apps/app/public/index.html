<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#12382B" />
    <meta name="mobile-web-app-capable" content="yes" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <title>Visitor Sign</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#f7f8f6, #0d1512);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Visitor Sign needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
