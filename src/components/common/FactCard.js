import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Row } from "./Row";

/** A card that lists `facts`, each `{ icon, tone, title, text }`. */
export const FactCard = ({ facts }) => (
  <Card style={styles.card}>
    {facts.map(({ icon, tone, title, text }) => (
      <Row key={title} alignItems="flex-start">
        <Icon name={icon} size={22} color={tone} />
        <View style={styles.texts}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="secondary">{text}</AppText>
        </View>
      </Row>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 16 },
  texts: { flex: 1, gap: 2 },
});
