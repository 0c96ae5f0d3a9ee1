import { LightColors } from '../constants/theme';
import { html } from './html';

/** `columns` are `{ title, isNumeric? }`, and each row is an array of cell values. */
export function renderDocumentTable({ columns, rows }) {
  const getCellClass = (index) => (columns[index].isNumeric ? 'numeric' : '');
  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ title }, index) => html`<th class="${getCellClass(index)}">${title}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map((cell, index) => html`<td class="${getCellClass(index)}">${cell}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

/** `totals` are `{ name, value }`; the last one is emphasized. */
export function renderDocumentTotals(totals) {
  return html`<div class="totals">
    ${totals.map(({ name, value }) => html`<p><span>${name}</span><span>${value}</span></p>`)}
  </div>`;
}

/**
 * Returns the HTML of a printable document. `details` are `{ name, value }` pairs under the title,
 * shown when they have a value. `body` is built with the `html` tag.
 */
export function renderDocument({ companyName, title, details, body }) {
  const { primary, surface, text, textSecondary, border } = LightColors;
  const page = html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          @page {
            margin: 14mm;
          }
          html {
            color-scheme: light;
            background: ${surface};
          }
          body {
            margin: 20px;
            font:
              13px/1.45 -apple-system,
              Roboto,
              Helvetica,
              sans-serif;
            color: ${text};
            overflow-wrap: break-word;
          }
          header {
            padding-bottom: 12px;
            border-bottom: 3px solid ${primary};
          }
          header p {
            margin: 0;
            font-weight: 700;
            color: ${primary};
          }
          h1 {
            margin: 2px 0 0;
            font-size: 24px;
          }
          h2 {
            margin: 20px 0 4px;
            font-size: 14px;
          }
          dl {
            display: grid;
            grid-template-columns: auto 1fr;
            gap: 4px 20px;
            margin: 16px 0;
          }
          dt,
          th,
          small {
            color: ${textSecondary};
          }
          dd {
            margin: 0;
            font-weight: 600;
            white-space: pre-line;
          }
          table {
            width: 100%;
            border-collapse: collapse;
          }
          tr {
            break-inside: avoid;
          }
          th,
          td {
            padding: 7px 0 7px 10px;
            border-bottom: 1px solid ${border};
            text-align: left;
            vertical-align: top;
          }
          th:first-child,
          td:first-child {
            padding-left: 0;
          }
          .numeric {
            text-align: right;
            white-space: nowrap;
          }
          .totals {
            width: 260px;
            margin: 12px 0 0 auto;
            break-inside: avoid;
          }
          .totals p {
            display: flex;
            justify-content: space-between;
            margin: 4px 0;
          }
          .totals p:last-child {
            font-size: 18px;
            font-weight: 700;
          }
        </style>
      </head>
      <body>
        <header>
          <p>${companyName}</p>
          <h1>${title}</h1>
        </header>
        <dl>
          ${details
            .filter(({ value }) => value)
            .map(
              ({ name, value }) =>
                html`<dt>${name}</dt>
                  <dd>${value}</dd>`,
            )}
        </dl>
        ${body}
      </body>
    </html>`;
  return String(page);
}
