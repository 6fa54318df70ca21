import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { selectMaps } from "../../src/platform/maps";

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  PROVIDER_GOOGLE: "google",
}));

test("returns null when only the other system has a key", () => {
  expect(
    selectMaps({ android: true, ios: true, [Platform.OS]: false }),
  ).toBeNull();
});

test("MapView has the Google provider", () => {
  const { MapView } = selectMaps({ [Platform.OS]: true });

  render(<MapView testID="map" />);

  expect(screen.getByTestId("map")).toHaveProp("provider", "google");
});

test("MapView defers a mapPadding change until the map is ready", () => {
  const { MapView } = selectMaps({ [Platform.OS]: true });
  render(<MapView testID="map" mapPadding={{ top: 0 }} />);
  screen.rerender(<MapView testID="map" mapPadding={{ top: 80 }} />);
  expect(screen.getByTestId("map")).toHaveProp("mapPadding", { top: 0 });

  fireEvent(screen.getByTestId("map"), "mapReady");

  expect(screen.getByTestId("map")).toHaveProp("mapPadding", { top: 80 });
});
