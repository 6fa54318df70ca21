import { SegmentedControl } from "../components/common/SegmentedControl";
import { StackScreen } from "../components/common/StackScreen";
import { HabitDetails } from "../components/trips/HabitDetails";
import { TripQueryView } from "../components/trips/TripQueryView";
import { HABITS } from "../constants/habits";
import { useTripDetail } from "../hooks/useTrips";

const HABIT_OPTIONS = HABITS.map(({ key, name }) => ({
  value: key,
  label: name,
}));

export const TripHabitScreen = ({ navigation, route }) => {
  const { tripId, habitKey } = route.params;
  const detailQuery = useTripDetail(tripId);
  const habit = HABITS.find(({ key }) => key === habitKey);

  return (
    <StackScreen title="Score details">
      <SegmentedControl
        label="Habit"
        options={HABIT_OPTIONS}
        value={habitKey}
        onChange={(key) => navigation.setParams({ habitKey: key })}
      />
      <TripQueryView query={detailQuery}>
        {({ trip }) => <HabitDetails trip={trip} habit={habit} />}
      </TripQueryView>
    </StackScreen>
  );
};
