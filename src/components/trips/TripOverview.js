import { TripBatteryRow } from "../car/TripBatteryRow";
import { WeakModuleNotice } from "../car/WeakModuleNotice";
import { NotificationPromptCard } from "../common/NotificationPromptCard";
import { SectionHeader } from "../common/SectionHeader";
import { HabitTiles } from "./HabitTiles";
import { LargestLossRow } from "./LargestLossRow";
import { RecordingNotices } from "./RecordingNotices";
import { RegularTripSection } from "./RegularTripSection";
import { TripFuelCard } from "./TripFuelCard";
import { TripRouteCard } from "./TripRouteCard";
import { TripScoreCard } from "./TripScoreCard";

export const TripOverview = ({ detail }) => {
  const { trip, regularTrip } = detail;
  return (
    <>
      <WeakModuleNotice trip={trip} />
      <TripScoreCard trip={trip} />
      <HabitTiles trip={trip} />
      <RecordingNotices trip={trip} />
      <TripFuelCard trip={trip} />
      <LargestLossRow trip={trip} />
      <SectionHeader title="Route" />
      <TripRouteCard detail={detail} />
      <NotificationPromptCard />
      {regularTrip ? (
        <RegularTripSection trip={trip} regularTrip={regularTrip} />
      ) : null}
      <TripBatteryRow tripId={trip.id} />
    </>
  );
};
