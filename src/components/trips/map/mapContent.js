import { formatTimeOfDay } from "../tripText";

/** Line styles by engine state. They differ in width as well as in colour. */
export const ROUTE_STYLES = [
  { engineOn: false, label: "Engine off", tone: "success", width: 7 },
  { engineOn: true, label: "Engine on", tone: "primary", width: 4 },
  { engineOn: null, label: "No data", tone: "secondary", width: 2 },
];

const TITLES_BY_CAUSE = {
  deceleration: "Sudden braking",
  regenLimit: "Too hard to recharge",
};

export const getRouteStyle = (engineOn) =>
  ROUTE_STYLES.find((style) => style.engineOn === engineOn);

/** Returns the start and the end of a trip `detail` that has a route. */
export const listEndpoints = ({ trip, geometry, fromPlace, toPlace }) => [
  {
    label: "Start",
    icon: "circle-slice-8",
    tone: "primary",
    timeText: `Left at ${formatTimeOfDay(trip, trip.startAt)}`,
    position: geometry.routePoints[0],
    place: fromPlace,
  },
  {
    label: "End",
    icon: "flag-checkered",
    tone: "purple",
    timeText: `Arrived at ${formatTimeOfDay(trip, trip.endAt)}`,
    position: geometry.routePoints.at(-1),
    place: toPlace,
  },
];

/** Returns the callout texts `{ title, description }` of a hard-brake pin. */
export const describePin = ({ events }, trip, formatter) => {
  const timeText = formatTimeOfDay(trip, trip.startAt + events[0].t);
  const speeds = events
    .map(({ speedKmh }) => speedKmh)
    .filter((speedKmh) => speedKmh !== null);
  const speedText = formatter.formatQuantity(
    "speedKmh",
    speeds.length > 0 ? Math.max(...speeds) : null,
  );
  return events.length === 1
    ? {
        title: TITLES_BY_CAUSE[events[0].cause],
        description: `${timeText}, at ${speedText}`,
      }
    : {
        title: `${events.length} hard brakes`,
        description: `From ${timeText}, at up to ${speedText}`,
      };
};
