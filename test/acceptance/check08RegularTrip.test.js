import { screen } from "@testing-library/react-native";
import { enterText, pressButton } from "../helpers/renderApp";
import { buildRun } from "../helpers/tripRecords";
import { renderLatestTrip } from "../helpers/tripScreens";

const saveEndpoint = async (endpoint, name) => {
  await pressButton(`Save ${endpoint} as place`);
  await enterText("Place name", name);
  await pressButton("Save");
};

test("the third run between two saved places is compared with the previous runs", async () => {
  await renderLatestTrip({
    trips: [
      buildRun("2027-01-03", { warmupLossGal: 0.01 }),
      buildRun("2027-01-04", { warmupLossGal: 0.01 }),
      buildRun("2027-01-05", { warmupLossGal: 0.03, fuelGal: 0.25, mpg: 40 }),
    ],
  });

  await saveEndpoint("start", "Home");
  await saveEndpoint("end", "Work");

  expect(
    await screen.findByText(
      "Compared with your 2 previous runs from Home to Work",
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText("0.05 gal more than usual")).toBeOnTheScreen();
  expect(screen.getByText("Colder start: 0.02 gal more")).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      "Fuel economy by run, oldest first: 50 MPG, 50 MPG, 40 MPG",
    ),
  ).toBeOnTheScreen();
});
