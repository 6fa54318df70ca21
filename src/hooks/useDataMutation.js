import { useMutation } from "@tanstack/react-query";
import { ACTION_FAILED_MESSAGE } from "../constants/messages";
import { useServices } from "../contexts/ServicesContext";
import { useToast } from "../contexts/ToastContext";
import { getUserMessage } from "../utils/userError";

/**
 * Runs `writeData(services, variables)` and then refreshes reviews, reminders
 * and every query. `mutate` shows a failure in a toast; `mutateAsync` rejects,
 * for FormModal and ConfirmModal to show it in place.
 */
export const useDataMutation = (writeData, { successMessage } = {}) => {
  const services = useServices();
  const showToast = useToast();
  const mutation = useMutation({
    mutationFn: (variables) => writeData(services, variables),
    onSuccess: async () => {
      if (successMessage) showToast(successMessage);
      await services.refreshDerivedData();
    },
  });

  const handleError = (error) =>
    showToast(getUserMessage(error, ACTION_FAILED_MESSAGE), "error");

  return {
    ...mutation,
    mutate: (variables, options) =>
      mutation.mutate(variables, { onError: handleError, ...options }),
  };
};
