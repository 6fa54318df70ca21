import { ListRow } from "../common/ListRow";

const SIGNAL_LEVELS = [
  { minRssiDbm: -65, icon: "signal-cellular-3", label: "Strong signal" },
  { minRssiDbm: -80, icon: "signal-cellular-2", label: "Fair signal" },
  { minRssiDbm: -Infinity, icon: "signal-cellular-1", label: "Weak signal" },
];

// A connected device does not advertise, so it has no RSSI.
const CONNECTED_LEVEL = {
  icon: "bluetooth-connect",
  label: "Connected to this phone",
};

export const DeviceRow = ({ device, onPress }) => {
  const { icon, label } =
    device.rssi === null
      ? CONNECTED_LEVEL
      : SIGNAL_LEVELS.find(({ minRssiDbm }) => device.rssi >= minRssiDbm);
  return (
    <ListRow
      icon={icon}
      tone={device.isLikelyAdapter ? "primary" : "secondary"}
      title={device.name ?? "Unnamed device"}
      subtitle={device.isLikelyAdapter ? `OBD2 adapter · ${label}` : label}
      onPress={onPress}
    />
  );
};
