import { usePreference } from "../../hooks/usePreference";
import { useUpdatePreferences } from "../../hooks/useUpdatePreferences";
import { FieldFrame } from "../common/FieldFrame";
import { SegmentedControl } from "../common/SegmentedControl";

const UNIT_SYSTEM_OPTIONS = [
  { value: "us", label: "US", hint: "Miles, gallons, MPG and °F" },
  { value: "uk", label: "UK", hint: "Miles, liters, imperial MPG and °C" },
  {
    value: "metric",
    label: "Metric",
    hint: "Kilometers, liters, L/100 km and °C",
  },
];

export const UnitSystemField = () => {
  const unitSystem = usePreference("unitSystem");
  const updatePreferences = useUpdatePreferences();
  const { hint } = UNIT_SYSTEM_OPTIONS.find(
    ({ value }) => value === unitSystem,
  );

  return (
    <FieldFrame label="Units" hint={hint}>
      <SegmentedControl
        label="Units"
        options={UNIT_SYSTEM_OPTIONS}
        value={unitSystem}
        onChange={(value) => updatePreferences.mutate({ unitSystem: value })}
      />
    </FieldFrame>
  );
};
