import { act, screen } from "@testing-library/react-native";
import { insertCar } from "../../src/database/carRepository";
import { insertTrip } from "../../src/database/tripRepository";
import { buildCar, buildTrip } from "../helpers/builders";
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
} from "../helpers/renderApp";

// The fake clock starts on Wednesday, 2027-01-06.
const THIS_WEEK = { startAt: Date.parse("2027-01-05T13:00Z") };
const LAST_WEEK = { startAt: Date.parse("2026-12-29T13:00Z") };
const TWO_WEEKS_AGO = { startAt: Date.parse("2026-12-22T13:00Z") };

const launchWithTrips = (tripOverrides, { car, preferenceValues } = {}) =>
  renderApp({
    seed: async ({ database, platform, preferences }) => {
      await preferences.update(preferenceValues);
      await insertCar(database, buildCar(car));
      for (const overrides of tripOverrides) {
        await insertTrip(
          database,
          buildTrip({ id: platform.createId(), ...overrides }),
        );
      }
    },
  });

const openReview = async (tripOverrides, options) => {
  await launchWithTrips(tripOverrides, options);
  await openTab("Review");
};

test("a car without trips shows when the first review comes", async () => {
  await openReview([]);

  expect(
    screen.getByText("Your first review comes on Sunday"),
  ).toBeOnTheScreen();
});

test("before the first Sunday it shows the week so far, without a yearly projection", async () => {
  await openReview([THIS_WEEK]);

  expect(screen.getByText("This week so far")).toBeOnTheScreen();
  expect(screen.queryByText("A year like this")).toBeNull();
});

test("a review shows MPG against the baseline", async () => {
  await openReview([LAST_WEEK]);

  expect(screen.getByLabelText("You: 50 MPG")).toBeOnTheScreen();
  expect(screen.getByLabelText("Average driver: 40 MPG")).toBeOnTheScreen();
  expect(screen.getByText("20% less gas than average")).toBeOnTheScreen();
});

test("a review shows the savings of the week and of a year", async () => {
  await openReview([LAST_WEEK]);

  expect(
    screen.getByLabelText("For the week: $0.20, 0.05 gal saved"),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText("A year like this: $10, 3 gal saved"),
  ).toBeOnTheScreen();
});

test("a negative saving reads as extra gas", async () => {
  await openReview([{ ...LAST_WEEK, fuelGal: 0.35 }]);

  expect(screen.getByText("0.10 gal extra gas")).toBeOnTheScreen();
});

test("an all-electric week reads All electric", async () => {
  await openReview([{ ...LAST_WEEK, fuelGal: 0 }]);

  expect(screen.getByText("All electric")).toBeOnTheScreen();
});

test("the comparison follows unitSystem", async () => {
  await openReview([LAST_WEEK], { preferenceValues: { unitSystem: "metric" } });

  expect(screen.getByLabelText("You: 4.7 L/100 km")).toBeOnTheScreen();
});

test("a cause without its signal reads as not reported", async () => {
  const losses = {
    warmupLossGal: 0.02,
    coldLossGal: 0,
    brakingLossGal: 0,
    speedLossGal: 0,
  };

  await openReview([{ ...LAST_WEEK, ...losses, acLossGal: null }]);

  expect(screen.getAllByText("Not reported by this car")).toHaveLength(1);
});

test("a lesson shows its score and the change from last week", async () => {
  await openReview([
    { ...TWO_WEEKS_AGO, glideScore: 55 },
    { ...LAST_WEEK, glideScore: 62 },
  ]);

  expect(screen.getByLabelText("Gliding score")).toHaveAccessibilityValue({
    now: 62,
  });
  expect(screen.getByText("Up 7 from last week")).toBeOnTheScreen();
});

test("the lesson of the lowest score starts expanded", async () => {
  await openReview([{ ...LAST_WEEK, brakeScore: 41 }]);

  expect(screen.getByRole("button", { expanded: true })).toHaveTextContent(
    /Brake into the battery/,
  );
});

test("an earlier week opens from the list of all weeks", async () => {
  await openReview([{ ...TWO_WEEKS_AGO, fuelGal: 0.16 }, LAST_WEEK]);

  await pressButton("See all");
  await pressButton(/Dec 20 – 27, 2026/);

  expect(screen.getByLabelText("You: 62.5 MPG")).toBeOnTheScreen();
});

test("a model without a rating gets its baseline from the typed reference MPG", async () => {
  await openReview([{ ...LAST_WEEK, baselineGal: null, avgSpeedMph: 25 }], {
    car: { model: "Yaris Hybrid" },
  });

  await pressButton("Add fuel economy");
  await enterText(/Combined rating/, "62,5");
  await pressButton("Save");

  expect(
    await screen.findByLabelText("Average driver: 65 MPG"),
  ).toBeOnTheScreen();
});

test("the Sunday notification opens the new review", async () => {
  const { platform } = await launchWithTrips([THIS_WEEK]);
  const [reminder] = platform.reminderScheduler.scheduledReminders;

  await act(async () => {
    platform.appState.setActive(false);
    platform.clock.jumpWallTime(reminder.at - platform.clock.getTimeMs());
    platform.appState.setActive(true);
    platform.reminderScheduler.openReminder(reminder.id);
  });
  await flushUpdates();

  expect(await screen.findByText("Jan 3 – 10, 2027")).toBeOnTheScreen();
});
