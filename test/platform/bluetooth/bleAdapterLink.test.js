import { createFakePermissions } from "../../../dev/fakes/fakePermissions";
import { createBleError } from "../../fakes/fakeGattConnection";
import {
  buildGattService,
  GENERIC_ATTRIBUTE_SERVICE,
} from "../../fakes/gattServices";
import {
  createConnectedFixture,
  createLinkFixture,
  listErrorCodes,
} from "./linkFixture";

const createPendingPromise = () => new Promise(() => {});

describe("connect", () => {
  test.each([
    ["PoweredOff", "bluetoothOff"],
    ["Unauthorized", "bluetoothUnauthorized"],
    ["Unsupported", "bluetoothUnsupported"],
  ])("rejects in state %s with %s", async (state, code) => {
    const { manager, connect } = createLinkFixture();
    manager.setState(state);

    await expect(connect()).rejects.toMatchObject({ code });
  });

  test("rejects with bluetoothUnauthorized when the permission is denied", async () => {
    const permissions = createFakePermissions("denied");

    await expect(
      createLinkFixture({ permissions }).connect(),
    ).rejects.toMatchObject({
      code: "bluetoothUnauthorized",
    });
  });

  test("requests an undetermined permission", async () => {
    const permissions = createFakePermissions("undetermined");

    await createLinkFixture({ permissions }).connect();

    expect(await permissions.getStatus("bluetooth")).toBe("granted");
  });

  test("rejects after the native 10 s timeout while timers are stopped", async () => {
    const { clock, peripheral, connect } = createLinkFixture({
      areTimersStopped: true,
    });
    peripheral.isInRange = false;
    await clock.advance(1000);

    await expect(connect()).rejects.toMatchObject({ code: "connectionFailed" });
    expect(clock.getMonotonicMs()).toBe(11_000);
  });

  test("ignores the disconnection event of an earlier attempt", async () => {
    const { peripheral, connect, onDisconnect } = createLinkFixture();
    peripheral.isInRange = false;
    await expect(connect()).rejects.toThrow();
    peripheral.isInRange = true;

    await connect();

    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test("rejects when discovery never completes", async () => {
    const { manager, connect } = createLinkFixture();
    manager.discoverAllServicesAndCharacteristicsForDevice =
      createPendingPromise;

    await expect(connect()).rejects.toMatchObject({ code: "connectionFailed" });
  });

  test("releases a device that has no serial channel", async () => {
    const { peripheral, connect } = createLinkFixture({
      services: [GENERIC_ATTRIBUTE_SERVICE],
    });

    await expect(connect()).rejects.toMatchObject({
      code: "unsupportedDevice",
    });
    expect(peripheral.handlers).toBeNull();
  });

  test("succeeds when the priority request fails", async () => {
    const { manager, connect } = createLinkFixture();
    manager.requestConnectionPriorityForDevice = () =>
      Promise.reject(createBleError("OperationStartFailed"));

    await expect(connect()).resolves.toBeUndefined();
  });

  test("replaces an open connection without calling onDisconnect", async () => {
    const { connect, onDisconnect } = await createConnectedFixture();

    await connect();

    expect(onDisconnect).not.toHaveBeenCalled();
  });
});

describe("text", () => {
  test("concurrent writes arrive in order, in chunks of at most 20 bytes", async () => {
    const { adapterLink, peripheral } = await createConnectedFixture();

    await Promise.all([
      adapterLink.write(`${"A".repeat(22)}\r`),
      adapterLink.write("ATZ\r"),
    ]);

    expect(peripheral.writtenChunks).toEqual(["A".repeat(20), "AA\r", "ATZ\r"]);
  });

  test("writes without response when the characteristic offers only that", async () => {
    const { adapterLink, peripheral } = await createConnectedFixture({
      services: [
        buildGattService("ffe0", { ffe1: ["notify", "writeWithoutResponse"] }),
      ],
    });

    await adapterLink.write("ATZ\r");

    expect(peripheral.writtenChunks).toEqual(["ATZ\r"]);
  });

  test("onText receives invalid UTF-8 as one character per byte", async () => {
    const { peripheral, onText } = await createConnectedFixture();

    peripheral.handlers.onText("\xFC\x00ELM327\r>");

    expect(onText.mock.calls).toEqual([["\xFC\x00ELM327\r>"]]);
  });

  test("write rejects with disconnected before connect", async () => {
    await expect(
      createLinkFixture().adapterLink.write("ATZ\r"),
    ).rejects.toMatchObject({
      code: "disconnected",
    });
  });

  test("write rejects with bondingRequired on insufficient authentication", async () => {
    const { adapterLink, manager } = await createConnectedFixture();
    manager.writeCharacteristicWithResponseForDevice = () =>
      Promise.reject(
        createBleError("CharacteristicWriteFailed", { attErrorCode: 5 }),
      );

    await expect(adapterLink.write("ATZ\r")).rejects.toMatchObject({
      code: "bondingRequired",
    });
  });
});

describe("link loss", () => {
  test("calls onDisconnect once for the monitor error and the device event", async () => {
    const { clock, peripheral, onDisconnect } = await createConnectedFixture();

    peripheral.handlers.onDisconnect();
    await clock.advance(1000);

    expect(listErrorCodes(onDisconnect)).toEqual(["disconnected"]);
  });

  test.each(["PoweredOff", "Resetting"])(
    "reports bluetoothOff in state %s",
    async (state) => {
      const { clock, manager, onDisconnect } = await createConnectedFixture();

      manager.setState(state);
      await clock.advance(1000);

      expect(listErrorCodes(onDisconnect)).toEqual(["bluetoothOff"]);
    },
  );

  test("rejects a write that was never acknowledged", async () => {
    const { clock, adapterLink, manager, peripheral } =
      await createConnectedFixture();
    manager.writeCharacteristicWithResponseForDevice = createPendingPromise;
    const writePromise = adapterLink.write("010D\r");
    await clock.advance(100);

    peripheral.handlers.onDisconnect();

    await expect(writePromise).rejects.toMatchObject({ code: "disconnected" });
  });
});

describe("disconnect", () => {
  test("releases the device without calling onDisconnect", async () => {
    const { clock, adapterLink, peripheral, onDisconnect } =
      await createConnectedFixture();

    await adapterLink.disconnect();
    await clock.advance(1000);

    expect(peripheral.handlers).toBeNull();
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test.each([
    ["waiting for PoweredOn", 0],
    ["connecting", 100],
    ["discovering", 400],
  ])("cancels a connect that is %s", async (_, elapsedMs) => {
    const { clock, adapterLink, peripheral, startConnect } =
      createLinkFixture();
    const errorPromise = startConnect().catch((error) => error);
    await clock.advance(elapsedMs);

    await adapterLink.disconnect();
    await clock.advance(1000);

    expect(await errorPromise).toMatchObject({ code: "disconnected" });
    expect(peripheral.handlers).toBeNull();
  });

  test("resolves when the system never confirms the cancellation", async () => {
    const { clock, adapterLink, manager } = await createConnectedFixture();
    manager.cancelDeviceConnection = createPendingPromise;

    await expect(
      clock.runUntilSettled(adapterLink.disconnect()),
    ).resolves.toBeUndefined();
  });
});
