<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="One feed across Namibian campuses, with stories, events, a marketplace and chats."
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
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout, or its lists would lose their place. See `screen-layer.web.tsx`. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
      }
      /* Two rings, dark and light, so that one of them shows on any ground. */
      [tabindex='0']:focus-visible,
      a[href]:focus-visible {
        outline: 2px solid CanvasText;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px Canvas;
      }
      :where([tabindex='0']:focus-visible) {
        border-radius: 8px;
      }
      input {
        text-overflow: ellipsis;
      }
      [role='heading']:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Student Social needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
