// Turns 492 ft into 500 ft, and leaves the stepper's values in metres exact.
const DISPLAY_STEP = 25;

export const formatRadius = (formatter, radiusM) => {
  const stepCount = Math.round(
    formatter.convertToDisplay("radiusM", radiusM) / DISPLAY_STEP,
  );
  return formatter.formatQuantity(
    "radiusM",
    formatter.convertFromDisplay("radiusM", stepCount * DISPLAY_STEP),
  );
};
