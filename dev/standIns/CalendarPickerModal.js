import { addMonths } from "date-fns/addMonths";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../src/components/common/AppText";
import { IconButton } from "../../src/components/common/IconButton";
import { Row } from "../../src/components/common/Row";
import { SheetModal } from "../../src/components/common/SheetModal";
import { Touchable } from "../../src/components/common/Touchable";
import { usePalette } from "../../src/contexts/PaletteContext";

const WEEKDAY_LABELS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const CELL_WIDTH_PCT = 14.28;

const DayCell = ({ day, isSelected, isDisabled, onPress }) => {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={format(day, "MMMM d, yyyy")}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.cell,
        isSelected && { backgroundColor: palette.primaryFill },
      ]}
    >
      <AppText color={isSelected ? "onFill" : "text"} isCentered>
        {day.getDate()}
      </AppText>
    </Touchable>
  );
};

const Calendar = ({ date, maximumDate, onConfirm }) => {
  const [month, setMonth] = useState(() => startOfMonth(date));
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) });

  const renderStepButton = (icon, label, monthCount) => (
    <IconButton
      icon={icon}
      label={label}
      onPress={() => setMonth(addMonths(month, monthCount))}
    />
  );

  return (
    <>
      <Row gap={0}>
        {renderStepButton("chevron-double-left", "Previous year", -12)}
        {renderStepButton("chevron-left", "Previous month", -1)}
        <AppText isCentered style={styles.monthName}>
          {format(month, "MMM yyyy")}
        </AppText>
        {renderStepButton("chevron-right", "Next month", 1)}
        {renderStepButton("chevron-double-right", "Next year", 12)}
      </Row>
      <View style={styles.grid}>
        {WEEKDAY_LABELS.map((label) => (
          <AppText key={label} variant="caption" isCentered style={styles.cell}>
            {label}
          </AppText>
        ))}
        <View style={{ width: `${month.getDay() * CELL_WIDTH_PCT}%` }} />
        {days.map((day) => (
          <DayCell
            key={day.getDate()}
            day={day}
            isSelected={isSameDay(day, date)}
            isDisabled={day > maximumDate}
            onPress={() => onConfirm(day)}
          />
        ))}
      </View>
    </>
  );
};

/** Stands in for react-native-modal-datetime-picker, which draws nothing in a browser. */
export const CalendarPickerModal = ({
  isVisible,
  onCancel,
  ...calendarProps
}) =>
  isVisible ? (
    <SheetModal title="Choose a date" onClose={onCancel}>
      <Calendar {...calendarProps} />
    </SheetModal>
  ) : null;

const styles = StyleSheet.create({
  monthName: { flex: 1 },
  // Six weeks high, so that the buttons stay in place from month to month.
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "flex-start",
    minHeight: 290,
  },
  cell: {
    width: `${CELL_WIDTH_PCT}%`,
    justifyContent: "center",
    borderRadius: 22,
  },
});
