import { ServicesProvider } from "../../contexts/ServicesContext";
import { useStartup } from "../../hooks/useStartup";
import { getUserMessage } from "../../utils/userError";
import { EmptyState } from "./EmptyState";
import { ScreenFrame } from "./ScreenFrame";

/** Renders `children` with the services of `platform` once they have started. */
export const StartupGate = ({ platform, children }) => {
  const { isSettled, services, error, retryStartup } = useStartup(platform);
  if (!isSettled) return null;
  if (services)
    return <ServicesProvider services={services}>{children}</ServicesProvider>;

  return (
    <ScreenFrame>
      <EmptyState
        icon="database-alert-outline"
        tone="error"
        title="Couldn’t open your data"
        message={getUserMessage(
          error,
          "Nothing was deleted. Check that your phone has free storage, then try again.",
        )}
        actionLabel="Try again"
        onAction={retryStartup}
      />
    </ScreenFrame>
  );
};
