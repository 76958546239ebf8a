export const MAX_PAGE_ROWS = 10_000;
/** A page ends with the record that reaches this size. */
export const MAX_PAGE_BYTES = 2 * 1024 * 1024;

function serializeSection(itemsByCollection) {
  const members = [...itemsByCollection].map(([collection, items]) => `"${collection}":[${items.join(',')}]`);
  return `{${members.join(',')}}`;
}

/** One reply of a pull. It joins the JSON texts that PostgreSQL built, without parsing them. */
export class PullPage {
  sections = { changes: new Map(), removed: new Map() };
  rowCount = 0;
  byteCount = 0;

  get capacity() {
    return { maxRows: MAX_PAGE_ROWS - this.rowCount, maxBytes: MAX_PAGE_BYTES - this.byteCount };
  }

  get isFull() {
    return this.rowCount >= MAX_PAGE_ROWS || this.byteCount >= MAX_PAGE_BYTES;
  }

  add({ section, table }, jsonTexts) {
    if (jsonTexts.length === 0) return;
    const itemsByCollection = this.sections[section];
    itemsByCollection.set(table.collection, (itemsByCollection.get(table.collection) ?? []).concat(jsonTexts));
    this.rowCount += jsonTexts.length;
    for (const text of jsonTexts) this.byteCount += Buffer.byteLength(text);
  }

  /** Returns a JSON object with `fields`, followed by `changes` and `removed`. */
  serialize(fields) {
    const { changes, removed } = this.sections;
    const members = Object.entries(fields).map(([name, value]) => `"${name}":${JSON.stringify(value)}`);
    return `{${members.join(',')},"changes":${serializeSection(changes)},"removed":${serializeSection(removed)}}`;
  }
}
