import { z } from "zod";
import { LOSS_CAUSES } from "../constants/lossCauses";
import { MAX_CALENDAR_DATE } from "../utils/calendarDates";
import { selectRow, selectRows, upsertRow } from "./rowMapping";

export const WEEKLY_REVIEW_TABLE = {
  name: "weeklyReviews",
  jsonColumns: {
    yearlyProjection: z.object({
      gallonsSaved: z.number(),
      moneySavedMinor: z.int(),
    }),
    causes: z.array(
      z.object({
        cause: z.enum(LOSS_CAUSES.map(({ key }) => key)),
        gallons: z.number().min(0).nullable(),
      }),
    ),
  },
};

export const saveWeeklyReview = (database, review) =>
  upsertRow(database, WEEKLY_REVIEW_TABLE, review);

export const getWeeklyReview = (database, { carId, weekStart }) =>
  selectRow(
    database,
    WEEKLY_REVIEW_TABLE,
    "SELECT * FROM weeklyReviews WHERE carId = ? AND weekStart = ?",
    [carId, weekStart],
  );

/** Returns up to `limit` reviews, newest first. The optional `beforeWeekStart` is exclusive. */
export const listWeeklyReviews = (
  database,
  { carId, beforeWeekStart, limit },
) =>
  selectRows(
    database,
    WEEKLY_REVIEW_TABLE,
    `SELECT * FROM weeklyReviews WHERE carId = ? AND weekStart < ?
     ORDER BY weekStart DESC LIMIT ?`,
    [carId, beforeWeekStart ?? MAX_CALENDAR_DATE, limit],
  );

export const deleteWeeklyReview = (database, { carId, weekStart }) =>
  database.run("DELETE FROM weeklyReviews WHERE carId = ? AND weekStart = ?", [
    carId,
    weekStart,
  ]);

/** Deletes the review of `weekStart` and all later reviews of `carId`. */
export const deleteWeeklyReviewsFrom = (database, { carId, weekStart }) =>
  database.run("DELETE FROM weeklyReviews WHERE carId = ? AND weekStart >= ?", [
    carId,
    weekStart,
  ]);
