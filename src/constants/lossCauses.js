/** The five causes of lost fuel. `lossField` names the Trip column that holds the gallons. */
export const LOSS_CAUSES = [
  {
    key: "warmup",
    lossField: "warmupLossGal",
    name: "Engine warm-up",
    icon: "engine-outline",
    tip: "Drive off right away instead of idling, and combine errands so the engine warms up only once.",
  },
  {
    key: "cold",
    lossField: "coldLossGal",
    name: "Cold weather",
    icon: "snowflake",
    tip: "Cabin heat keeps the engine running. Set it a little lower, and use the seat heaters if you have them.",
  },
  {
    key: "ac",
    lossField: "acLossGal",
    name: "A/C",
    icon: "air-conditioner",
    tip: "Park in the shade, let the hot air out first, then switch to recirculation.",
  },
  {
    key: "braking",
    lossField: "brakingLossGal",
    name: "Hard braking",
    icon: "car-brake-alert",
    tip: "Leave a longer gap, so you can brake gently enough to recharge the battery.",
  },
  {
    key: "speed",
    lossField: "speedLossGal",
    name: "High speed",
    icon: "speedometer",
    tip: "Air drag climbs steeply with speed. Set the cruise control a notch lower.",
  },
];
