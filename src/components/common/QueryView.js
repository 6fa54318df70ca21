import { getUserMessage } from "../../utils/userError";
import { EmptyState } from "./EmptyState";
import { LoadingState } from "./LoadingState";

/** Shows the loading or error state of `query`, and `children(query.data)` once it has loaded. */
export const QueryView = ({ query, children }) => {
  if (query.isPending) return <LoadingState />;
  // After a failed refetch the previous data stays, so that an open form keeps its text.
  if (query.isLoadingError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Couldn’t load this"
        message={getUserMessage(
          query.error,
          "Try again, or restart the app if it keeps happening.",
        )}
        actionLabel="Try again"
        onAction={query.refetch}
      />
    );
  }
  return children(query.data);
};
