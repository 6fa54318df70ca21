import { useFormatter } from "../../hooks/useFormatter";
import { TextField } from "./TextField";

/** A TextField for `quantity`, with the decimal keypad and the user's unit. */
export const QuantityField = ({ quantity, ...fieldProps }) => {
  const formatter = useFormatter();
  return (
    <TextField
      inputMode="decimal"
      unit={formatter.getUnitLabel(quantity)}
      {...fieldProps}
    />
  );
};
