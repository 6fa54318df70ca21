import { createElement } from "react";

// The test renderer accepts any string as a host component.
const createHostComponent = (type, testID) => {
  const HostComponent = (props) => createElement(type, { testID, ...props });
  return HostComponent;
};

const DatePicker = createHostComponent("DatePicker", "date-picker");

/** Tests pick a date with `fireEvent(getByTestId("date-picker"), "confirm", date)`. */
export const FakeDatePickerModal = (props) =>
  props.isVisible ? createElement(DatePicker, props) : null;

/** The `maps` of a build that has a Google Maps key. */
export const FAKE_MAPS = {
  MapView: createHostComponent("MapView", "map-view"),
  Polyline: createHostComponent("Polyline", "map-polyline"),
  Marker: createHostComponent("Marker", "map-marker"),
  Circle: createHostComponent("Circle", "map-circle"),
};
