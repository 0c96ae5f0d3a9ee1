import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

/** Renders the loading and error states of a useLocalQuery result, else `children(data)`. */
export default function QueryContent({ query, children }) {
  if (query.isLoading) return <LoadingState />;
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="This could not be loaded"
        message="Your work is still on this phone."
        actionLabel="Try again"
        onAction={query.retry}
      />
    );
  }
  return children(query.data);
}
