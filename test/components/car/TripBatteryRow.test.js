import { render, screen } from "@testing-library/react-native";
import { TripBatteryRow } from "../../../src/components/car/TripBatteryRow";
import { ServicesProvider } from "../../../src/contexts/ServicesContext";
import { getAppServices } from "../../../src/services/appServices";
import {
  buildCurrentSteps,
  createServicesWithCar,
  insertTripWithHealth,
} from "../../helpers/carRecords";
import { flushUpdates } from "../../helpers/renderApp";

test.each([
  ["the resistance", buildCurrentSteps(250), "250 mΩ"],
  ["why 4 steps are too few", buildCurrentSteps(250, 4), /this trip had 4\./],
  ["that the car reports no battery data", [], "Not reported by this car"],
])("shows %s", async (_, valuesList, expectedText) => {
  const storage = await createServicesWithCar();
  const trip = await insertTripWithHealth(storage, "2027-01-05", valuesList);

  render(
    <ServicesProvider services={await getAppServices(storage.platform)}>
      <TripBatteryRow tripId={trip.id} />
    </ServicesProvider>,
  );
  await flushUpdates();

  expect(await screen.findByText(expectedText)).toBeVisible();
});
