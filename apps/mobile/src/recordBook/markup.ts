import { escape } from 'es-toolkit';

export type Markup = Readonly<{ html: string }>;

type Content = Markup | string | number | false | undefined | readonly Content[];

/** A template tag that escapes everything put into it, other markup aside. */
export function markup(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return { html: parts.reduce((html, part, index) => html + render(contents[index - 1]) + part) };
}

function render(content: Content): string {
  if (content === false || content === undefined) return '';
  if (typeof content !== 'object') return escape(String(content));
  return 'html' in content ? content.html : content.map(render).join('');
}
