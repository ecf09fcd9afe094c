<!doctype html>
<html lang="gl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Xeira</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #27332a;
      }
      #root {
        display: flex;
      }

      /* On a wide window the app, and its sheets, stay the shape of a phone. */
      #root,
      [data-vaul-drawer] {
        max-width: 430px;
        margin-inline: auto;
      }

      /* A phone's sheet has no padding of its own, and dims all that is behind it. */
      [data-vaul-drawer] {
        padding: 8px 0 0 !important;
        outline: none;
        box-shadow: 0 0 0 200vmax #0007;
      }
      [data-vaul-overlay] {
        background: none !important;
      }

      .xeira-map .leaflet-marker-icon {
        background: none;
        border: none;
      }
    </style>
  </head>
  <body>
    <div id="root"><p style="margin: auto; font: 16px sans-serif; color: #fff">Xeira…</p></div>
  </body>
</html>
