import { getSetting } from '../db/settings';
import { hasPendingEntries } from '../db/uploadQueue';

export function isSendingAutomatically(database) {
  return getSetting(database, 'sendAutomatically', false);
}

/**
 * Calls `onTrigger` on foreground, on reconnection, on a push and, with "Send automatically", on a
 * save. Keeps the push connection open only in the foreground. Returns a function that stops it all.
 */
export function subscribeToSyncTriggers({ database, services, token, onTrigger, onNetworkChange }) {
  const { apiBaseUrl, appState, network, crashReporter } = services;
  const pushService = services.createPushService({ apiBaseUrl, token });

  async function triggerForSavedWork() {
    const [isEnabled, hasWork] = await Promise.all([
      isSendingAutomatically(database),
      hasPendingEntries(database),
    ]);
    if (isEnabled && hasWork) onTrigger();
  }

  const unsubscribers = [
    pushService.onMessage(() => onTrigger()),
    appState.subscribe((isActive) => {
      if (!isActive) return pushService.unregister();
      pushService.register();
      onTrigger();
    }),
    network.subscribe((isOnline) => {
      onNetworkChange(isOnline);
      // A socket of the previous network can stay open without ever receiving again.
      pushService.unregister();
      if (!isOnline) return;
      if (appState.isActive()) pushService.register();
      onTrigger();
    }),
    database.subscribe(() => triggerForSavedWork().catch(crashReporter.reportError)),
  ];
  if (appState.isActive()) pushService.register();

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    pushService.unregister();
  };
}
