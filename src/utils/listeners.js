export function createListeners() {
  const listeners = new Set();
  return {
    isEmpty: () => listeners.size === 0,
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    add(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
