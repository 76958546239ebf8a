import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return value || value === 0 ? escapeHtml(value) : '';
}

/**
 * A template tag that escapes every value except the results of this tag. It joins arrays, and skips falsy values
 * other than 0.
 */
export function markup(strings, ...values) {
  return new Markup(strings.reduce((source, text, index) => source + serializeValue(values[index - 1]) + text));
}

/** `css` is not escaped: pass every user value in it through `toCssString`. */
export function renderStyleElement(css) {
  return new Markup(`<style>${css}</style>`);
}

/** Returns `text` as a CSS string literal that cannot end the string or the style element. */
export function toCssString(text) {
  return `"${text.replace(/[^\w ]/gu, (character) => `\\${character.codePointAt(0).toString(16)} `)}"`;
}

/** Gives `text` its own direction, so that a right-to-left name does not reorder the text around it. */
export function isolateText(text) {
  return text && markup`<bdi>${text}</bdi>`;
}

/** Joins the truthy `parts` with a dot, isolating each. Returns '' when there are none. */
export function joinIsolated(...parts) {
  const items = parts.filter(Boolean).map((part, index) => markup`${index > 0 && ' · '}${isolateText(part)}`);
  return items.length > 0 ? markup`${items}` : '';
}
