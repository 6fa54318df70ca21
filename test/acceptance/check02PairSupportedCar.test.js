import { screen } from "@testing-library/react-native";
import { GENERATED_VEHICLES } from "../../dev/simulator/generatedVehicles";
import { listCars } from "../../src/database/carRepository";
import { enterText, pressButton } from "../helpers/renderApp";
import {
  renderAppWithSimulator,
  selectAdapter,
} from "../helpers/simulatedDriving";

test("pairing a supported hybrid prompts for a nickname and creates the Car from the VIN", async () => {
  const vehicle = GENERATED_VEHICLES.gen3;
  const app = await renderAppWithSimulator({ vehicle });

  await selectAdapter(app);
  expect(screen.getByText("2012 Toyota Prius")).toBeVisible();
  await enterText("Nickname", "Blue Prius");
  await enterText("Fuel price", "3,79");
  await pressButton("Save car");

  expect(await listCars(app.services.database)).toMatchObject([
    {
      vin: vehicle.vin,
      make: "toyota",
      model: "Prius",
      year: 2012,
      nickname: "Blue Prius",
      fuelPriceMilli: 3790,
    },
  ]);
});
