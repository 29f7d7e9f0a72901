/** Markup that is safe to insert. Plain strings are always text. */
export type Html = { markup: string };

type HtmlContent = string | Html | null | readonly HtmlContent[];

const CHARACTER_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

function toMarkup(content: HtmlContent): string {
  if (content === null) return '';
  if (typeof content === 'string') {
    return content.replace(/[&<>"]/g, (character) => CHARACTER_ENTITIES[character] ?? character);
  }
  return 'markup' in content ? content.markup : content.map(toMarkup).join('');
}

/** Template tag that escapes every interpolated string. Attribute values need double quotes. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  const parts = literals.map((literal, index) => literal + toMarkup(values[index] ?? null));
  return { markup: parts.join('') };
}
