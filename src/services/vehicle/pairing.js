import {
  findCarByVin,
  getCar,
  insertCar,
  updateCar,
} from "../../database/carRepository";
import { createDeadlineScheduler } from "../../utils/deadlineScheduler";
import { UserError } from "../../utils/userError";
import { createCancellableLink } from "../drive/connection/cancellableLink";
import { openObdSession } from "../obd/session/obdSession";
import { getModelProfile } from "./modelTable";
import { identifyNewConnection } from "./pairingIdentification";
import { startDeviceScan } from "./pairingScan";

/**
 * Finds an adapter, identifies its car and saves both. `identifyVehicle` takes
 * the adapter from `drive`; choosing a car or `cancel` hands it back.
 */
export const createPairing = ({
  platform,
  database,
  preferences,
  adapterLog,
  drive,
}) => {
  const { clock } = platform;
  const deadlines = createDeadlineScheduler(clock);
  let stopScan = null;
  let link = null;

  const startScan = (listeners) => {
    stopScan?.();
    stopScan = startDeviceScan(platform, listeners);
    return stopScan;
  };

  const resumeDrive = () => {
    link = null;
    drive.connect();
  };

  const selectCar = async ({ device }, carId) => {
    await preferences.update({
      selectedCarId: carId,
      adapter: { id: device.id, name: device.name ?? null },
    });
    resumeDrive();
    return getCar(database, carId);
  };

  /** Resolves to the saved Car `carId`, updated from `identification` and selected. */
  const selectExistingCar = async (identification, carId) => {
    const { vin, capabilities } = identification;
    const car = await getCar(database, carId);
    if (vin !== null && car.vin !== null && vin !== car.vin) {
      throw new UserError(
        `${car.nickname} has a different VIN. Add this one as a new car.`,
      );
    }
    await updateCar(database, carId, {
      vin: car.vin ?? vin,
      family: capabilities.family,
      capabilities,
    });
    return selectCar(identification, carId);
  };

  /** Resolves to the new, selected Car. `make`, `model` and `year` default to the identified ones. */
  const saveCar = async (identification, fields) => {
    const { vin, capabilities } = identification;
    // An earlier call may have saved the car and then failed to save the preferences.
    const savedCar = vin === null ? null : await findCarByVin(database, vin);
    if (savedCar !== null) return selectCar(identification, savedCar.id);
    const car = {
      id: platform.createId(),
      vin,
      make: fields.make ?? identification.make,
      model: fields.model ?? identification.model,
      year: fields.year ?? identification.year,
      nickname: fields.nickname,
      fuelPriceMilli: fields.fuelPriceMilli,
      referenceMpg: fields.referenceMpg ?? null,
      family: capabilities.family,
      capabilities,
      createdAt: clock.getTimeMs(),
    };
    await insertCar(database, {
      ...car,
      tankGal: getModelProfile(car).tankGal,
    });
    return selectCar(identification, car.id);
  };

  const readIdentification = async (adapterLink, device) => {
    const session = await openObdSession({
      adapterLink,
      deviceId: device.id,
      clock,
      deadlines,
      adapterLog,
      isPairing: true,
    });
    try {
      return { ...(await identifyNewConnection(database, session)), device };
    } finally {
      await session.close();
    }
  };

  /** Resolves to the identification, or rejects with an AdapterError. A known car is selected at once. */
  const identifyVehicle = async (device) => {
    stopScan?.();
    const previousLink = link;
    const adapterLink = createCancellableLink(platform.adapterLink);
    link = adapterLink;
    await Promise.all([previousLink?.cancel(), drive.disconnect()]);
    const identification = await readIdentification(adapterLink, device);
    if (identification.outcome !== "knownCar") return identification;
    const car = await selectExistingCar(identification, identification.car.id);
    return { ...identification, car };
  };

  const cancel = async () => {
    stopScan?.();
    const cancelledLink = link;
    if (cancelledLink === null) return;
    await cancelledLink.cancel();
    if (link === cancelledLink) resumeDrive();
  };

  return { startScan, identifyVehicle, saveCar, selectExistingCar, cancel };
};
