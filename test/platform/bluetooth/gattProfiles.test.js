import { fullUUID } from "react-native-ble-plx";
import { selectSerialChannel } from "../../../src/platform/bluetooth/gattProfiles";
import {
  buildGattService,
  GENERIC_ATTRIBUTE_SERVICE,
} from "../../fakes/gattServices";

const ALL_PROPERTIES = ["notify", "write", "writeWithoutResponse"];
const VGATE_SERVICE_UUID = "e7810a71-73ae-499d-8c15-faa9aef0c3f2";
const VGATE_CHARACTERISTIC_UUID = "bef8d6c9-9c21-4c9e-b632-bd58c1009f9f";
const UNKNOWN_SERVICE = buildGattService("abf0", {
  abf1: ["write"],
  abf2: ["indicate"],
});

test.each([
  ["fff0", "fff1", "fff2"],
  ["18f0", "2af0", "2af1"],
  [VGATE_SERVICE_UUID, VGATE_CHARACTERISTIC_UUID, VGATE_CHARACTERISTIC_UUID],
  ["ffe0", "ffe1", "ffe1"],
])(
  "selects the characteristics of profile %s",
  (serviceUuid, notifyUuid, writeUuid) => {
    const service = buildGattService(serviceUuid, {
      aaaa: ALL_PROPERTIES,
      [notifyUuid]: ALL_PROPERTIES,
      [writeUuid]: ALL_PROPERTIES,
    });

    expect(selectSerialChannel([UNKNOWN_SERVICE, service])).toEqual({
      serviceUuid: fullUUID(serviceUuid),
      notifyUuid: fullUUID(notifyUuid),
      writeUuid: fullUUID(writeUuid),
      hasWriteResponse: true,
    });
  },
);

test("compares UUIDs in lower case", () => {
  const service = buildGattService("FFE0", { FFE1: ALL_PROPERTIES });

  expect(selectSerialChannel([UNKNOWN_SERVICE, service]).serviceUuid).toBe(
    service.uuid,
  );
});

test("selects by properties when a known service has them swapped", () => {
  const service = buildGattService("fff0", {
    fff1: ["write"],
    fff2: ["notify"],
  });

  expect(selectSerialChannel([UNKNOWN_SERVICE, service])).toMatchObject({
    notifyUuid: fullUUID("fff2"),
    writeUuid: fullUUID("fff1"),
  });
});

test("falls back to an unknown service and skips the standard ones", () => {
  expect(
    selectSerialChannel([GENERIC_ATTRIBUTE_SERVICE, UNKNOWN_SERVICE]),
  ).toMatchObject({
    notifyUuid: fullUUID("abf2"),
    writeUuid: fullUUID("abf1"),
  });
});

test("returns null when no service both notifies and is writable", () => {
  expect(
    selectSerialChannel([buildGattService("fff0", { fff1: ["notify"] })]),
  ).toBeNull();
});
