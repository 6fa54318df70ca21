const FIRST_BLOCK_CODE_NUMBER = 3011;
const BLOCK_CODE_COUNT = 19;

// P3011 to P3029 count in decimal, unlike other codes.
const WEAK_BLOCK_DESCRIPTIONS = Object.fromEntries(
  Array.from({ length: BLOCK_CODE_COUNT }, (_, index) => [
    `P${FIRST_BLOCK_CODE_NUMBER + index}`,
    `Hybrid battery block ${index + 1} is weak`,
  ]),
);

/** Codes about the hybrid battery itself, which Battery health also reports. */
export const PACK_CODE_GROUP = {
  advice:
    "Have the hybrid battery tested soon, and ask whether it is still under warranty.",
  descriptions: {
    ...WEAK_BLOCK_DESCRIPTIONS,
    P0A80: "The car says its hybrid battery needs replacing",
    P0A7F: "The hybrid battery has worn",
    P3000: "The hybrid battery’s control system found a fault",
    P3006: "The hybrid battery’s blocks are unevenly charged",
    P0A7D: "The hybrid battery’s charge fell too low",
    P0C30: "The hybrid battery’s charge rose too high",
    P0AFA: "The hybrid battery’s voltage is too low",
  },
};

/** Codes of the hybrid and brake systems, grouped by what the owner should do. */
export const HYBRID_CODE_GROUPS = [
  PACK_CODE_GROUP,
  {
    advice:
      "Have the battery’s sensors and wiring checked before agreeing to a new battery.",
    descriptions: {
      P0A1F: "The battery computer has a fault",
      P0AFC: "The battery’s sensor unit has a fault",
      P0B3D: "A battery voltage sensing wire reads too low",
      P3030: "A battery voltage sensing wire is broken",
      P0ABF: "The battery current sensor has a wiring fault",
      P0AC0: "The battery current sensor gives unlikely values",
      P0A9B: "A battery temperature sensor has a wiring fault",
      P0A9C: "A battery temperature sensor gives unlikely values",
    },
  },
  {
    advice:
      "Heat ages the battery. Keep its air vent by the rear seat clear and have the fan checked soon.",
    descriptions: {
      P0A81: "The battery fan’s circuit is broken",
      P0A82: "The battery fan isn’t turning",
      P0A83: "The battery fan won’t switch off",
      P0A84: "The battery fan’s circuit reads too low",
      P0A85: "The battery fan’s circuit reads too high",
    },
  },
  {
    advice:
      "This concerns high voltage. Don’t touch the orange cables, and call a hybrid workshop before driving on.",
    descriptions: {
      P0AA6: "High voltage is leaking to the car’s body",
      P3009: "High voltage is leaking to the car’s body",
      P0AA7: "The high-voltage leak detector has a fault",
      P0A0A: "The high-voltage safety interlock has a fault",
      P0A0D: "The high-voltage safety interlock is open",
      P0A95: "The high-voltage main fuse has a fault",
      P3004: "A high-voltage cable has a fault",
      P0C76: "High voltage drains too slowly after switching off",
      P0AA1: "The positive main relay is stuck closed",
      P0AA4: "The negative main relay is stuck closed",
      P0ADC: "The positive main relay has a control fault",
      P0AE6: "The precharge relay has a control fault",
    },
  },
  {
    advice:
      "An overheating inverter can stop the car. Check its coolant level when cold, and have it looked at before a long drive.",
    descriptions: {
      P0A93: "The inverter isn’t being cooled enough",
      P0C73: "The inverter’s coolant pump has a fault",
      P0A01: "The inverter’s coolant sensor gives unlikely values",
    },
  },
  {
    advice:
      "The car may lose power or refuse to start. Call a hybrid workshop before driving far.",
    descriptions: {
      P0A78: "The drive motor’s inverter has a fault",
      P0A7A: "The generator’s inverter has a fault",
      P0A94: "The DC/DC converter has a fault",
      P0A08: "The DC/DC converter’s status signal has a fault",
      P0A09: "The DC/DC converter’s status signal reads too low",
      P0A10: "The DC/DC converter’s status signal reads too high",
      P0A90: "The drive motor isn’t performing as it should",
      P0A92: "The generator isn’t performing as it should",
      P0A3F: "The drive motor’s position sensor has a wiring fault",
      P0A40: "The drive motor’s position sensor gives unlikely values",
      P0A4B: "The generator’s position sensor has a wiring fault",
      P0A4C: "The generator’s position sensor gives unlikely values",
      P0A2B: "The drive motor’s temperature sensor gives unlikely values",
      P0A37: "The generator’s temperature sensor gives unlikely values",
      P0A1A: "The generator’s controller has a fault",
      P0A1B: "The drive motor’s controller has a fault",
      P0A1D: "The hybrid computer has a fault",
      P0AC4: "The hybrid computer switched on the check-engine light",
      P3102: "The transmission’s controller has a fault",
    },
  },
  {
    advice:
      "A weak 12 V battery is a common cause. Have it tested first, then the wiring.",
    descriptions: {
      U0100: "Contact with the engine computer was lost",
      U0110: "Contact with the motor controller was lost",
      U0111: "Contact with the battery computer was lost",
      U0129: "Contact with the brake computer was lost",
      U0293: "Contact with the hybrid computer was lost",
      U029A: "Contact with the battery’s sensor unit was lost",
      C1241: "The brake system’s 12 V supply is out of range",
    },
  },
  {
    advice:
      "Braking may take more force or more distance. Have the brakes checked before driving on.",
    descriptions: {
      C1256: "The brake booster’s pressure reserve is low",
      C1251: "The brake booster’s pump has a fault",
      C1253: "The brake booster’s pump relay has a fault",
      C1252: "The brake booster’s pump runs too long",
      C1391: "The brake booster is losing pressure",
      C1259: "A hybrid fault switched off regenerative braking",
      C1310: "A hybrid fault switched off regenerative braking",
      C1345: "The brake valves haven’t been calibrated",
    },
  },
];
