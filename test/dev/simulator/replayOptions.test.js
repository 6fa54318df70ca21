import { parseReplayOptions } from "../../../dev/simulator/replayOptions";

test.each([
  ["Prius v", "toyota", "Prius v"],
  ["toyota camry", "toyota", "Camry Hybrid"],
  ["CT200h", "lexus", "CT 200h"],
])("reads --model %j as the %s %s", (name, make, model) => {
  expect(parseReplayOptions({ model: name, year: "2014" })).toMatchObject({
    make,
    model,
    year: 2014,
  });
});

test.each([
  [{ family: "gen4" }, '--family is "gen4", expected gen2, gen3 or tnga'],
  [{ model: "Civic" }, '--model is "Civic", expected one of'],
  [{ year: "12" }, '--year is "12", expected a model year'],
  [{ "commands-per-second": "0" }, "expected a number from 1 to 200"],
  [{ "commands-per-second": "fast" }, "expected a number from 1 to 200"],
])("refuses %j", (values, expectedMessage) => {
  expect(() => parseReplayOptions(values)).toThrow(expectedMessage);
});
