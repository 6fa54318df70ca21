import { createFakePermissions } from "../fakes/fakePermissions";

const STORAGE_KEY = "devPermissions";

/** Returns fake permissions that start undetermined and keep their status over a reload. */
export const createStoredPermissions = (keyValueStorage) => {
  const permissions = createFakePermissions("undetermined");

  const restoreStatuses = async () => {
    const storedText = await keyValueStorage.getItem(STORAGE_KEY);
    permissions.store.setState(JSON.parse(storedText ?? "{}"));
    permissions.store.subscribe((statuses) =>
      keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(statuses)),
    );
  };
  const restorePromise = restoreStatuses();

  return {
    ...permissions,
    getStatus: (name) => restorePromise.then(() => permissions.getStatus(name)),
    request: (name) => restorePromise.then(() => permissions.request(name)),
  };
};
