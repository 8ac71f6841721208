<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F5F4F0" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#101317" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <link rel="manifest" href="/app.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#f5f4f0, #101317);
      }
      #root {
        display: flex;
      }
      /* An inactive screen keeps its layout, because a virtualized list measured at zero height loses its position. */
      [aria-hidden='true']:has(main) {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Questa app richiede JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
