import { useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";

const INITIAL_SCAN = { devices: [], error: null };

/** Scans for Bluetooth devices while the calling component is mounted. */
export const useDeviceScan = () => {
  const { pairing } = useServices();
  const [scan, setScan] = useState(INITIAL_SCAN);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(
    () =>
      pairing.startScan({
        onDevices: (devices) => setScan({ devices, error: null }),
        onError: (error) => setScan({ devices: [], error }),
      }),
    [pairing, restartCount],
  );

  const restartScan = () => {
    setScan(INITIAL_SCAN);
    setRestartCount((count) => count + 1);
  };

  return { ...scan, restartScan };
};
