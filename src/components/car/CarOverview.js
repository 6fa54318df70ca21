import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useAutomaticScan } from "../../hooks/useCodeScan";
import { useFormatter } from "../../hooks/useFormatter";
import { formatWholeDistance } from "../../services/maintenance/dueText";
import { formatCarModel } from "../../utils/carNames";
import { CarRow } from "../common/CarRow";
import { Icon } from "../common/Icon";
import { IconTile } from "../common/IconTile";
import { Row } from "../common/Row";
import { AttentionCard } from "./AttentionCard";
import { CarFeaturesRow } from "./CarFeaturesRow";
import { CarFormModal } from "./CarFormModal";
import { OtherCarsNotice } from "./OtherCarsNotice";
import {
  summarizeBattery,
  summarizeConditions,
  summarizeMaintenance,
  summarizeScan,
} from "./sectionSummaries";

// A longer value in the "section" variant wraps on a 360 px screen.
const MAX_LARGE_VALUE_LENGTH = 12;

export const CarOverview = ({ car, overview }) => {
  const { battery, snapshot, conditions, maintenance } = overview;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isScanning = useAutomaticScan(car, snapshot);
  const [isEditing, setIsEditing] = useState(false);
  const odometerMi = maintenance.odometer?.odometerMi ?? null;

  const sections = [
    {
      route: "BatteryHealth",
      label: "Battery health",
      icon: "car-battery",
      ...summarizeBattery(battery, car),
    },
    {
      route: "Diagnostics",
      label: "Diagnostics",
      icon: "engine-outline",
      ...summarizeScan(snapshot, car),
      ...(isScanning && { value: "Scanning…" }),
    },
    {
      route: "Condition",
      label: "Condition",
      icon: "chart-line",
      ...summarizeConditions(conditions, formatter),
    },
    {
      route: "Maintenance",
      label: "Maintenance",
      icon: "wrench-outline",
      ...summarizeMaintenance(maintenance, formatter),
    },
  ];

  const renderTile = ({ route, label, icon, tone, value }) => (
    <IconTile
      key={route}
      icon={icon}
      tone={tone}
      value={value}
      valueVariant={
        value.length > MAX_LARGE_VALUE_LENGTH ? "strong" : "section"
      }
      label={label}
      onPress={() => navigation.navigate(route)}
    />
  );

  return (
    <>
      <AttentionCard sections={sections} />
      <Row alignItems="stretch">{sections.slice(0, 2).map(renderTile)}</Row>
      <Row alignItems="stretch">{sections.slice(2).map(renderTile)}</Row>
      <CarRow
        car={car}
        aria-label={`Edit ${car.nickname}`}
        subtitle={
          odometerMi === null
            ? formatCarModel(car)
            : `${formatCarModel(car)} · ${formatWholeDistance(formatter, odometerMi)}`
        }
        trailing={<Icon name="pencil-outline" size={20} />}
        onPress={() => setIsEditing(true)}
      />
      <CarFeaturesRow car={car} />
      <OtherCarsNotice selectedCarId={car.id} />
      {isEditing ? (
        <CarFormModal
          car={car}
          odometerMi={odometerMi}
          onClose={() => setIsEditing(false)}
        />
      ) : null}
    </>
  );
};
