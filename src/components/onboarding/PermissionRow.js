import { usePermission } from "../../hooks/usePermission";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { ListRow } from "../common/ListRow";

const PERMISSION_TEXTS = {
  bluetooth: {
    icon: "bluetooth",
    title: "Bluetooth",
    reason: "To read your car",
    deniedReason:
      "Without Bluetooth access, Feathermile can’t reach the adapter or read your car.",
  },
  location: {
    icon: "map-marker",
    title: "Location",
    reason: "To map your trips",
    deniedReason:
      "Without location, trips have no map and record only while the app is on screen.",
  },
};

/** The state of the permission `name`, with its reason and the way to grant it. */
export const PermissionRow = ({ name }) => {
  const { status, requestPermission, openSystemSettings } = usePermission(name);
  const { icon, title, reason, deniedReason } = PERMISSION_TEXTS[name];

  if (status === "denied") {
    return (
      <ListRow
        icon={icon}
        tone="warning"
        title={`${title} is not allowed`}
        subtitle={deniedReason}
      >
        <Button
          variant="outline"
          label="Open system settings"
          onPress={openSystemSettings}
        />
      </ListRow>
    );
  }

  const trailingByStatus = {
    granted: (
      <AppText variant="label" color="successText">
        Allowed
      </AppText>
    ),
    undetermined: (
      <Button
        variant="outline"
        label="Allow"
        accessibilityLabel={`Allow ${title}`}
        onPress={requestPermission}
      />
    ),
  };
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={reason}
      trailing={trailingByStatus[status]}
    />
  );
};
