/** Listeners, and the means to call them. */
type Signal<Value> = {
  subscribe: (listener: (value: Value) => void) => () => void;
  emit: (value: Value) => void;
};

export const createSignal = <Value = void>(): Signal<Value> => {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: value => [...listeners].forEach(listener => listener(value)),
  };
};
