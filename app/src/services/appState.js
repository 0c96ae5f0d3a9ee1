import { AppState } from 'react-native';

// iOS reports "inactive" under a permission prompt, while the app is still in the foreground.
const isForeground = (state) => state !== 'background';

export const appState = {
  isActive: () => isForeground(AppState.currentState),

  subscribe(listener) {
    let wasActive = appState.isActive();
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForeground(state) === wasActive) return;
      wasActive = !wasActive;
      listener(wasActive);
    });
    return () => subscription.remove();
  },
};
