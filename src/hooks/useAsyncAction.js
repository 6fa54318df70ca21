import { useMutation } from "@tanstack/react-query";
import { ACTION_FAILED_MESSAGE } from "../constants/messages";
import { getUserMessage } from "../utils/userError";

/** Tracks a call of `action`. After a rejection, `errorMessage` is the text to show. */
export const useAsyncAction = (action, { onSuccess } = {}) => {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (argument) => action(argument),
    onSuccess: () => onSuccess?.(),
  });
  return {
    run: (argument) => mutate(argument),
    isPending,
    errorMessage: error ? getUserMessage(error, ACTION_FAILED_MESSAGE) : null,
  };
};
