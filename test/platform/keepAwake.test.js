import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { keepAwake } from "../../src/platform/keepAwake";

jest.mock("expo-keep-awake");

test("deactivate releases the tag that activate holds", () => {
  const tags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => tags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => tags.delete(tag));
  keepAwake.activate();
  expect(tags.size).toBe(1);

  keepAwake.deactivate();

  expect(tags.size).toBe(0);
});
