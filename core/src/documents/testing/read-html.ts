import { unescape } from 'html-escaper';

/** The words of each page, without its drawings. */
export function sheetTexts(html: string): string[] {
  return html
    .split('<section class="sheet">')
    .slice(1)
    .map((sheet) => sheet.replace(/<svg.*?<\/svg>/gs, '').replace(/<[^>]*>/g, ' '))
    .map((words) => unescape(words).replace(/\s+/g, ' ').trim());
}

export function tagNames(html: string): Set<string> {
  return new Set([...html.matchAll(/<(\w+)/g)].map(([, name]) => name));
}
