import { parseISO } from "date-fns/parseISO";
import { useMemo, useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useFieldBoxStyle } from "../../hooks/useFieldBoxStyle";
import {
  convertToCalendarDate,
  formatCalendarDate,
  getTodayDate,
} from "../../utils/calendarDates";
import { AppText } from "./AppText";
import { FieldFrame } from "./FieldFrame";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** The form field `name` as a calendar date, no later than the calendar date `maxDate`. */
export const DateField = ({ name, label, hint, maxDate }) => {
  const { DatePickerModal, clock } = useServices().platform;
  const { field, fieldState } = useController({ name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const boxStyle = useFieldBoxStyle(fieldState.invalid);
  const initialDate = field.value || getTodayDate(clock);
  // The Android picker resets its selection whenever `date` is a new object.
  const pickerDate = useMemo(() => parseISO(initialDate), [initialDate]);
  const dateText = field.value
    ? formatCalendarDate(field.value)
    : "Choose a date";

  const handleOpen = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  const handleConfirm = (date) => {
    setIsPickerOpen(false);
    field.onChange(convertToCalendarDate(date));
  };

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <Touchable
        aria-label={`${label}: ${dateText}`}
        onPress={handleOpen}
        style={boxStyle}
      >
        <AppText>{dateText}</AppText>
        <Icon name="calendar-blank-outline" size={20} />
      </Touchable>
      <DatePickerModal
        mode="date"
        isVisible={isPickerOpen}
        date={pickerDate}
        maximumDate={maxDate ? parseISO(`${maxDate}T23:59:59`) : undefined}
        onConfirm={handleConfirm}
        onCancel={() => setIsPickerOpen(false)}
      />
    </FieldFrame>
  );
};
