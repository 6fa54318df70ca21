/**
 * Each tone (primary, success, warning, error) has a colour for icons and
 * graphics and a `...Text` shade that reaches 4.5:1 on cards and tints.
 * White text goes on a `...Fill` shade, and black text on `success`.
 */
const SHARED_COLORS = {
  primary: "#007AFF",
  success: "#34C759",
  warning: "#FF9500",
  error: "#FF3B30",
  purple: "#AF52DE",
  primaryFill: "#006BE0",
  errorFill: "#D70015",
  onFill: "#FFFFFF",
  onSuccess: "#000000",
};

export const LIGHT_PALETTE = {
  ...SHARED_COLORS,
  isDark: false,
  background: "#FFFFFF",
  card: "#FFFFFF",
  field: "#F2F2F7",
  border: "#EEEEEE",
  track: "#E5E5EA",
  text: "#333333",
  secondary: "#666666",
  secondaryText: "#666666",
  primaryText: "#0062CC",
  successText: "#1B7533",
  warningText: "#9A5700",
  errorText: "#C9200F",
  backdrop: "#00000059",
  tabBar: "#FFFFFFEB",
  tabBarBorder: "#0000001A",
  cardShadow: "0 2px 10px #00000012",
};

export const DARK_PALETTE = {
  ...SHARED_COLORS,
  isDark: true,
  background: "#000000",
  card: "#1C1C1E",
  field: "#2C2C2E",
  border: "#38383A",
  track: "#38383A",
  text: "#FFFFFF",
  secondary: "#AEAEB2",
  secondaryText: "#AEAEB2",
  primaryText: "#4DA2FF",
  successText: "#34C759",
  warningText: "#FF9F0A",
  errorText: "#FF6961",
  backdrop: "#000000A6",
  tabBar: "#1C1C1EEB",
  tabBarBorder: "#FFFFFF1F",
  cardShadow: undefined,
};

/** Returns the "#RRGGBB" `color` at 8% opacity. */
export const getTint = (color) => `${color}14`;
