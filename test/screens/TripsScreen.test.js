import { fireEvent, screen } from "@testing-library/react-native";
import { flushUpdates, pressButton, pressByRole } from "../helpers/renderApp";
import { buildDatedTrip } from "../helpers/tripRecords";
import { renderTripsTab } from "../helpers/tripScreens";

const TRIPS = [
  buildDatedTrip("2026-11-20", { fuelGal: 0.4, mpg: 25, costMinor: 160 }),
  buildDatedTrip("2027-01-04"),
  buildDatedTrip("2027-01-05"),
];

test("shows the empty message for a car without trips, whatever the other car has", async () => {
  await renderTripsTab({
    trips: [buildDatedTrip("2027-01-05", { carId: "car-2" })],
  });

  expect(
    await screen.findByText("No trips yet, connect your adapter"),
  ).toBeOnTheScreen();
});

test("shows trips, MPG, cost and savings in a month header", async () => {
  await renderTripsTab({ trips: TRIPS });

  expect(
    await screen.findByRole("button", { name: "January 2027" }),
  ).toHaveTextContent(/2Trips50MPG\$1\.60Cost\$0\.40Saved/);
});

test("calls a negative saving extra gas", async () => {
  await renderTripsTab({ trips: TRIPS });

  expect(
    await screen.findByRole("button", { name: "November 2026" }),
  ).toHaveTextContent(/\$0\.60Extra gas/);
});

test("loads the earlier month at the end of the list", async () => {
  const decemberTrips = Array.from({ length: 20 }, (_, index) =>
    buildDatedTrip(`2026-12-${10 + index}`),
  );
  await renderTripsTab({ trips: [TRIPS[0], ...decemberTrips] });
  const getLastItemKey = () =>
    screen.getByTestId("trip-list").props.data.at(-1).key;
  expect(getLastItemKey()).toBe("2026-12-10");

  fireEvent(screen.getByTestId("trip-list"), "endReached");
  await flushUpdates();

  expect(getLastItemKey()).toBe("2026-11-20");
});

describe("the monthly screen", () => {
  beforeEach(async () => {
    await renderTripsTab({ trips: TRIPS });
    await pressButton("January 2027");
  });

  test("shows the savings in gallons and money", () => {
    expect(screen.getByText("0.10 gal saved · $0.40")).toBeOnTheScreen();
  });

  test("charts the chosen measure against earlier months", async () => {
    await pressByRole("radio", "Cost");

    expect(
      screen.getByLabelText("Cost by month: Nov $1.60, Jan $1.60"),
    ).toBeOnTheScreen();
  });

  test("steps to the previous month that has trips", async () => {
    await pressButton("Previous month");

    expect(
      screen.getByRole("heading", { name: "November 2026" }),
    ).toBeOnTheScreen();
  });
});
