import { createStore } from "zustand/vanilla";
import { openAppDatabase } from "../database/connection";
import { createSerialQueue } from "../utils/serialQueue";
import { rollBackPreferences } from "./backup/dataReplacement";
import { createDriveController } from "./drive/driveController";
import { createFeedbackQueue } from "./feedback/feedbackQueue";
import { reconcileServiceReminders } from "./maintenance/serviceReminders";
import { createAdapterLog } from "./obd/session/adapterLog";
import { openPreferences } from "./preferences/preferences";
import { reconcileWeeklyReviews } from "./review/weeklyReviews";
import { createPairing } from "./vehicle/pairing";

const servicesByPlatform = new WeakMap();

/**
 * `refreshDerivedData` brings reviews and reminders in line with the stored
 * data and then updates `refreshStore`. It never rejects, because the write
 * before it has succeeded; `refreshStore` holds its error instead.
 */
const createRefresher = (storage) => {
  const refreshStore = createStore(() => ({ error: null }));
  const enqueue = createSerialQueue();
  const refreshDerivedData = () =>
    enqueue(async () => {
      const results = await Promise.allSettled([
        reconcileWeeklyReviews(storage),
        reconcileServiceReminders(storage),
      ]);
      const failure = results.find(({ status }) => status === "rejected");
      refreshStore.setState({ error: failure?.reason ?? null });
    });
  return { refreshStore, refreshDerivedData };
};

const startAppServices = async (platform) => {
  const database = await openAppDatabase(platform);
  const preferences = await openPreferences(platform.keyValueStorage);
  const storage = { platform, database, preferences };
  await rollBackPreferences(storage);
  const { refreshStore, refreshDerivedData } = createRefresher(storage);
  const adapterLog = createAdapterLog(platform.clock);
  const drive = createDriveController({
    ...storage,
    adapterLog,
    onDataChanged: refreshDerivedData,
  });
  const pairing = createPairing({ ...storage, adapterLog, drive });
  const feedback = createFeedbackQueue({
    database,
    platform,
    onChange: refreshDerivedData,
  });

  await drive.initialize();
  await refreshDerivedData();
  platform.appState.subscribe((isActive) => {
    if (isActive) refreshDerivedData();
  });
  // Neither task delays the launch, and the next launch retries both.
  Promise.allSettled([
    feedback.sendPending(),
    platform.files.deleteTemporaryFiles(),
  ]);

  return {
    ...storage,
    adapterLog,
    drive,
    pairing,
    feedback,
    refreshStore,
    refreshDerivedData,
  };
};

/**
 * Resolves to the services of `platform`, started once: a recording continues
 * when the React tree is unmounted and mounted again. A failed start is retried
 * by the next call.
 */
export const getAppServices = (platform) => {
  if (!servicesByPlatform.has(platform)) {
    const services = startAppServices(platform);
    servicesByPlatform.set(platform, services);
    services.catch(() => servicesByPlatform.delete(platform));
  }
  return servicesByPlatform.get(platform);
};
