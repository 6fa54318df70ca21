import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { TintedIcon } from "./TintedIcon";

/**
 * A row card: icon, title and subtitle, then `value` text and the `trailing`
 * element (a chevron when the row is pressable). `children` go underneath.
 */
export const ListRow = ({
  icon,
  tone,
  title,
  subtitle,
  value,
  trailing,
  children,
  ...cardProps
}) => (
  <Card variant="row" {...cardProps}>
    <Row>
      {icon ? <TintedIcon name={icon} tone={tone} size={22} /> : null}
      <View style={styles.texts}>
        <AppText variant="strong" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {value ? (
        <AppText variant="strong" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing ??
        (cardProps.onPress && (
          <Icon name="chevron-right" size={20} color="secondary" />
        ))}
    </Row>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: "45%", textAlign: "right" },
});
