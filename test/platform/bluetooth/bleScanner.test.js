import { ScanMode } from "react-native-ble-plx";
import { createLinkFixture, DEVICE_ID, listErrorCodes } from "./linkFixture";

const DEVICE = { id: DEVICE_ID, name: "IOS-Vlink", rssi: -60 };

const startScan = async (fixture = createLinkFixture()) => {
  const onDevice = jest.fn();
  const onError = jest.fn();
  const stopScan = fixture.adapterLink.startScan({ onDevice, onError });
  await fixture.clock.advance(100);
  return { ...fixture, onDevice, onError, stopScan };
};

test("scans without a service filter in low-latency mode", async () => {
  const fixture = createLinkFixture();
  jest.spyOn(fixture.manager, "startDeviceScan");

  await startScan(fixture);

  expect(fixture.manager.startDeviceScan).toHaveBeenCalledWith(
    null,
    expect.objectContaining({ scanMode: ScanMode.LowLatency }),
    expect.any(Function),
  );
});

test("reports the id, advertised name and rssi of a device", async () => {
  const { peripheral, onDevice } = await startScan();

  peripheral.scan.onDevice(DEVICE);

  expect(onDevice.mock.calls).toEqual([[DEVICE]]);
});

test("reports an adapter that another app has connected, with null rssi", async () => {
  const fixture = createLinkFixture();
  fixture.manager.connectedDevices = async () => [
    { id: DEVICE_ID, name: "OBDLink CX", localName: null, rssi: null },
  ];

  const { onDevice } = await startScan(fixture);

  expect(onDevice).toHaveBeenCalledWith({
    id: DEVICE_ID,
    name: "OBDLink CX",
    rssi: null,
  });
});

test("ends with bluetoothOff when Bluetooth is switched off", async () => {
  const { manager, peripheral, onError } = await startScan();

  manager.setState("PoweredOff");

  expect(listErrorCodes(onError)).toEqual(["bluetoothOff"]);
  expect(peripheral.scan).toBeNull();
});

test("does not start a scan that was stopped before PoweredOn", async () => {
  const { adapterLink, clock, peripheral } = createLinkFixture();
  const stopScan = adapterLink.startScan({
    onDevice: jest.fn(),
    onError: jest.fn(),
  });

  stopScan();
  await clock.advance(1000);

  expect(peripheral.scan).toBeNull();
});

test("stopScan of an earlier scan leaves the current one running", async () => {
  const firstScan = await startScan();
  await startScan(firstScan);

  firstScan.stopScan();

  expect(firstScan.peripheral.scan).not.toBeNull();
});

test("connect stops the scan", async () => {
  const { connect, peripheral } = await startScan();

  await connect();

  expect(peripheral.scan).toBeNull();
});

test("delays a sixth scan until Android allows it", async () => {
  const fixture = createLinkFixture();
  for (let count = 0; count < 5; count += 1) await startScan(fixture);

  const { onError } = await startScan(fixture);
  await fixture.clock.advance(31_000);

  expect(onError).not.toHaveBeenCalled();
  expect(fixture.peripheral.scan).not.toBeNull();
});
