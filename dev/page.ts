import { html } from 'hono/html';

export type Markup = ReturnType<typeof html>;

/** The plain frame of the stand-ins' own pages. It loads nothing from elsewhere. */
export function page(title: string, body: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          body {
            font:
              16px/1.4 system-ui,
              sans-serif;
            max-width: 60rem;
            margin: auto;
            padding: 1rem;
            color: #1c2733;
            background: #f5f7fa;
          }
          h1 {
            font-size: 1.4rem;
            color: #14508c;
          }
          article {
            background: #fff;
            border: 1px solid #d5dce5;
            border-radius: 8px;
            padding: 0.75rem 1rem;
            margin: 0.5rem 0;
          }
          form {
            display: inline-flex;
            flex-wrap: wrap;
            gap: 0.5rem;
            margin: 0.25rem 0.5rem 0.25rem 0;
          }
          form.column {
            display: flex;
            flex-direction: column;
          }
          button,
          input,
          textarea {
            font: inherit;
            padding: 0.5rem 0.75rem;
            border: 1px solid #8796a8;
            border-radius: 6px;
            background: #fff;
          }
          button {
            cursor: pointer;
            text-align: left;
            color: #14508c;
          }
          small {
            display: block;
            color: #55657a;
          }
        </style>
      </head>
      <body>
        <h1>${title}</h1>
        ${body}
      </body>
    </html>`;
}
