import { StyleSheet } from "react-native";
import { RADII } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { useFormatter } from "../../hooks/useFormatter";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { Touchable } from "../common/Touchable";
import { getSeriesUnit, SERIES_TEXTS } from "./conditionText";

/** The latest `readings` of one kind in two columns, as a radio group that picks the charted series. */
export const SeriesPicker = ({ readings, selectedSeries, onChange }) => {
  const palette = usePalette();
  const formatter = useFormatter();
  return (
    <Row
      role="radiogroup"
      aria-label="Reading to chart"
      gap={8}
      alignItems="stretch"
      style={styles.grid}
    >
      {readings.map(({ series, value, isPastLimit }) => (
        <Touchable
          key={series}
          role="radio"
          aria-checked={series === selectedSeries}
          onPress={() => onChange(series)}
          style={[
            styles.option,
            {
              backgroundColor: palette.field,
              borderColor:
                series === selectedSeries ? palette.primary : palette.field,
            },
          ]}
        >
          <Row gap={4}>
            <AppText
              variant="section"
              color={isPastLimit ? "errorText" : "text"}
            >
              {getSeriesUnit(series, formatter).format(value)}
            </AppText>
            {isPastLimit ? (
              <Icon name="alert" size={18} color="errorText" />
            ) : null}
          </Row>
          <AppText variant="secondary">{SERIES_TEXTS[series].label}</AppText>
        </Touchable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  grid: { flexWrap: "wrap" },
  option: {
    flexGrow: 1,
    flexBasis: "45%",
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.row,
    borderWidth: 2,
  },
});
