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
        overscroll-behavior: none;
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
      /* A browser would take a drag for a scroll, or for a swipe to the previous page. */
      [role='slider'] {
        touch-action: none;
      }
      ::cue {
        font: 500 max(15px, 4.2vmin) / 1.35 system-ui;
      }
      video::-webkit-media-text-track-container {
        translate: 0 -4%;
        transition: translate 160ms;
      }
      /* Subtitles lie between the controls and their shade, clear of the bars. A small box has room for only one. */
      #shown-controls {
        z-index: auto;
        & > :last-child,
        & ~ * {
          z-index: 1;
        }
      }
      :has(> #shown-controls) video::-webkit-media-text-track-container {
        z-index: 1;
        @container (orientation: landscape) {
          translate: 0 calc(-88px - max(8px, env(safe-area-inset-bottom)));
        }
        @container (height < 300px) {
          opacity: 0;
        }
      }
      /* Without a layer of its own, Chromium paints the shade twice behind controls that have faded back in. */
      :is(#shown-controls, #faded-controls) > :first-child {
        will-change: opacity;
      }
      #faded-controls {
        cursor: none;
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid #f5f5f7;
        outline-offset: -2px;
      }
      /* A card's picture would cover its outline, so its ring is drawn on top, clear of its words. */
      #root :is(button, [role='link']):focus-visible:has(img) {
        outline-color: transparent;
        &::after {
          content: '';
          position: absolute;
          inset: 0 -4px;
          border: 2px solid #f5f5f7;
          border-radius: 8px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
