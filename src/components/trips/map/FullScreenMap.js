import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER } from "../../../constants/layout";
import { useFormatter } from "../../../hooks/useFormatter";
import { AppText } from "../../common/AppText";
import { Card } from "../../common/Card";
import { IconButton } from "../../common/IconButton";
import { getTripTitle } from "../tripText";
import { RouteLegend } from "./RouteLegend";
import { RouteMap } from "./RouteMap";

const TITLE_CARD_CLEARANCE = 84;
const INITIAL_LEGEND_HEIGHT = 50;

/** The route under two floating cards, which cover neither it nor Google's attribution. */
export const FullScreenMap = ({ detail }) => {
  const { trip, geometry } = detail;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { top, bottom } = useSafeAreaInsets();
  const [legendHeight, setLegendHeight] = useState(INITIAL_LEGEND_HEIGHT);

  return (
    <View style={styles.fill}>
      <RouteMap
        detail={detail}
        insets={{
          top: top + TITLE_CARD_CLEARANCE,
          bottom: bottom + GUTTER + legendHeight,
        }}
        isInteractive
      />
      <Card style={[styles.floatingCard, styles.titleCard, { top: top + 12 }]}>
        <IconButton
          icon="arrow-left"
          label="Back"
          onPress={navigation.goBack}
        />
        <View style={styles.fill}>
          <AppText variant="strong" role="heading" numberOfLines={1}>
            {getTripTitle(trip)}
          </AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {`${formatter.formatQuantity("distanceMi", trip.distanceMi)} · ${formatter.formatEconomy(trip)}`}
          </AppText>
        </View>
      </Card>
      <Card
        onLayout={(event) => setLegendHeight(event.nativeEvent.layout.height)}
        style={[styles.floatingCard, { bottom: bottom + GUTTER }]}
      >
        <RouteLegend geometry={geometry} />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingCard: { position: "absolute", left: GUTTER, right: GUTTER },
  titleCard: { flexDirection: "row", alignItems: "center", gap: 4, padding: 8 },
});
