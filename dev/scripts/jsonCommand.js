import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { UserError } from "../../src/utils/userError";

const MAX_INPUT_MB = 50;
const BYTES_PER_MB = 1024 * 1024;

const parseCommandLine = (optionNames, usage) => {
  const options = Object.fromEntries(
    optionNames.map((name) => [name, { type: "string" }]),
  );
  try {
    return parseArgs({ options, allowPositionals: true });
  } catch (error) {
    const [firstSentence] = error.message.split(/\.\s/);
    throw new UserError(`${firstSentence}. Usage: ${usage}`);
  }
};

const readInputText = (inputPath) => {
  // npm runs scripts in the package directory; INIT_CWD is where the user typed the path.
  const filePath = path.resolve(process.env.INIT_CWD ?? "", inputPath);
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new UserError(`${inputPath} is not a file`);
  if (stats.size > MAX_INPUT_MB * BYTES_PER_MB) {
    throw new UserError(`${inputPath} is larger than ${MAX_INPUT_MB} MB`);
  }
  return new TextDecoder().decode(readFileSync(filePath));
};

/**
 * Runs a command that takes one file and the string options `optionNames`, and
 * prints the result of `buildReport(fileText, options)` as JSON. Bad input gets a
 * one-line message on stderr and exit code 1.
 */
export const runJsonCommand = async ({ usage, optionNames, buildReport }) => {
  try {
    const { positionals, values } = parseCommandLine(optionNames, usage);
    if (positionals.length !== 1) throw new UserError(`Usage: ${usage}`);
    const report = await buildReport(readInputText(positionals[0]), values);
    console.log(JSON.stringify(report, null, 2));
  } catch (error) {
    const isInputError = error instanceof UserError || Boolean(error.syscall);
    console.error(isInputError ? error.message : error);
    process.exitCode = 1;
  }
};
