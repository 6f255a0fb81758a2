import { html, type Html } from './html';

export interface Operator {
  name: string;
  /** How to write to them, as a phrase that follows "write to". */
  contact: Html;
}

export interface Page {
  title: string;
  body(operator: Operator): Html;
}

export function renderPage(page: Page, operator: Operator): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title} · Pore Score</title>
        <style>
          :root {
            color-scheme: light dark;
            --page: #f5f2ff;
            --card: #ffffff;
            --text: #423b5c;
            --link: #6250c8;
          }
          @media (prefers-color-scheme: dark) {
            :root {
              --page: #1f1c31;
              --card: #2c2845;
              --text: #f5f2ff;
              --link: #c4baff;
            }
          }
          body {
            max-width: 42rem;
            margin: 0 auto;
            padding: 1rem;
            background: var(--page);
            color: var(--text);
            font:
              1rem/1.5 system-ui,
              sans-serif;
            overflow-wrap: anywhere;
          }
          main {
            padding: 0.25rem 1.25rem 1rem;
            border-radius: 1.5rem;
            background: var(--card);
          }
          h2 {
            margin: 1.5rem 0 0;
            font-size: 1.125rem;
          }
          ul,
          ol {
            padding-left: 1.25rem;
          }
          a {
            color: var(--link);
          }
          nav a {
            display: inline-block;
            padding: 0.7rem 0.6rem;
          }
        </style>
      </head>
      <body>
        <main>
          <h1>${page.title}</h1>
          ${page.body(operator)}
        </main>
        <nav aria-label="More about Pore Score">
          <a href="/">Pore Score</a>
          <a href="/terms">Terms</a>
          <a href="/privacy">Privacy</a>
          <a href="/support">Support</a>
          <a href="/delete-account">Delete your account</a>
        </nav>
      </body>
    </html>`.source;
}
