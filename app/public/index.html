<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0b0b10" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0b0b10;
        color-scheme: dark;
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid #f5f5f7;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
