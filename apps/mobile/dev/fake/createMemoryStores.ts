import type { Services } from '../../src/services/Services';

type Stores = Pick<Services, 'storage' | 'tokens'>;

const TOKEN_KEY = 'tsuyanote-stand-in-token';

/** `beforeWrite` may throw, to simulate a full disk or a crash. */
export function createMemoryStores(
  values = new Map<string, string>(),
  beforeWrite = (): void => undefined,
): Stores {
  const set = async (key: string, value: string): Promise<void> => {
    beforeWrite();
    values.set(key, value);
  };
  const removeMany = async (keys: readonly string[]): Promise<void> => {
    for (const key of keys) {
      beforeWrite();
      values.delete(key);
    }
  };

  return {
    storage: {
      keys: async () => [...values.keys()],
      getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
      set,
      removeMany,
    },
    tokens: {
      read: async () => values.get(TOKEN_KEY) ?? null,
      write: (token) => set(TOKEN_KEY, token),
      clear: () => removeMany([TOKEN_KEY]),
    },
  };
}
