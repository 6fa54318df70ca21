import { useStore } from "zustand";
import { PanelChoice } from "./PanelChoice";

const NETWORK_OPTIONS = [
  { value: true, label: "Online" },
  { value: false, label: "Offline" },
];
const STATUS_OPTIONS = [
  { value: "undetermined", label: "Undetermined" },
  { value: "granted", label: "Granted" },
  { value: "denied", label: "Denied" },
];
const PERMISSION_LABELS = {
  bluetooth: "Bluetooth permission",
  location: "Location permission",
  notifications: "Notification permission",
};

export const PhoneControls = ({ platform }) => {
  const { appState, network, permissions } = platform;
  const isOnline = useStore(network.store);
  const statuses = useStore(permissions.store);

  // On a phone the user leaves the app to change a permission, and then returns.
  const handleStatusChange = (name, status) => {
    appState.setActive(false);
    permissions.setStatus(name, status);
    appState.setActive(true);
  };

  return (
    <>
      <PanelChoice
        label="Network"
        options={NETWORK_OPTIONS}
        value={isOnline}
        onChange={network.setOnline}
      />
      {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
        <PanelChoice
          key={name}
          label={label}
          options={STATUS_OPTIONS}
          value={statuses[name]}
          onChange={(status) => handleStatusChange(name, status)}
        />
      ))}
    </>
  );
};
