<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tuckaway preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        font-family:
          -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A browser would drag the picture out of the page, where a phone swipes. */
      img {
        -webkit-user-drag: none;
      }
      /* A phone keeps a covered screen laid out. Taken out of the layout, a list loses its place. */
      #root [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      #root:empty::before {
        content: "Starting Tuckaway. The first build takes a minute.";
        margin: auto;
        font: 14px system-ui;
        color: gray;
      }
      .dev-handle {
        position: fixed;
        z-index: 9999;
        top: 45%;
        left: 0;
        width: 8px;
        height: 44px;
        padding: 0;
        border: 0;
        border-radius: 0 6px 6px 0;
        background: #f59e0b;
        opacity: 0.6;
        cursor: pointer;
      }
      .dev-dialog {
        color-scheme: light dark;
        width: 300px;
        padding: 16px;
        border: 1px solid gray;
        border-radius: 12px;
        font: 14px system-ui;
      }
      .dev-dialog form {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
      }
      .dev-dialog :is(strong, label, select, textarea, [type="text"]) {
        width: 100%;
      }
      .dev-dialog :is(button, select, textarea, [type="text"]) {
        padding: 6px 8px;
        border: 1px solid gray;
        border-radius: 8px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <!-- Metro cannot bundle SQLite's WebAssembly build. -->
    <script defer src="/sqlite-wasm/jswasm/sqlite3.js"></script>
    <script
      defer
      src="/dev/index.bundle?platform=web&dev=true&transform.reactCompiler=true"
    ></script>
  </body>
</html>
