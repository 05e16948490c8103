/** AsyncStorage in memory. As on iOS and in a browser, several keys are written one by one. */
export function createMemoryStorage(entries = []) {
  const data = new Map(entries);
  const storage = {
    data,
    /** How many more keys may be written or removed before storage starts refusing. */
    writesLeft: Infinity,
    unreadable: false,
    async getAllKeys() {
      if (storage.unreadable) throw new Error('Storage cannot be read');
      return [...data.keys()];
    },
    multiGet: async (keys) => keys.map((key) => [key, data.get(key) ?? null]),
  };
  const eachWrite = (action) => async (items) =>
    items.forEach((item) => {
      if (storage.writesLeft <= 0) throw new Error('Storage is full');
      storage.writesLeft -= 1;
      action(item);
    });
  storage.multiSet = eachWrite(([key, text]) => data.set(key, text));
  storage.multiRemove = eachWrite((key) => data.delete(key));
  return storage;
}
