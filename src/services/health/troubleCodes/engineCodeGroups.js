const MAX_CYLINDER_COUNT = 8;

const CYLINDER_DESCRIPTIONS = Object.fromEntries(
  Array.from({ length: MAX_CYLINDER_COUNT }, (_, index) => index + 1).flatMap(
    (cylinder) => [
      [`P030${cylinder}`, `Cylinder ${cylinder} is misfiring`],
      [
        `P035${cylinder}`,
        `The ignition coil of cylinder ${cylinder} has a fault`,
      ],
    ],
  ),
);

/** Codes of the gas engine, grouped by what the owner should do. */
export const ENGINE_CODE_GROUPS = [
  {
    advice:
      "Misfires can ruin the catalytic converter. Have the plugs, coils and coolant level checked soon, and stop if the check-engine light flashes.",
    descriptions: {
      P0300: "Several cylinders are misfiring",
      ...CYLINDER_DESCRIPTIONS,
    },
  },
  {
    advice:
      "This wastes gas. A dirty air-flow sensor or an air leak is a common cause.",
    descriptions: {
      P0101: "The air-flow sensor gives unlikely values",
      P0102: "The air-flow sensor reads too low",
      P0103: "The air-flow sensor reads too high",
      P0171: "The engine gets too little fuel for its air",
      P0172: "The engine gets too much fuel for its air",
      P0174: "Cylinder bank 2 gets too little fuel for its air",
      P0175: "Cylinder bank 2 gets too much fuel for its air",
    },
  },
  {
    advice:
      "You can keep driving, but expect to fail an emissions test. Have exhaust leaks and sensors ruled out before buying a converter.",
    descriptions: {
      P0420: "The catalytic converter cleans less than it should",
      P0430: "The catalytic converter of bank 2 cleans less than it should",
    },
  },
  {
    advice:
      "Tighten the gas cap until it clicks. If the code stays after a few days, have the fuel vapor system checked.",
    descriptions: {
      P0440: "The fuel vapor system has a fault",
      P0441: "Fuel vapor isn’t reaching the engine as it should",
      P0442: "The fuel vapor system has a small leak",
      P0443: "The fuel vapor purge valve has a wiring fault",
      P0446: "The fuel vapor vent valve has a fault",
      P0455: "The fuel vapor system has a large leak",
      P0456: "The fuel vapor system has a very small leak",
    },
  },
  {
    advice:
      "The engine may use more gas. Have the sensor and its wiring checked at the next opportunity.",
    descriptions: {
      P0031: "The front oxygen sensor’s heater draws too little current",
      P0032: "The front oxygen sensor’s heater draws too much current",
      P0037: "The rear oxygen sensor’s heater draws too little current",
      P0038: "The rear oxygen sensor’s heater draws too much current",
      P0130: "The front oxygen sensor has a wiring fault",
      P0131: "The front oxygen sensor reads too low",
      P0132: "The front oxygen sensor reads too high",
      P0133: "The front oxygen sensor reacts slowly",
      P0134: "The front oxygen sensor gives no signal",
      P0135: "The front oxygen sensor’s heater has a fault",
      P0136: "The rear oxygen sensor has a wiring fault",
      P0137: "The rear oxygen sensor reads too low",
      P0138: "The rear oxygen sensor reads too high",
      P0139: "The rear oxygen sensor reacts slowly",
      P0140: "The rear oxygen sensor gives no signal",
      P0141: "The rear oxygen sensor’s heater has a fault",
      P2195: "The front oxygen sensor is stuck on a lean reading",
      P2196: "The front oxygen sensor is stuck on a rich reading",
    },
  },
  {
    advice:
      "Check the coolant level when the engine is cold, and have the cooling system looked at soon. Stop if a temperature warning lights.",
    descriptions: {
      P0115: "The coolant temperature sensor has a wiring fault",
      P0116: "The coolant temperature sensor gives unlikely values",
      P0117: "The coolant temperature sensor’s signal is too low",
      P0118: "The coolant temperature sensor’s signal is too high",
      P0125: "The engine warms up too slowly",
      P0128: "The engine stays too cool, often from a stuck thermostat",
      P0217: "The engine overheated",
      P261B: "The engine’s coolant pump has a fault",
      P1121: "The coolant control valve is stuck",
      P1116: "The coolant storage tank’s sensor has a fault",
    },
  },
  {
    advice:
      "Soot often clogs the exhaust recirculation (EGR) valve and cooler. Have them checked and cleaned.",
    descriptions: {
      P0401: "Too little exhaust is being recirculated",
      P0403: "The exhaust recirculation valve has a wiring fault",
    },
  },
  {
    advice:
      "Check that there is gas in the tank. Don’t keep trying to start or drive: that drains the hybrid battery.",
    descriptions: {
      P0A0F: "The gas engine didn’t start",
      P3191: "The gas engine didn’t start",
      P3190: "The gas engine delivers too little power",
      P3193: "The car ran out of gas",
    },
  },
];
