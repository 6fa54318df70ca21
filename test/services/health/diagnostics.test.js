import {
  getInspectionOutlook,
  getScanOutcome,
  listDistinctCodes,
} from "../../../src/services/health/diagnostics";
import { describeTroubleCode } from "../../../src/services/health/troubleCodes/troubleCodeLookup";

const PERMANENT_CODE = { code: "P0A80", ecu: "hybrid", status: "permanent" };

const buildSnapshot = (overrides) => ({
  codes: [],
  failedEcus: [],
  milOn: false,
  readiness: { misfire: "complete", secondaryAir: "na" },
  ...overrides,
});

test.each([
  ["clear", {}],
  ["incomplete", { failedEcus: ["battery"] }],
  ["lampOn", { milOn: true }],
  ["codes", { codes: [PERMANENT_CODE], failedEcus: ["engine"] }],
])("getScanOutcome returns %s for %j", (expectedOutcome, overrides) => {
  expect(getScanOutcome(buildSnapshot(overrides))).toBe(expectedOutcome);
});

test.each([
  ["likelyReady", { readiness: { evap: "incomplete", catalyst: "complete" } }],
  [
    "monitorsIncomplete",
    { readiness: { evap: "incomplete", catalyst: "incomplete" } },
  ],
  ["lampOn", { milOn: true }],
  ["permanentCode", { codes: [PERMANENT_CODE] }],
  ["unknown", { readiness: null, milOn: null }],
])("getInspectionOutlook returns %s for %j", (expectedOutlook, overrides) => {
  expect(getInspectionOutlook(buildSnapshot(overrides))).toBe(expectedOutlook);
});

test("listDistinctCodes merges the entries of one code", () => {
  const codes = [{ ...PERMANENT_CODE, status: "stored" }, PERMANENT_CODE];

  expect(listDistinctCodes({ codes })).toEqual([
    {
      code: "P0A80",
      ecus: ["hybrid"],
      statuses: ["stored", "permanent"],
      isConfirmed: true,
    },
  ]);
});

test.each([
  ["P0A80", "hybrid battery needs replacing"],
  ["P3020", "block 10 is weak"],
  ["P0302", "Cylinder 2 is misfiring"],
  ["P0171", "too little fuel"],
  ["P0420", "catalytic converter"],
  ["P319000", "too little power"],
  ["P0AEE", "A fault in the hybrid system"],
  ["P0571", "A fault in the speed and idle controls"],
  ["P3400", "A fault in the engine or hybrid drive"],
  ["C0200", "A fault in the brakes, steering or suspension"],
  ["B1421", "A fault in the body electronics"],
  ["U0155", "A fault in the network"],
])("describeTroubleCode(%s) contains %j", (code, expectedText) => {
  expect(describeTroubleCode(code).description).toContain(expectedText);
});
