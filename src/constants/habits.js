/**
 * The three scored habits, in display order. `scoreField` and `shareField`
 * name Trip columns, `icon` a MaterialCommunityIcons glyph and `tone` a
 * palette colour. The texts hold no units, so they suit every unit system.
 */
export const HABITS = [
  {
    key: "accel",
    scoreField: "accelScore",
    shareField: "gentleAccelShare",
    name: "Acceleration",
    icon: "speedometer",
    tone: "primary",
    shareLabel: "Speed gained smoothly",
    rule: "This score rises with the share of your speed that you gained smoothly. Smooth means taking about 10 seconds or more from a stop to town speed.",
    notRatedReason: "There was too little speeding up to rate.",
    tip: "Pull away with one steady press, and count to ten on your way up to town speed.",
    lessonTitle: "Pull away smoothly",
    lessonSteps: [
      "Roll the first few car lengths on a light pedal. The electric motor is at its best there.",
      "Press a little further and let the engine start. Creeping along on the battery only means recharging it with gas later.",
      "Hold the pedal still, with the dashboard’s power meter short of the PWR zone, until you reach your speed.",
    ],
  },
  {
    key: "glide",
    scoreField: "glideScore",
    shareField: "glideShare",
    name: "Gliding",
    icon: "feather",
    tone: "success",
    shareLabel: "Engine off where it could be",
    rule: "This score rises with the distance you covered with the engine off. Only stretches at town speeds with a warm engine count, so highways and cold starts don’t hurt it.",
    notRatedReason:
      "There was too little driving where the engine could switch off.",
    tip: "Once you’re up to speed, lift off fully until the engine stops, then rest your foot lightly on the pedal.",
    lessonTitle: "Lift off and glide",
    lessonSteps: [
      "Get up to the speed of traffic. Gliding works best at town speeds, once the engine is warm.",
      "When you see “Ease off”, lift your foot fully for a second or two. The engine stops.",
      "Feather the pedal just enough to keep rolling. When you’ve slowed a little, speed up smoothly and glide again.",
    ],
  },
  {
    key: "brake",
    scoreField: "brakeScore",
    shareField: "regenShare",
    name: "Braking",
    icon: "battery-charging-high",
    tone: "warning",
    shareLabel: "Braking the battery could take",
    rule: "This score rises with the share of your braking that was gentle enough to recharge the battery. Anything harder goes to the brake pads and is lost as heat.",
    notRatedReason: "There was too little braking to rate.",
    tip: "Start braking a few seconds sooner, and press most lightly while you’re still going fast.",
    lessonTitle: "Brake into the battery",
    lessonSteps: [
      "Look far ahead, and lift off as soon as you see a red light or slow traffic.",
      "Brake early and lightly, keeping the power meter short of the end of the CHG zone. The faster you’re going, the lighter it has to be.",
      "Press more firmly as the car slows. If safety calls for hard braking, always brake hard.",
    ],
  },
];
