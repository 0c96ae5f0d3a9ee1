/** What the fakes were asked to do, in order. End-to-end tests read `globalThis.routebookEvents`. */
globalThis.routebookEvents = [];

export function recordEvent(type, details) {
  globalThis.routebookEvents.push({ type, ...details });
}
