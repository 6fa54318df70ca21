import { useController } from "react-hook-form";
import { LabeledInput } from "./LabeledInput";

/** The text of the form field `name`. Pass `inputMode` "decimal" or "numeric" for numbers. */
export const TextField = ({ name, ...inputProps }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <LabeledInput
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...inputProps}
    />
  );
};
