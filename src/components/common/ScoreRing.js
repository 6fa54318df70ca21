import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { ANIMATION_DURATION_MS } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { formatNumber } from "../../utils/numberFormat";
import { AppText } from "./AppText";

const ScoreArc = Animated.createAnimatedComponent(Circle);

const RING_VARIANTS = {
  large: { size: 200, strokeWidth: 12, textVariant: "score" },
  small: { size: 48, strokeWidth: 4, textVariant: "strong" },
};

/** A ring filled to `score` out of 100, empty for null. `variant` is "large" or "small". */
export const ScoreRing = ({ score, variant = "large", tone = "primary" }) => {
  const palette = usePalette();
  const { size, strokeWidth, textVariant } = RING_VARIANTS[variant];
  const center = size / 2;
  const circleProps = {
    cx: center,
    cy: center,
    r: center - strokeWidth / 2,
    strokeWidth,
    fill: "none",
  };
  const circumference = 2 * Math.PI * circleProps.r;

  const filledShare = useSharedValue(0);
  useEffect(() => {
    // withTiming skips the animation under the system's Reduce Motion setting.
    filledShare.set(
      withTiming((score ?? 0) / 100, { duration: ANIMATION_DURATION_MS }),
    );
  }, [filledShare, score]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledShare.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? "Not rated" : `Score ${score} out of 100`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={palette.track} />
          {score ? (
            <ScoreArc
              {...circleProps}
              stroke={palette[tone]}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          ) : null}
        </Svg>
      </View>
      <AppText variant={textVariant} maxFontSizeMultiplier={1.2}>
        {formatNumber(score)}
      </AppText>
      {variant === "large" ? (
        <AppText variant="secondary" maxFontSizeMultiplier={1.2}>
          out of 100
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
