import {
  DARK_PALETTE,
  getTint,
  LIGHT_PALETTE,
} from "../../src/constants/palettes";

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ["primary", "success", "warning", "error"];
const TEXT_COLORS = [
  "text",
  "secondaryText",
  ...TONES.map((tone) => `${tone}Text`),
];
const TEXT_ON_SURFACE_PAIRS = [
  ...TEXT_COLORS.flatMap((color) =>
    ["background", "card", "field"].map((surface) => [color, surface]),
  ),
  ["onFill", "primaryFill"],
  ["onFill", "errorFill"],
  ["onSuccess", "success"],
  ["onSuccess", "warning"],
];

const parseChannels = (hexColor) =>
  hexColor.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

const blendChannels = (topColor, bottomColor) => {
  const topChannels = parseChannels(topColor);
  const alpha = topChannels[3];
  return parseChannels(bottomColor).map(
    (channel, index) => topChannels[index] * alpha + channel * (1 - alpha),
  );
};

/** Returns the relative luminance defined by WCAG 2. */
const calculateLuminance = (channels) => {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrast = (...channelLists) => {
  const luminances = channelLists.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
])("the %s palette", (name, palette) => {
  test.each(TEXT_ON_SURFACE_PAIRS)(
    "%s on %s reaches 4.5:1",
    (color, surface) => {
      const contrast = calculateContrast(
        parseChannels(palette[color]),
        parseChannels(palette[surface]),
      );

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(TONES)("%s text on its tint reaches 4.5:1", (tone) => {
    const tintChannels = blendChannels(getTint(palette[tone]), palette.card);

    const contrast = calculateContrast(
      parseChannels(palette[`${tone}Text`]),
      tintChannels,
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
