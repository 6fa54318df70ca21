import { HABITS } from "../../constants/habits";

/**
 * Returns `[{ habit, score, scoreChange, isFocus }]`. The focus is the rated
 * habit with the lowest score. `previousReview` may be null.
 */
export const listHabitProgress = (review, previousReview) => {
  const [focusHabit] = HABITS.filter(
    ({ scoreField }) => review[scoreField] !== null,
  ).sort(
    (first, second) => review[first.scoreField] - review[second.scoreField],
  );

  return HABITS.map((habit) => {
    const score = review[habit.scoreField];
    const previousScore = previousReview?.[habit.scoreField] ?? null;
    return {
      habit,
      score,
      scoreChange:
        score === null || previousScore === null ? null : score - previousScore,
      isFocus: habit === focusHabit,
    };
  });
};
