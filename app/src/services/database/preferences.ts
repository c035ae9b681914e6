import { tryParse } from '@tidecall/core/base-schemas';
import type * as v from 'valibot';
import type { Database } from './database';

/** Declared once, beside the feature that owns it: `{ key: 'language', schema: v.picklist(...) }`. */
export interface Preference<Value> {
  key: string;
  schema: v.GenericSchema<unknown, Value>;
}

export interface Preferences {
  /** Undefined when nothing that fits the schema is stored. */
  get<Value>(preference: Preference<Value>): Value | undefined;
  /** `get` sees the value at once; the promise says when it is on disk. Undefined removes it. */
  set<Value>(preference: Preference<Value>, value: NoInfer<Value> | undefined): Promise<void>;
  removeWhere(predicate: (key: string, json: string) => boolean): Promise<void>;
}

export async function loadPreferences(database: Database): Promise<Preferences> {
  const rows = await database.all<{ key: string; json: string }>('SELECT * FROM preferences');
  const values = new Map<string, unknown>(rows.map(({ key, json }) => [key, JSON.parse(json)]));

  function removeValue(key: string) {
    values.delete(key);
    return database.run('DELETE FROM preferences WHERE key = ?', [key]);
  }

  return {
    get: ({ key, schema }) => (values.has(key) ? tryParse(schema, values.get(key)) : undefined),
    set({ key }, value) {
      if (value === undefined) return removeValue(key);
      values.set(key, value);
      return database.run('REPLACE INTO preferences VALUES (?, ?)', [key, JSON.stringify(value)]);
    },
    async removeWhere(predicate) {
      const matches = [...values].filter(([key, value]) => predicate(key, JSON.stringify(value)));
      await Promise.all(matches.map(([key]) => removeValue(key)));
    },
  };
}
