/** Markup that is safe to insert. Plain strings are always text. */
export type Html = { markup: string };

type HtmlContent = string | Html | null | readonly HtmlContent[];

const CHARACTER_MARKUP: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\n': '<br>',
};

function toMarkup(content: HtmlContent): string {
  if (content === null) return '';
  if (typeof content === 'string') {
    return content.replace(/[&<>"\n]/g, (character) => CHARACTER_MARKUP[character] ?? character);
  }
  return 'markup' in content ? content.markup : content.map(toMarkup).join('');
}

/** Template tag that escapes interpolated strings and keeps their line breaks. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  const parts = literals.map((literal, index) => literal + toMarkup(values[index] ?? null));
  return { markup: parts.join('') };
}
