import { usePreference } from "../../hooks/usePreference";
import { useUpdatePreferences } from "../../hooks/useUpdatePreferences";
import { SwitchRow } from "../common/SwitchRow";

/** A SwitchRow bound to the boolean preference `preferenceKey`. */
export const PreferenceSwitchRow = ({ preferenceKey, ...rowProps }) => {
  const isOn = usePreference(preferenceKey);
  const updatePreferences = useUpdatePreferences();
  return (
    <SwitchRow
      {...rowProps}
      isOn={isOn}
      onChange={(value) => updatePreferences.mutate({ [preferenceKey]: value })}
    />
  );
};
