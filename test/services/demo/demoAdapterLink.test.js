import { createVirtualClock } from "../../../dev/fakes/virtualClock";
import {
  createDemoAdapterLink,
  DEMO_DEVICE_ID,
} from "../../../src/services/demo/demoAdapterLink";
import { openTerminal } from "../../helpers/adapterTerminal";

const openDemoTerminal = async () => {
  const clock = createVirtualClock();
  const adapterLink = createDemoAdapterLink(clock);
  return {
    adapterLink,
    ...(await openTerminal({ clock, adapterLink, deviceId: DEMO_DEVICE_ID })),
  };
};

test("lists PIDs 05, 0C and 0D and announces the next bitmap", async () => {
  const { sendCommands } = await openDemoTerminal();

  expect(await sendCommands("0100")).toContain("7E806410008180001");
});

test("answers a batch from both ECUs: 0 km/h, 0 rpm, 84 °C and a released pedal", async () => {
  const { sendCommands } = await openDemoTerminal();

  expect(await sendCommands("010D0C0549")).toEqual([
    "7E81008410D000C0000",
    "7E821057C0000000000",
    "7EA03414929",
  ]);
});

test("answers NO DATA to a Toyota identifier", async () => {
  const { sendCommands } = await openDemoTerminal();

  expect(await sendCommands("ATSH7E2", "2181")).toEqual(["NO DATA"]);
});

test("drops the pending reply on disconnect", async () => {
  const { adapterLink, clock, chunks } = await openDemoTerminal();

  await adapterLink.write("010D\r");
  await adapterLink.disconnect();
  await clock.advance(1000);

  expect(chunks).toEqual([]);
});

test("rejects a write without a connection", async () => {
  const adapterLink = createDemoAdapterLink(createVirtualClock());

  await expect(adapterLink.write("ATZ\r")).rejects.toMatchObject({
    code: "disconnected",
  });
});
