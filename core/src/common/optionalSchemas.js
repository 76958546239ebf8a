/** Builds the schema of a field that may be left out or null, as many JSON libraries send it. Null gives `nullValue`. */
export function createOptionalSchema(schema, nullValue) {
  return schema
    .nullable()
    .transform((value) => value ?? nullValue)
    .optional();
}

/** Builds the schema of a field that is `defaultValue` when it is left out or null. */
export function createDefaultedSchema(schema, defaultValue) {
  return createOptionalSchema(schema, defaultValue).default(defaultValue);
}
