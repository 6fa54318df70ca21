import { StyleSheet } from "react-native";
import { getInspectionOutlook } from "../../services/health/diagnostics";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { Row } from "../common/Row";
import { NOT_REPORTED_TEXT } from "./carText";

const OUTLOOKS = {
  likelyReady: {
    tone: "success",
    title: "Likely ready",
    subtitle:
      "Most US states allow one unfinished self-test. Some are stricter.",
  },
  permanentCode: {
    tone: "warning",
    title: "May not be ready",
    subtitle: "Some US states fail a car that has a permanent code.",
  },
  monitorsIncomplete: {
    tone: "warning",
    title: "Not ready yet",
    subtitle:
      "A few days of town and highway driving usually lets the car finish its self-tests.",
  },
  lampOn: {
    tone: "error",
    title: "Not ready",
    subtitle: "A car fails while its check-engine light is on.",
  },
  unknown: {
    tone: "secondary",
    title: "Readiness",
    subtitle: NOT_REPORTED_TEXT,
  },
};

const MONITOR_LABELS = {
  misfire: "Misfires",
  fuelSystem: "Fuel system",
  components: "Sensors and wiring",
  catalyst: "Catalytic converter",
  heatedCatalyst: "Converter heater",
  evap: "Fuel vapor system",
  secondaryAir: "Secondary air",
  oxygenSensor: "Oxygen sensors",
  oxygenSensorHeater: "Oxygen sensor heaters",
  egrVvt: "EGR and valve timing",
};

/** The inspection outlook of `snapshot`, with each self-test that the car supports. */
export const ReadinessCard = ({ snapshot }) => (
  <ListRow
    icon="clipboard-check-outline"
    {...OUTLOOKS[getInspectionOutlook(snapshot)]}
  >
    {Object.entries(snapshot.readiness ?? {})
      .filter(([, state]) => state !== "na")
      .map(([monitor, state]) => (
        <Row key={monitor} accessible gap={8}>
          <AppText variant="secondary" color="text" style={styles.label}>
            {MONITOR_LABELS[monitor]}
          </AppText>
          <AppText variant="secondary">
            {state === "complete" ? "Complete" : "Incomplete"}
          </AppText>
          <Icon
            name={state === "complete" ? "check-circle" : "progress-clock"}
            color={state === "complete" ? "success" : "warning"}
            size={18}
          />
        </Row>
      ))}
  </ListRow>
);

const styles = StyleSheet.create({
  label: { flex: 1 },
});
