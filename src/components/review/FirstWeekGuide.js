import { useNavigation } from "@react-navigation/native";
import { HABITS } from "../../constants/habits";
import { EmptyState } from "../common/EmptyState";
import { SectionHeader } from "../common/SectionHeader";
import { LessonCard } from "./LessonCard";
import { NO_REVIEW_TEXTS } from "./reviewText";

/** What a paired car without trips shows: when the review comes, and the lessons to read meanwhile. */
export const FirstWeekGuide = () => {
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        {...NO_REVIEW_TEXTS}
        actionLabel="Go to Drive"
        onAction={() => navigation.navigate("Drive")}
      />
      <SectionHeader title="Three habits that save gas" />
      {HABITS.map((habit) => (
        <LessonCard
          key={habit.key}
          progress={{ habit, score: null, scoreChange: null, isFocus: false }}
        />
      ))}
    </>
  );
};
