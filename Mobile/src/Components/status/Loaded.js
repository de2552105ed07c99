import { OFFLINE_MESSAGE } from '../../services/api/client';
import { probeServer } from '../../services/connection';
import { EmptyState } from './EmptyState';
import { RowPlaceholders } from './Placeholders';

/** Whether the server has said that the user may not, or can no longer, see this. */
export function isWithheld({ error }) {
  return error?.status === 403 || error?.status === 404;
}

/** Calls `children` with a query's data once there is any, and until then says why not. */
export function Loaded({ query, placeholder = <RowPlaceholders padded />, children }) {
  const { data, error, failureReason, fetchStatus, refetch } = query;
  if (isWithheld(query))
    return <EmptyState isProblem icon="eye-off-outline" message={error.message} />;
  if (data !== undefined) return children(data);
  if (fetchStatus === 'paused') {
    return (
      <EmptyState
        isProblem
        icon="wifi-off"
        message={OFFLINE_MESSAGE}
        action="Try again"
        onPress={probeServer}
      />
    );
  }
  // A screen that polls is always trying again, so the user is told without waiting for it to give
  // up.
  const problem = failureReason ?? (fetchStatus === 'idle' && error);
  if (problem) {
    return (
      <EmptyState
        isProblem
        icon="alert-circle-outline"
        message={problem.message}
        action="Try again"
        onPress={refetch}
      />
    );
  }
  return placeholder;
}
