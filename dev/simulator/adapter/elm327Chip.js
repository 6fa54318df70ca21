import {
  FACTORY_SETTINGS,
  formatReply,
  normalizeCommand,
  runAtCommand,
} from "../../../src/services/demo/elm327Interpreter";
import { MS_PER_SECOND } from "../../../src/utils/units";
import { listAtCommands } from "./atCommands";
import { runObdCommand } from "./obdCommand";

const RESET_COMMAND = "ATZ";
const RESET_DELAY_MS = 800;
const MAX_LOG_LENGTH = 10_000;

/**
 * Returns an ELM327 on a serial line: `receiveText(text)` is its input and
 * `onOutput(text)` gets each whole reply. `bus` is `{ sendRequest({ header,
 * extendedAddress, request }) -> frames, hasError() }`.
 */
export const createElm327Chip = ({
  clock,
  bus,
  commandsPerSecond,
  adapterLimits,
  random,
  onOutput,
}) => {
  const atCommands = listAtCommands(adapterLimits);
  const commandLog = [];
  let settings = FACTORY_SETTINGS;
  let inputText = "";
  let previousCommand = "";
  let runningCommand = null;

  const runCommand = (command) => {
    if (!command.startsWith("AT")) {
      return runObdCommand(command, { settings, adapterLimits, bus, random });
    }
    const extraDelayMs = command === RESET_COMMAND ? RESET_DELAY_MS : 0;
    return { ...runAtCommand(command, settings, atCommands), extraDelayMs };
  };

  const logCommand = (command, lines) => {
    const monotonicMs = clock.getMonotonicMs();
    commandLog.push({ monotonicMs, header: settings.header, command, lines });
    if (commandLog.length > MAX_LOG_LENGTH) commandLog.shift();
  };

  const startCommand = (commandText) => {
    // A bare CR repeats the previous command.
    const command = normalizeCommand(commandText) || previousCommand;
    const result = runCommand(command);
    const reply = formatReply(commandText, result.lines, settings);
    logCommand(command, result.lines);
    previousCommand = command;
    settings = result.settings;
    const delayMs =
      MS_PER_SECOND / commandsPerSecond + (result.extraDelayMs ?? 0);
    const cancel = clock.startTimeout(() => {
      runningCommand = null;
      onOutput(reply);
    }, delayMs);
    runningCommand = { command, cancel };
  };

  const abortCommand = (message) => {
    runningCommand?.cancel();
    runningCommand = null;
    if (message) clock.startTimeout(() => onOutput(`${message}\r\r>`), 0);
  };

  const receiveCharacter = (character) => {
    if (runningCommand) {
      // A busy chip discards the character, and abandons an OBD request.
      if (!runningCommand.command.startsWith("AT")) abortCommand("STOPPED");
    } else if (character === "\r") {
      startCommand(inputText);
      inputText = "";
    } else {
      inputText += character;
    }
  };

  /** Restores the factory settings, drops the running command and prints `message`, if any. */
  const reset = (message) => {
    abortCommand(message);
    settings = FACTORY_SETTINGS;
    inputText = "";
    previousCommand = "";
  };

  return {
    receiveText: (text) => [...text].forEach(receiveCharacter),
    reset,
    getCommandLog: () => [...commandLog],
  };
};
