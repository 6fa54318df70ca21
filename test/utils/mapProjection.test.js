import {
  calculateMapRegion,
  createProjection,
} from "../../src/utils/mapProjection";

const FRAME = { x: 10, y: 20, width: 200, height: 100 };
// At 60 degrees north, a degree of longitude is half as long as one of latitude.
const SQUARE_CORNERS = [
  { lat: 59.99, lng: 9.98 },
  { lat: 60.01, lng: 10.02 },
];

test("createProjection centres a square in the frame, north up and undistorted", () => {
  const { projectPosition } = createProjection(SQUARE_CORNERS, FRAME);

  expect(SQUARE_CORNERS.map(projectPosition)).toEqual([
    { x: expect.closeTo(60), y: expect.closeTo(120) },
    { x: expect.closeTo(160), y: expect.closeTo(20) },
  ]);
});

test("createProjection puts a single position at the centre", () => {
  const [position] = SQUARE_CORNERS;

  expect(createProjection([position], FRAME).projectPosition(position)).toEqual(
    { x: 110, y: 70 },
  );
});

test("calculateMapRegion adds a 40% margin around the positions", () => {
  expect(calculateMapRegion(SQUARE_CORNERS)).toEqual({
    latitude: expect.closeTo(60, 6),
    longitude: expect.closeTo(10, 6),
    latitudeDelta: expect.closeTo(0.028, 6),
    longitudeDelta: expect.closeTo(0.056, 6),
  });
});
