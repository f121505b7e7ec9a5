import { escape } from 'html-escaper';

import { SPREADSHEET_NS, XML_DECLARATION } from './xml';

/** What XML can't hold or would alter, and an underscore that Excel would read as an escape. */
const NEEDS_ESCAPE = /[^\t\n\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]|_(?=x[\da-fA-F]{4})/gu;

function escapeForExcel(text: string): string {
  return text.replace(
    NEEDS_ESCAPE,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

/** A workbook's text. A cell that points here is text to Excel, whatever it looks like. */
export class SharedStrings {
  private readonly indexes = new Map<string, number>();

  indexOf(text: string): number {
    const index = this.indexes.get(text) ?? this.indexes.size;
    this.indexes.set(text, index);
    return index;
  }

  /** Written out, since the builder is slow on Hermes. */
  toXml(): string {
    const items = [...this.indexes.keys()].map((text) => {
      const space = /^\s|\s$|\n/.test(text) ? ' xml:space="preserve"' : '';
      return `<si><t${space}>${escape(escapeForExcel(text))}</t></si>`;
    });
    return `${XML_DECLARATION}<sst xmlns="${SPREADSHEET_NS}">${items.join('')}</sst>`;
  }
}
