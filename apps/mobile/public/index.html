<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/icon-180.png" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        color-scheme: dark;
        background: #0e0724;
        color: #f6eedf;
      }
      body {
        overflow: hidden;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #4a3785 transparent;
      }
      :focus-visible {
        outline: 2px solid #f8e7b4;
        outline-offset: 2px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
        caret-color: #e6c27a;
      }
      textarea {
        field-sizing: content;
      }
      ::selection {
        background: #6a4fb8;
      }
    </style>
  </head>
  <body>
    <noscript>Rüya Defteri’ni açmak için tarayıcında JavaScript açık olmalı.</noscript>
    <div id="root"></div>
  </body>
</html>
