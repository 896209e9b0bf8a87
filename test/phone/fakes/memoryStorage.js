export const createMemoryStorage = (held = {}) => ({
  read: async (name) => held[name] ?? null,
  write: async (name, value) => void (held[name] = value),
});
