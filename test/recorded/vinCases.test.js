import Papa from "papaparse";
import { decodeVin } from "../../src/services/vehicle/vinDecoder";
import { readRecordedText } from "./recordedData";

const { data: VIN_CASES } = Papa.parse(
  readRecordedText("vehicles", "vin-cases.csv"),
  {
    header: true,
    skipEmptyLines: true,
  },
);

const getExpectedFields = ({ make, model, year, powertrain, source }) => {
  if (!["Toyota", "Lexus"].includes(make)) return { make: null };
  const isListed = !source.endsWith(":unlisted");
  return {
    make: make.toLowerCase(),
    year: year === "" ? null : Number(year),
    model: isListed ? model : null,
    powertrain: isListed ? powertrain : null,
  };
};

test.each(VIN_CASES)("decodes $vin as a $year $make $model", (vinCase) => {
  expect(decodeVin(vinCase.vin)).toMatchObject(getExpectedFields(vinCase));
});
