import { EmptyState, Spinner } from '../ui';

const isNotFound = ({ error }) => error?.status === 404 || error?.status === 403;

/** Cached data stays on screen after a failed refetch, unless the record is gone. */
export const hasUsableData = (query) => query.data !== undefined && !isNotFound(query);

/** The not-found, offline, error or loading state of a query that has no usable data. */
export const QueryStatus = ({ query }) => {
  const retryAction = {
    title: 'Retry',
    variant: 'secondary',
    icon: 'refresh',
    onPress: () => query.refetch(),
  };
  if (isNotFound(query)) {
    return (
      <EmptyState
        icon="help-outline"
        tone="muted"
        title="Not found"
        message="It may have been removed, or the link may be wrong."
      />
    );
  }
  if (query.isPaused || query.error?.code === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="You're offline"
        message="This will load when you are connected again."
        action={retryAction}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="This didn’t load"
        message={query.error.message}
        action={retryAction}
      />
    );
  }
  return <Spinner />;
};

/** Renders `children(data)`, or the query's status until it has data. */
export const QueryView = ({ query, children }) =>
  hasUsableData(query) ? children(query.data) : <QueryStatus query={query} />;
