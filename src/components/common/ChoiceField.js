import { useController } from "react-hook-form";
import { ChoiceChips } from "./ChoiceChips";
import { FieldFrame } from "./FieldFrame";

/** The form field `name` as one of `options`, each `{ value, label }`. */
export const ChoiceField = ({ name, label, hint, options }) => {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <ChoiceChips
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
};
