// Photos in memory, for the demo.

export function createMemoryStore() {
  const files = new Map();
  return {
    put: async (key, bytes) => void files.set(key, bytes),
    get: async (key) => files.get(key),
    remove: async (key) => void files.delete(key),
  };
}
