import * as Sentry from '@sentry/react-native';

/** Keeps the stack trace and device model, and drops whatever can name a person or a customer. */
function removePersonalData({ user, request, breadcrumbs, extra, server_name, ...event }) {
  const { name, ...device } = event.contexts?.device ?? {};
  return { ...event, contexts: { ...event.contexts, device } };
}

/** Starts Sentry, which queues reports while offline. Without a `dsn`, nothing is reported. */
export function createCrashReporter(dsn) {
  if (!dsn) return { reportError() {} };

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold control labels and URLs, and native crashes bypass beforeSend.
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    beforeSend: removePersonalData,
  });
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
