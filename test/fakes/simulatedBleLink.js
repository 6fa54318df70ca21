import { createFakePermissions } from "../../dev/fakes/fakePermissions";
import { createBleAdapterLink } from "../../src/platform/bluetooth/bleAdapterLink";
import { createFakeBleManager } from "./fakeBleManager";

/**
 * Returns the real BLE `adapterLink` on a fake `manager` whose peripheral is
 * `peripheralLink`. The manager runs on `clock`, like native code; the link runs
 * on `appClock`, whose timers a test may stop.
 */
export const createSimulatedBleLink = ({
  clock,
  appClock = clock,
  peripheralLink,
  services,
  permissions = createFakePermissions(),
}) => {
  const manager = createFakeBleManager({ clock, peripheralLink, services });
  const adapterLink = createBleAdapterLink({
    createManager: () => manager,
    clock: appClock,
    permissions,
  });
  return { adapterLink, manager };
};
