import { getBounds } from "geolib";

const METERS_PER_LATITUDE_DEGREE = 111_320;
// Keeps a very short route from being magnified until GPS noise fills the view.
const MIN_SPAN_M = 300;
const REGION_MARGIN_FACTOR = 1.4;

/** Returns the centre and size of the box around `positions`, in an equirectangular projection. */
const measureBounds = (positions) => {
  const { minLat, maxLat, minLng, maxLng } = getBounds(positions);
  const centerLat = (minLat + maxLat) / 2;
  const metersPerLongitudeDegree =
    METERS_PER_LATITUDE_DEGREE * Math.cos((centerLat * Math.PI) / 180);
  return {
    centerLat,
    centerLng: (minLng + maxLng) / 2,
    metersPerLongitudeDegree,
    widthM: Math.max((maxLng - minLng) * metersPerLongitudeDegree, MIN_SPAN_M),
    heightM: Math.max(
      (maxLat - minLat) * METERS_PER_LATITUDE_DEGREE,
      MIN_SPAN_M,
    ),
  };
};

/** Converts a `{ lat, lng }` to the coordinate type of react-native-maps. */
export const convertToMapCoordinate = ({ lat, lng }) => ({
  latitude: lat,
  longitude: lng,
});

/** Returns the react-native-maps region that shows all `positions` with a margin. */
export const calculateMapRegion = (positions) => {
  const bounds = measureBounds(positions);
  return {
    latitude: bounds.centerLat,
    longitude: bounds.centerLng,
    latitudeDelta:
      (REGION_MARGIN_FACTOR * bounds.heightM) / METERS_PER_LATITUDE_DEGREE,
    longitudeDelta:
      (REGION_MARGIN_FACTOR * bounds.widthM) / bounds.metersPerLongitudeDegree,
  };
};

/**
 * Fits `positions`, north up and undistorted, into the pixel rectangle `frame`
 * of `{ x, y, width, height }`. `projectPosition` returns a position's `{ x, y }`.
 */
export const createProjection = (positions, frame) => {
  const bounds = measureBounds(positions);
  const metersPerPixel = Math.max(
    bounds.widthM / frame.width,
    bounds.heightM / frame.height,
  );
  const projectPosition = ({ lat, lng }) => {
    const eastM = (lng - bounds.centerLng) * bounds.metersPerLongitudeDegree;
    const northM = (lat - bounds.centerLat) * METERS_PER_LATITUDE_DEGREE;
    return {
      x: frame.x + frame.width / 2 + eastM / metersPerPixel,
      y: frame.y + frame.height / 2 - northM / metersPerPixel,
    };
  };
  return { metersPerPixel, projectPosition };
};
