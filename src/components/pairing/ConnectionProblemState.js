import { CONNECTION_PROBLEMS } from "../../constants/connectionProblems";
import { useServices } from "../../contexts/ServicesContext";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";

/** Explains the problem `code` and offers its remedy. Without `onPair`, it offers no other adapter. */
export const ConnectionProblemState = ({ code, onRetry, onPair }) => {
  const { permissions } = useServices().platform;
  const { remedy, ...texts } =
    CONNECTION_PROBLEMS[code] ?? CONNECTION_PROBLEMS.connectionFailed;
  const actions = {
    retry: { label: "Try again", onPress: onRetry },
    pairing: {
      label: code === "unknownCar" ? "Add this car" : "Choose adapter",
      onPress: onPair,
    },
    systemSettings: {
      label: "Open system settings",
      onPress: permissions.openSystemSettings,
    },
  };

  const [mainAction, otherAction] = [
    remedy,
    remedy === "retry" ? "pairing" : "retry",
  ]
    .map((name) => actions[name])
    .filter(({ onPress }) => onPress);

  return (
    <EmptyState
      tone={code === "ignitionOff" ? "primary" : "warning"}
      {...texts}
    >
      <Button {...mainAction} />
      {otherAction ? <Button variant="plain" {...otherAction} /> : null}
    </EmptyState>
  );
};
