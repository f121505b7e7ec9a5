import { escape } from 'html-escaper';

/** Markup that is safe as it stands, with content between its parts. A plain string is always escaped. */
export interface Markup {
  readonly parts: readonly string[];
  readonly contents: readonly Content[];
}

export type Content = Markup | string | number | false | null | readonly Content[];

export function html(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return { parts, contents };
}

/** For markup that holds none of the user's text, or has escaped it. */
export function trusted(markup: string): Markup {
  return { parts: [markup], contents: [] };
}

function collect(content: Content, texts: string[]): void {
  if (typeof content === 'string') texts.push(escape(content));
  else if (typeof content === 'number') texts.push(String(content));
  else if (content && 'parts' in content) {
    for (let i = 0; i < content.parts.length; i++) {
      texts.push(content.parts[i]);
      if (i < content.contents.length) collect(content.contents[i], texts);
    }
  } else if (content) content.forEach((each) => collect(each, texts));
}

/** Joins once, since joining each template would copy a long plan at every level of its nesting. */
export function render(content: Content): string {
  const texts: string[] = [];
  collect(content, texts);
  return texts.join('');
}
