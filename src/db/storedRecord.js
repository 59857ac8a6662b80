import * as v from 'valibot';

const jsonObjectSchema = v.fallback(v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.unknown())), {});

/**
 * One JSON object under `key` in AsyncStorage. Every entry of the object `schema` must have a `v.fallback`, so that a
 * missing or corrupt field costs that field only.
 */
export function createStoredRecord(storage, key, schema) {
  return {
    load: async () => v.parse(schema, v.parse(jsonObjectSchema, await storage.getItem(key))),
    save: (record) => storage.setItem(key, JSON.stringify(v.parse(schema, record))),
  };
}
