import vinPatterns from "../../assets/data/vinPatterns.json";

export const VIN_FORMAT = /^[A-HJ-NPR-Z0-9]{17}$/;
const YEAR_CODES = "123456789ABCDEFGHJKLMNPRSTVWXY";
const FIRST_CODED_YEAR = 2001;
// From this year on, position 7 is a letter, which tells the 30-year cycles apart.
const SECOND_CYCLE_START_YEAR = 2010;
// Markets outside North America put this in position 10.
const NO_YEAR_CODE = "0";

const SUPPORTED_MAKES = ["toyota", "lexus"];
const LEXUS_WMIS = ["JTH", "JTJ", "JT6", "JT8", "2T2", "58A"];
const TOYOTA_JAPAN_WMI_PREFIX = "JT";
// Plants without a row in the table. The probe decides whether their cars are full hybrids.
const UNLISTED_TOYOTA_WMI =
  /^(4TA|6T1|8AJ|9BR|AHT|LFM|LVG|MBJ|MHF|MR1|MR2|PN1|RKL|RL4)$/;
// In the table only because Subaru builds the Toyota 86.
const SUBARU_WMI = "JF1";

const OTHER_MAKE = { make: null, model: null, year: null, powertrain: null };

const decodeYear = (vin) => {
  const codeIndex = YEAR_CODES.indexOf(vin[9]);
  if (codeIndex < 0) return null;
  const year = FIRST_CODED_YEAR + codeIndex;
  const isFirstCycle = year >= SECOND_CYCLE_START_YEAR && /\d/.test(vin[6]);
  return isFirstCycle ? year - YEAR_CODES.length : year;
};

const matchesPattern = (vin, year, [wmi, vdsPattern, yearFrom, yearTo]) => {
  const isYearInRange = yearFrom
    ? year >= yearFrom && year <= yearTo
    : vin[9] === NO_YEAR_CODE;
  return (
    isYearInRange &&
    vin.startsWith(wmi) &&
    new RegExp(`^(?:${vdsPattern})$`).test(vin.slice(3, 8))
  );
};

const findModelByPattern = (predicate) =>
  vinPatterns.models.find(({ patterns }) => patterns.some(predicate));

const findMakeByWmi = (wmi) => {
  if (LEXUS_WMIS.includes(wmi)) return "lexus";
  if (wmi === SUBARU_WMI) return null;
  const isToyota =
    wmi.startsWith(TOYOTA_JAPAN_WMI_PREFIX) ||
    UNLISTED_TOYOTA_WMI.test(wmi) ||
    findModelByPattern(([patternWmi]) => patternWmi === wmi);
  return isToyota ? "toyota" : null;
};

/**
 * Returns `{ make, model, year, powertrain }` for `vin`. Every field is null for
 * another make or a malformed VIN. A Toyota or Lexus that matches no pattern has
 * a null model and powertrain, and a VIN from outside North America a null year.
 * `powertrain` is hybrid, plugIn, gas, electric or fuelCell. The check digit is
 * ignored, because only North America requires it.
 */
export const decodeVin = (vin) => {
  const normalizedVin = (vin ?? "").trim().toUpperCase();
  if (!VIN_FORMAT.test(normalizedVin)) return OTHER_MAKE;

  const year = decodeYear(normalizedVin);
  const {
    make = findMakeByWmi(normalizedVin.slice(0, 3)),
    model = null,
    powertrain = null,
  } = findModelByPattern((pattern) =>
    matchesPattern(normalizedVin, year, pattern),
  ) ?? {};
  return SUPPORTED_MAKES.includes(make)
    ? { make, model, year, powertrain }
    : OTHER_MAKE;
};
