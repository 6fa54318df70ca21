import { screen } from "@testing-library/react-native";
import { GENERATED_VEHICLES } from "../../dev/simulator/generatedVehicles";
import { countStoredRows } from "../helpers/countStoredRows";
import {
  renderAppWithSimulator,
  selectAdapter,
} from "../helpers/simulatedDriving";

test("pairing a plug-in hybrid shows Unsupported vehicle and saves nothing", async () => {
  const app = await renderAppWithSimulator({
    vehicle: GENERATED_VEHICLES.plugIn,
  });

  await selectAdapter(app);

  expect(screen.getByText("Unsupported vehicle")).toBeVisible();
  expect(await countStoredRows(app.services.database)).toBe(0);
  expect(app.services.preferences.get().adapter).toBeNull();
});
