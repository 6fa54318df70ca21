import { useMemo } from "react";
import { createFormatter } from "../utils/formatter";
import { usePreference } from "./usePreference";

export const useFormatter = () => {
  const unitSystem = usePreference("unitSystem");
  const currencySymbol = usePreference("currencySymbol");
  return useMemo(
    () => createFormatter({ unitSystem, currencySymbol }),
    [unitSystem, currencySymbol],
  );
};
