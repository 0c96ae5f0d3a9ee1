/** Wording that more than one screen shows. */
export const Messages = {
  offline: 'No connection; work continues offline.',
  needsConnection: 'Needs connection',
  receiptLocked: 'This receipt has been sent, so it cannot change. Ask the office to correct it.',
  saveFailed: 'That was not saved. Nothing else changed; try again.',
};

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you typed here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};
