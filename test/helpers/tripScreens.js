import { fireEvent, screen } from "@testing-library/react-native";
import { flushUpdates, openTab, renderApp } from "./renderApp";
import { seedTrips } from "./tripRecords";

/** Launches the App with `trips` and `places`, then `seed`, opens Trips, and resolves to the services. */
export const renderTripsTab = async ({
  trips,
  places,
  platform,
  seed,
} = {}) => {
  const services = await renderApp({
    platform,
    seed: async (storage) => {
      await seedTrips(storage, { trips, places });
      await seed?.(storage);
    },
  });
  await openTab("Trips");
  return services;
};

export const openLatestTrip = async () => {
  const [scoreRing] = await screen.findAllByLabelText(/^Score \d+|^Not rated/);
  fireEvent.press(scoreRing);
  await flushUpdates();
};

/** Like `renderTripsTab`, and opens the latest trip. */
export const renderLatestTrip = async (options) => {
  const services = await renderTripsTab(options);
  await openLatestTrip();
  return services;
};
