import type { ReactNode } from 'react';

import { renderToStaticMarkup } from 'react-dom/server';

import { PALETTES } from '@/constants/colors';

const { paper, card, border, ink, secondInk, moss, onMoss, outline } = PALETTES.light;

const STYLE_SHEET = `
  body { max-width: 56rem; margin: 0 auto; padding: 1.5rem; font: 15px/1.5 system-ui, sans-serif; color: ${ink}; background: ${paper}; }
  h1, h2 { font-family: Georgia, serif; }
  h2 { margin-top: 2rem; font-size: 1.15rem; color: ${moss}; }
  form { display: flex; flex-wrap: wrap; align-items: end; gap: 0.5rem; }
  label { display: grid; gap: 0.25rem; }
  input, button { min-height: 2.75rem; box-sizing: border-box; font: inherit; }
  input { padding: 0 0.75rem; border: 1.5px solid ${outline}; border-radius: 0.75rem; background: none; }
  button { padding: 0 1.25rem; border: 0; border-radius: 2rem; font-weight: 600; color: ${onMoss}; background: ${moss}; cursor: pointer; }
  td { padding: 0.15rem 0; vertical-align: top; }
  td:first-child { padding-right: 1rem; font-weight: 600; }
  small { display: block; color: ${secondInk}; }
  img { width: min(12rem, 45%); aspect-ratio: 215 / 297; margin: 0.5rem 0.5rem 0 0; border: 1px solid ${border}; }
  .card { display: block; margin-bottom: 0.75rem; padding: 0.75rem 1rem; border: 1px solid ${border}; border-radius: 1rem; color: inherit; background: ${card}; text-decoration: none; }
`;

export function renderHtmlPage(title: string, content: ReactNode): string {
  const page = (
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <link rel="icon" href="data:," />
        <style>{STYLE_SHEET}</style>
      </head>
      <body>
        <h1>{title}</h1>
        {content}
      </body>
    </html>
  );
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}
