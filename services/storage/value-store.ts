import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/v3';

/** Written beside every value. Changing a stored shape needs a new version and a migration. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

/** Versioned JSON values in AsyncStorage. */
export interface ValueStore<Key extends string> {
  /** Resolves to null when the value is missing, damaged or does not match `schema`. */
  readValue<Schema extends z.ZodType>(key: Key, schema: Schema): Promise<z.output<Schema> | null>;
  /** Rejects when the storage is full. */
  writeValue(key: Key, value: unknown): Promise<void>;
  deleteValues(keys: Key[]): Promise<void>;
  listKeys(prefix: string): Promise<Key[]>;
}

export function createValueStore<Key extends string>(keyPrefix: string): ValueStore<Key> {
  return {
    async readValue(key, schema) {
      try {
        const json = await AsyncStorage.getItem(keyPrefix + key);
        return json === null ? null : schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
      } catch {
        return null;
      }
    },
    writeValue(key, value) {
      return AsyncStorage.setItem(
        keyPrefix + key,
        JSON.stringify({ version: FORMAT_VERSION, value }),
      );
    },
    async deleteValues(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => keyPrefix + key));
    },
    async listKeys(prefix) {
      const allKeys = await AsyncStorage.getAllKeys();
      return allKeys
        .filter((key) => key.startsWith(keyPrefix + prefix))
        .map((key) => key.slice(keyPrefix.length) as Key);
    },
  };
}
