export function createEmitter() {
  const listeners = new Set();
  return {
    hasListeners: () => listeners.size > 0,
    emit: value => Promise.all([...listeners].map(listener => listener(value))),
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
