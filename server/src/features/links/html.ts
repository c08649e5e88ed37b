import escapeHtml from 'escape-html';

/** Markup that is safe to insert as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | Html[];

function serializeValue(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** Template tag that escapes every interpolated string, so that users' text stays text. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(serializeValue)) };
}
