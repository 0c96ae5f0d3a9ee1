import * as Haptics from 'expo-haptics';

// A phone without a vibration motor must not turn a successful save into an error.
const ignoreError = () => {};

export const haptics = {
  notifySuccess() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
  },
  notifySelection() {
    Haptics.selectionAsync().catch(ignoreError);
  },
};
