import { escape } from 'html-escaper';

/** Markup that is safe as it stands. A plain string in a template is always escaped. */
export interface Markup {
  readonly markup: string;
}

export type Content = Markup | string | number | false | null | readonly Content[];

function render(content: Content): string {
  if (typeof content === 'string') return escape(content);
  if (typeof content === 'number') return String(content);
  if (!content) return '';
  return 'markup' in content ? content.markup : content.map(render).join('');
}

export function html(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  let markup = parts[0];
  for (let i = 0; i < contents.length; i++) markup += render(contents[i]) + parts[i + 1];
  return { markup };
}
