// A set of handlers to call together.

export function createSubscribers() {
  const handlers = new Set();
  return {
    /** Returns a function that takes the handler out again. */
    add(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    tell: (news) => handlers.forEach((handler) => handler(news)),
  };
}
