import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../contexts/PaletteContext";
import { formatCount } from "../../utils/numberFormat";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";
import { StatusCard } from "./StatusCard";

const listAlerts = (sections) =>
  sections
    .flatMap(({ alerts, icon, route }) =>
      alerts.map((alert) => ({ ...alert, icon, route })),
    )
    .sort(
      (first, second) =>
        Number(second.tone === "error") - Number(first.tone === "error"),
    );

const getStatus = (sections, alerts) => {
  if (alerts.length > 0) {
    return {
      icon: "alert-outline",
      tone: alerts[0].tone,
      title: `${formatCount(alerts.length, "thing needs", "things need")} attention`,
    };
  }
  const unknownCount = sections.filter(
    ({ tone }) => tone === "secondary",
  ).length;
  if (unknownCount === sections.length) {
    return {
      icon: "car-search-outline",
      tone: "primary",
      title: "Nothing checked yet",
      message: "Drive with the adapter connected, and results appear here.",
    };
  }
  return {
    icon: "check-bold",
    tone: "success",
    title: "Nothing needs attention",
    message:
      unknownCount > 0
        ? "Based on what has been checked so far."
        : "Based on your latest trips, scan and services.",
  };
};

/** Says whether anything in `sections` needs attention, and links to each finding. */
export const AttentionCard = ({ sections }) => {
  const navigation = useNavigation();
  const palette = usePalette();
  const alerts = listAlerts(sections);

  return (
    <StatusCard {...getStatus(sections, alerts)}>
      {alerts.length > 0 ? (
        <View style={styles.list}>
          {alerts.map(({ title, detail, tone, icon, route }, index) => (
            <Touchable
              key={index}
              onPress={() => navigation.navigate(route)}
              style={[styles.alert, { borderColor: palette.border }]}
            >
              <Icon name={icon} color={tone} />
              <View style={styles.texts}>
                <AppText variant="strong">{title}</AppText>
                <AppText variant="secondary">{detail}</AppText>
              </View>
              <Icon name="chevron-right" size={20} color="secondary" />
            </Touchable>
          ))}
        </View>
      ) : null}
    </StatusCard>
  );
};

const styles = StyleSheet.create({
  list: { marginBottom: -12 },
  alert: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
  texts: { flex: 1 },
});
