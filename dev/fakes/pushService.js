/** A PushService without a connection. `emitMessage` plays a message to the handlers. */
export function createFakePushService() {
  const handlers = new Set();
  let isRegistered = false;

  return {
    register() {
      isRegistered = true;
    },
    unregister() {
      isRegistered = false;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitMessage(message = { type: 'changes' }) {
      if (isRegistered) handlers.forEach((handler) => handler(message));
    },
  };
}
