import { QuantityField } from "../common/QuantityField";

/** Returns the initial text of a DistanceField. */
export const formatDistanceText = (formatter, distanceMi) =>
  formatter.formatFieldText("distanceMi", distanceMi ?? null, {
    fractionDigits: 0,
  });

/** A field for whole miles or kilometres. */
export const DistanceField = (fieldProps) => (
  <QuantityField quantity="distanceMi" inputMode="numeric" {...fieldProps} />
);
