/** HTML that is safe to insert. Any plain string that goes into `markup` is escaped. */
export type Markup = { readonly html: string };

type Content = string | number | Markup | false | null | readonly Content[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

const render = (content: Content): string => {
  if (content === false || content === null) return '';
  if (typeof content !== 'object') return String(content).replace(/[&<>"']/g, (mark) => ENTITIES[mark] ?? mark);
  return 'html' in content ? content.html : content.map(render).join('');
};

// Not named `html`, which Prettier would reformat, adding spaces to text that keeps its line breaks.
export const markup = (parts: TemplateStringsArray, ...values: Content[]): Markup => ({
  html: parts.reduce((page, part, index) => page + render(values[index - 1] ?? null) + part),
});
