import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { TintedIcon } from "./TintedIcon";

/**
 * A row card: icon, title with `value` text beside it, subtitle, and the `trailing`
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
        <Row gap={8} alignItems="flex-start">
          <AppText variant="strong" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          {value ? (
            <AppText variant="strong" style={styles.value}>
              {value}
            </AppText>
          ) : null}
        </Row>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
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
  title: { flex: 1 },
  value: { maxWidth: "60%", textAlign: "right" },
});
