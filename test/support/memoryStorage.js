/** The part of AsyncStorage's interface that the outbox and the read cache use, over the Map `rows`. */
export const createMemoryStorage = (rows = new Map()) => ({
  rows,
  getAllKeys: async () => [...rows.keys()].sort(),
  getItem: async (key) => rows.get(key) ?? null,
  multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
  async setItem(key, value) {
    rows.set(key, value);
  },
  async removeItem(key) {
    rows.delete(key);
  },
  multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
});
