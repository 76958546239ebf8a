const textEncoder = new TextEncoder();

/** Returns undefined when `text` is null or not JSON. */
export function parseJsonOrUndefined(text) {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
}

export function countJsonBytes(value) {
  return textEncoder.encode(JSON.stringify(value)).length;
}

/**
 * Serializes `items` as JSON arrays of about `maxLength` characters; a longer item gets an array of its own.
 * Returns `[{ items, text }]`.
 */
export function packJsonArrays(items, maxLength) {
  const groups = [];
  let group;
  for (const item of items) {
    const text = JSON.stringify(item);
    if (!group || group.length + text.length > maxLength) {
      group = { items: [], texts: [], length: 0 };
      groups.push(group);
    }
    group.items.push(item);
    group.texts.push(text);
    group.length += text.length;
  }
  return groups.map((packed) => ({ items: packed.items, text: `[${packed.texts.join(',')}]` }));
}
