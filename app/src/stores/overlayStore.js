import { createStore } from 'zustand/vanilla';

/** Holds what is drawn above the navigator: sheets, one confirmation and one toast. */
export function createOverlayStore() {
  return createStore((set, get) => ({
    portals: new Map(),
    confirmation: null,
    toast: null,

    setPortal: (id, element) => set({ portals: new Map(get().portals).set(id, element) }),

    removePortal(id) {
      const portals = new Map(get().portals);
      portals.delete(id);
      set({ portals });
    },

    /**
     * Takes `{ title, message, confirmLabel, cancelLabel?, isDestructive? }` and resolves to
     * whether the user confirmed.
     */
    requestConfirmation(options) {
      get().answerConfirmation(false);
      return new Promise((resolve) => set({ confirmation: { ...options, resolve } }));
    },

    answerConfirmation(isConfirmed) {
      get().confirmation?.resolve(isConfirmed);
      set({ confirmation: null });
    },

    /** Takes `{ message, tone?, actionLabel?, onAction?, ownerId? }`. */
    showToast: (toast) => set({ toast }),

    hideToast: () => set({ toast: null }),

    /** Hides the toast if it was shown with `ownerId`, whose state its action needs. */
    hideOwnedToast(ownerId) {
      if (get().toast?.ownerId === ownerId) get().hideToast();
    },
  }));
}
