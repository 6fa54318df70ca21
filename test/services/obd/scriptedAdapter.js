import { createVirtualClock } from "../../../dev/fakes/virtualClock";
import { createAdapterLog } from "../../../src/services/obd/session/adapterLog";
import { openObdSession } from "../../../src/services/obd/session/obdSession";
import { createDeadlineScheduler } from "../../../src/utils/deadlineScheduler";

const LATENCY_MS = 50;
const DEFAULT_REPLIES = {
  ATZ: "ELM327 v1.5",
  ATRV: "12.6V",
  "0100": "7E806410000180000",
};

const getDefaultReply = (command) =>
  DEFAULT_REPLIES[command] ?? (command.startsWith("AT") ? "OK" : "NO DATA");

/**
 * Returns an adapter that answers each command with the next entry of
 * `script[command]`, then with a default. An entry is the text before the
 * prompt, `{ text, delayMs }`, or null for no reply.
 */
export const createScriptedAdapter = (script = {}) => {
  const clock = createVirtualClock();
  const adapter = { clock, commands: [], handlers: null };

  const scheduleReply = (entry) => {
    const { text, delayMs = LATENCY_MS } =
      typeof entry === "string" ? { text: entry } : entry;
    clock.startTimeout(() => adapter.handlers.onText(`${text}\r\r>`), delayMs);
  };

  adapter.adapterLink = {
    connect: async (deviceId, handlers) => {
      adapter.handlers = handlers;
    },
    write: async (text) => {
      const command = text.slice(0, -1);
      adapter.commands.push(command);
      const [entry = getDefaultReply(command)] =
        script[command]?.splice(0, 1) ?? [];
      if (entry !== null) scheduleReply(entry);
    },
    disconnect: jest.fn(async () => {}),
  };

  adapter.openSession = (options) =>
    clock.runUntilSettled(
      openObdSession({
        adapterLink: adapter.adapterLink,
        deviceId: "adapter-1",
        clock,
        deadlines: createDeadlineScheduler(clock),
        adapterLog: createAdapterLog(clock),
        ...options,
      }),
    );

  return adapter;
};

/** Opens a session on a scripted adapter. `commands` starts after the initialization. */
export const openScriptedSession = async (script, options) => {
  const adapter = createScriptedAdapter(script);
  const session = await adapter.openSession(options);
  adapter.commands.length = 0;
  const sendRequest = (header, request) =>
    adapter.clock.runUntilSettled(session.sendRequest({ header, request }));
  return { ...adapter, session, sendRequest };
};
