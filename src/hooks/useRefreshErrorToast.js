import { useEffect } from "react";
import { useStore } from "zustand";
import { useServices } from "../contexts/ServicesContext";
import { useToast } from "../contexts/ToastContext";

/** Shows a toast when refreshing reviews and reminders starts to fail. */
export const useRefreshErrorToast = () => {
  const showToast = useToast();
  const hasError = useStore(
    useServices().refreshStore,
    ({ error }) => error !== null,
  );

  useEffect(() => {
    if (hasError) {
      showToast(
        "Reviews and reminders couldn’t be updated. Check that your phone has free storage.",
        "error",
      );
    }
  }, [hasError, showToast]);
};
