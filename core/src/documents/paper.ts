import { html, render, trusted, type Content, type Markup } from './html';
import { PAPER_STYLE } from './paper-style';

/** A label and its value. An empty value prints as a line to fill in. */
export type Field = readonly [label: string, value: Content];

export interface Column<Row> {
  head: string;
  cell: (row: Row) => string | number;
  /** Figures are right-aligned and never wrap; names keep a readable width. */
  kind?: 'figure' | 'name';
  total?: string;
}

export function paperDocument(title: string, sheets: Content): string {
  // prettier-ignore
  return render(html`<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${title}</title><style>${trusted(PAPER_STYLE)}</style></head>
<body>${sheets}</body></html>`);
}

/** Starts a new page, under a two-sided head. */
export function sheet(head: { issuer: Content; title: string; subtitle: string }, body: Content): Markup {
  return html`<section class="sheet">
    <header class="head">
      <div class="issuer">${head.issuer}</div>
      <div class="subject">
        <h1>${head.title}</h1>
        <p>${head.subtitle}</p>
      </div>
    </header>
    ${body}
  </section>`;
}

export const BLANK_LINE = html`<span class="blank"></span>`;

export function fieldGrid(fields: readonly Field[], split: 'halves' | 'thirds' | 'quarters' | 'row'): Markup {
  // prettier-ignore
  const cells = fields.map(([label, value]) => html`<div><dt>${label}</dt><dd>${value === '' ? BLANK_LINE : value}</dd></div>`);
  return html`<dl class="fields ${split}">${cells}</dl>`;
}

export function notice(lines: readonly string[]): Content {
  return lines.length > 0 && html`<div class="notice">${lines.map((line) => html`<p>${line}</p>`)}</div>`;
}

export function note(text: string): Markup {
  return html`<p class="note">${text}</p>`;
}

const KIND_CLASSES = { figure: trusted(' class="figure"'), name: trusted(' class="name"'), plain: null };

/** The caption is part of the head, so that a page that continues the table says whose it is. */
// prettier-ignore
export function ruledTable<Row>(caption: string, columns: readonly Column<Row>[], rows: readonly Row[]): Markup {
  const line = (text: (column: Column<Row>) => string | number): Markup[] =>
    columns.map((column) => html`<td${KIND_CLASSES[column.kind ?? 'plain']}>${text(column)}</td>`);
  return html`<table>
<thead><tr class="caption"><th colspan="${columns.length}">${caption}</th></tr>
<tr>${columns.map(({ head, kind }) => html`<th${KIND_CLASSES[kind ?? 'plain']}>${head}</th>`)}</tr></thead>
<tbody>${rows.map((row) => html`<tr>${line(({ cell }) => cell(row))}</tr>`)}
${columns.some(({ total }) => total) && html`<tr class="total">${line(({ total }) => total ?? '')}</tr>`}
</tbody></table>`;
}
