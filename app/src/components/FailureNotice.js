import EmptyState from './EmptyState';
import PlainScreen from './PlainScreen';

/** Replaces the whole app after an error that no screen could handle. */
export default function FailureNotice({ title, onRetry }) {
  return (
    <PlainScreen>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={title}
        message="Everything you saved is still on this phone. If this keeps happening, tell your office before you reinstall."
        actionLabel="Try again"
        onAction={onRetry}
      />
    </PlainScreen>
  );
}
