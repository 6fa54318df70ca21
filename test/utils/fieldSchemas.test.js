import * as fc from "fast-check";
import {
  buildNumberSchema,
  buildQuantitySchema,
  buildTextSchema,
} from "../../src/utils/fieldSchemas";
import { createFormatter } from "../../src/utils/formatter";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const parseNumber = (text, fractionDigits, options) =>
  buildNumberSchema({
    min: 0,
    max: 10_000_000,
    fractionDigits,
    ...options,
  }).safeParse(text);

const getMessage = (result) => result.error.issues[0].message;

describe("buildNumberSchema", () => {
  test.each([
    ["3.79", 2, 3.79],
    ["3,79", 2, 3.79],
    ["\uFEFF 3,79 \r\n", 2, 3.79],
    [",5", 2, 0.5],
    ["4.", 2, 4],
    ["1,200.50", 2, 1200.5],
    ["1.200,50", 2, 1200.5],
    ["1\u202F200,50", 2, 1200.5],
    ["1,200,000", 2, 1_200_000],
    ["3,799", 3, 3.799],
    ["45,000", 0, 45_000],
    ["45.000", 0, 45_000],
  ])(
    "reads %j with %d fraction digits as %d",
    (text, fractionDigits, expected) => {
      expect(parseNumber(text, fractionDigits).data).toBe(expected);
    },
  );

  test("names both readings of an ambiguous amount", () => {
    expect(getMessage(parseNumber("1,200", 2))).toBe(
      "“1,200” could mean 1200 or 1.20. Type the one you mean.",
    );
  });

  test.each([
    "abc",
    "-1",
    "1e3",
    "0x10",
    "3 79",
    "1,2,3",
    ".",
    "10000001",
    "9".repeat(400),
  ])("refuses %j and names the range", (text) => {
    expect(getMessage(parseNumber(text, 2))).toBe(
      "Enter a number from 0 to 10,000,000.",
    );
  });

  test("refuses empty text", () => {
    expect(getMessage(parseNumber(" ", 2))).toBe("Enter a number.");
  });

  test("refuses a fraction in a whole-number field", () => {
    expect(getMessage(parseNumber("12.5", 0))).toBe("Enter a whole number.");
  });

  test("reads empty text as null when isOptional", () => {
    expect(parseNumber("  ", 2, { isOptional: true }).data).toBeNull();
  });

  test("reads an amount the same in every regional spelling", () => {
    const locales = fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH");
    fc.assert(
      fc.property(fc.nat(1e9), locales, (amountMinor, locale) => {
        const text = (amountMinor / 100).toLocaleString(locale, {
          minimumFractionDigits: 2,
        });

        expect(parseNumber(text, 2).data).toBe(amountMinor / 100);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("returns a number within the range or one message for any text", () => {
    const texts = fc.string({ unit: fc.constantFrom(..."0123456789.,- e$") });
    fc.assert(
      fc.property(texts, (text) => {
        const { success, data, error } = parseNumber(text, 2);

        expect(
          success ? data >= 0 && data <= 10_000_000 : error.issues.length === 1,
        ).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("buildQuantitySchema", () => {
  const formatter = createFormatter({
    unitSystem: "metric",
    currencySymbol: "€",
  });

  test("accepts the currency symbol beside an amount", () => {
    const schema = buildQuantitySchema(formatter, "moneyMinor", {
      min: 1,
      max: 100_000,
    });

    expect(schema.parse("19,99 €")).toBe(1999);
  });

  test("converts L/100 km to MPG", () => {
    const schema = buildQuantitySchema(formatter, "economyMpg", {
      min: 10,
      max: 100,
    });

    expect(schema.parse("4,7")).toBeCloseTo(50.05, 2);
  });

  test("states the range in the user's unit", () => {
    const schema = buildQuantitySchema(formatter, "economyMpg", {
      min: 10,
      max: 100,
    });

    expect(getMessage(schema.safeParse("50"))).toBe(
      "Enter a number from 2.4 to 23.5.",
    );
  });
});

describe("buildTextSchema", () => {
  const schema = buildTextSchema({ maxLength: 5, requiredMessage: "Required" });

  test("trims the text", () => {
    expect(schema.parse(" Home\r\n")).toBe("Home");
  });

  test("refuses blank text with requiredMessage", () => {
    expect(getMessage(schema.safeParse("  "))).toBe("Required");
  });

  test("refuses text longer than maxLength", () => {
    expect(getMessage(schema.safeParse("Office"))).toBe(
      "Keep it to 5 characters or fewer.",
    );
  });
});
