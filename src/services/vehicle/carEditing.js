import { z } from "zod";
import { deleteCar, updateCar } from "../../database/carRepository";
import { UserError } from "../../utils/userError";
import { enterOdometer } from "../maintenance/odometer";
import { saveReferenceMpg } from "../trips/baseline";
import {
  buildOdometerSchema,
  buildReferenceMpgSchema,
  buildTankSizeSchema,
  nicknameSchema,
} from "./carFieldSchemas";

/** `ratedMpg` is the model's rating. A model without one needs the driver's reference. */
export const buildCarFormSchema = (formatter, { ratedMpg }) =>
  z.object({
    nickname: nicknameSchema,
    tankGal: buildTankSizeSchema(formatter),
    odometerMi: buildOdometerSchema(formatter, { isOptional: true }),
    referenceMpg: buildReferenceMpgSchema(formatter, {
      isOptional: ratedMpg !== null,
    }),
  });

/** Saves `changes`, the edited fields of the car form, in one transaction. */
export const saveCarChanges = ({ database, platform }, { car, changes }) =>
  database.transact(async (transaction) => {
    const {
      nickname,
      tankGal,
      referenceMpg,
      odometerMi = null,
    } = { ...car, ...changes };
    await updateCar(transaction, car.id, { nickname, tankGal });
    if (referenceMpg !== car.referenceMpg)
      await saveReferenceMpg(transaction, car, referenceMpg);
    if (odometerMi === null) return;
    await enterOdometer(
      { database: transaction, platform },
      { carId: car.id, odometerMi },
    );
  });

/** Deletes the car with all of its records, unless a trip of it is being recorded. */
export const removeCar = async ({ database, drive, preferences }, carId) => {
  const liveState = drive.liveStore.getState();
  const isConnectedCar = liveState.carId === carId;
  if (isConnectedCar && liveState.isRecording) {
    throw new UserError(
      "A trip is being recorded for this car. End it in the Drive tab first.",
    );
  }
  // An open connection would start the next trip for a car that no longer exists.
  if (isConnectedCar) await drive.disconnect();
  try {
    await deleteCar(database, carId);
  } finally {
    if (isConnectedCar) drive.connect();
  }
  if (preferences.get().selectedCarId === carId)
    await preferences.update({ selectedCarId: null });
};
