import { screen } from "@testing-library/react-native";
import { advanceTime } from "../helpers/renderApp";
import { playDriveRows, renderRecordingApp } from "../helpers/simulatedDriving";

const SPEED_KMH = 100;
const TEN_MILES_KM = 16.09344;
const FIFTH_GALLON_L = 0.757082;
const DURATION_HOURS = TEN_MILES_KM / SPEED_KMH;

test("a 10-mile trip on 0.2 gal at a price of 4.00 shows 50 MPG and $0.80", async () => {
  const app = await renderRecordingApp();

  await playDriveRows(app, [
    {
      t: 0,
      speedKmh: SPEED_KMH,
      rpm: 2000,
      coolantC: 85,
      fuelRateLph: FIFTH_GALLON_L / DURATION_HOURS,
    },
    { t: DURATION_HOURS * 3_600_000 },
  ]);
  app.simulator.setIgnition(false);
  await advanceTime(app.platform, 15_000);

  expect(await screen.findByText("50 MPG")).toBeVisible();
  expect(screen.getByText("$0.80")).toBeVisible();
});
