import { WRITER_LABELS, type Writer } from '@ruya/core';

/** HTML that is safe as it stands. Only `markup` makes it. */
export interface Markup {
  readonly html: string;
}

type Value = Markup | string | number | null | undefined | false | Value[];

function render(value: Value): string {
  if (Array.isArray(value)) return value.map(render).join('');
  if (value === null || value === undefined || value === false) return '';
  if (typeof value === 'object') return value.html;
  return String(value).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** A template in which every value is text, unless it is itself markup. */
export const markup = (parts: TemplateStringsArray, ...values: Value[]): Markup => ({
  html: String.raw({ raw: parts }, ...values.map(render)),
});

/** One record on the page. */
export const entry = (label: string, title: string | null, body: Value): Markup =>
  markup`<article><p class="label">${label}</p>${title && markup`<h3>${title}</h3>`}${body}</article>\n`;

/** Nothing where there is no text. */
export const passage = (heading: string | null, text: string | null, look?: 'hers' | 'motto'): Value =>
  text && markup`${heading && markup`<h4>${heading}</h4>`}<p class="${look}">${text}</p>`;

export const byline = (writer: Writer | null): Value =>
  writer && markup`<small>${WRITER_LABELS[writer]}</small>`;
