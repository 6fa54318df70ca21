import { CONNECTION_PROBLEMS } from "../../constants/connectionProblems";
import { useServices } from "../../contexts/ServicesContext";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";

/** Explains the problem `code` and offers its remedy. */
export const ConnectionProblemState = ({ code, onRetry, onPair }) => {
  const { permissions } = useServices().platform;
  const { remedy, ...texts } =
    CONNECTION_PROBLEMS[code] ?? CONNECTION_PROBLEMS.connectionFailed;
  const actions = {
    retry: { label: "Try again", onPress: onRetry },
    pairing: { label: "Choose adapter", onPress: onPair },
    systemSettings: {
      label: "Open system settings",
      onPress: permissions.openSystemSettings,
    },
  };

  return (
    <EmptyState
      tone={code === "ignitionOff" ? "primary" : "warning"}
      {...texts}
    >
      <Button {...actions[remedy]} />
      <Button
        variant="plain"
        {...actions[remedy === "retry" ? "pairing" : "retry"]}
      />
    </EmptyState>
  );
};
