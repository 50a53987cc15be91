<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0a1215;
        color: #f4f8f6;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #3a4a47 transparent;
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid #7cf5c5;
        outline-offset: -1px;
      }
      @media (prefers-reduced-motion: no-preference) {
        @keyframes sheet-rise {
          from {
            opacity: 0;
            transform: translateY(32px);
          }
        }
      }
    </style>
  </head>
  <body>
    <noscript>กรุณาเปิดใช้ JavaScript · Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
