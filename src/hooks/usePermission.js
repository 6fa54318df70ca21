import { useServices } from "../contexts/ServicesContext";
import { useDataMutation } from "./useDataMutation";
import { useDataQuery } from "./useDataQuery";

/** Returns the state of the permission `name`. `status` is null until it has been read. */
export const usePermission = (name) => {
  const { permissions } = useServices().platform;
  const statusQuery = useDataQuery(["permission", name], () =>
    permissions.getStatus(name),
  );
  const requestMutation = useDataMutation(() => permissions.request(name));

  return {
    status: statusQuery.data ?? null,
    requestPermission: () => requestMutation.mutate(),
    openSystemSettings: () => permissions.openSystemSettings(),
  };
};
