/** Markup that is safe to send. Only the `html` tag makes it, so people's text always stays text. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | Html[] | string | false | undefined;

function markupOf(part: Part): string {
  if (part instanceof Html) return part.markup;
  if (Array.isArray(part)) return part.map(markupOf).join('');
  return part ? part.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`) : '';
}

export const html = (strings: TemplateStringsArray, ...parts: Part[]): Html =>
  new Html(String.raw({ raw: strings }, ...parts.map(markupOf)));
