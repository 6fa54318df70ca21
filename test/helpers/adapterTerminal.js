import { createVirtualClock } from "../../dev/fakes/virtualClock";
import { createAdapterSimulator } from "../../dev/simulator/adapterSimulator";

const SETUP_COMMANDS = ["ATE0", "ATL0", "ATS0", "ATH1", "ATSP6"];

/** Connects to `adapterLink` without the app's OBD stack, to exchange raw ELM327 text. */
export const openTerminal = async ({
  clock,
  adapterLink,
  deviceId,
  setupCommands = SETUP_COMMANDS,
}) => {
  const chunks = [];
  const onDisconnect = jest.fn();
  let handlePrompt = null;
  const onText = (chunk) => {
    chunks.push(chunk);
    if (chunk.includes(">")) handlePrompt?.();
  };

  /** Sends each of `commands` after the previous prompt, and resolves to the last reply's lines. */
  const sendCommands = async (...commands) => {
    for (const command of commands) {
      chunks.length = 0;
      const prompt = new Promise((resolve) => (handlePrompt = resolve));
      await adapterLink.write(`${command}\r`);
      await clock.runUntilSettled(prompt);
    }
    return chunks
      .join("")
      .split(/[\r\n>]+/)
      .filter(Boolean);
  };

  const connect = () =>
    clock.runUntilSettled(
      adapterLink.connect(deviceId, { onText, onDisconnect }),
    );

  await connect();
  await sendCommands(...setupCommands);
  chunks.length = 0;
  return { clock, chunks, connect, sendCommands, onDisconnect };
};

export const openSimulatorTerminal = async ({
  setupCommands,
  ...options
} = {}) => {
  const clock = createVirtualClock();
  const simulator = createAdapterSimulator({ clock, ...options });
  return {
    simulator,
    ...(await openTerminal({ ...simulator, clock, setupCommands })),
  };
};
