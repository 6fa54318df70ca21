import { listHabitProgress } from "../../services/review/habitProgress";
import { Notice } from "../common/Notice";
import { Row } from "../common/Row";
import { SectionHeader } from "../common/SectionHeader";
import { GlideNotice } from "../drive/GlideNotice";
import { EconomyCard } from "./EconomyCard";
import { LessonCard } from "./LessonCard";
import { LossCausesCard } from "./LossCausesCard";
import { describePreviousWeek } from "./reviewText";
import { SavingsCard } from "./SavingsCard";

/** All sections of one week's `review`. `previousReview` may be null. */
export const ReviewDetails = ({ review, previousReview }) => (
  <>
    {review.isInProgress ? (
      <Notice icon="calendar-clock" message="Full review on Sunday at 6 PM" />
    ) : null}
    <EconomyCard review={review} />
    {review.yearlyProjection ? (
      <Row alignItems="stretch">
        <SavingsCard title="For the week" savings={review} />
        {review.isInProgress ? null : (
          <SavingsCard
            title="A year like this"
            savings={review.yearlyProjection}
            formatOptions={{ fractionDigits: 0 }}
          />
        )}
      </Row>
    ) : null}

    <SectionHeader title="Where gas was lost" />
    <LossCausesCard causes={review.causes} />

    <SectionHeader title="Your habits" />
    <GlideNotice carId={review.carId} />
    {listHabitProgress(review, previousReview).map((progress) => (
      <LessonCard
        key={`${review.weekStart} ${progress.habit.key}`}
        progress={progress}
        previousWeekName={
          previousReview && describePreviousWeek(review, previousReview)
        }
      />
    ))}
  </>
);
