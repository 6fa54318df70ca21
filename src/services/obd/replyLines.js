export const PROMPT = ">";

// Spaces are dropped too, because clones print them despite ATS0.
const IGNORED_CHARACTERS = /[^\r\n\x21-\x7E]/g;
const PROGRESS_TEXT = /SEARCHING\.*|!?ACTALERT/g;

/** Returns the non-empty lines of `text` in upper case, without spaces or progress text. */
export const splitReplyLines = (text) =>
  text
    .replace(IGNORED_CHARACTERS, "")
    .toUpperCase()
    .replace(PROGRESS_TEXT, "")
    .split(/[\r\n]+/)
    .filter((line) => line !== "");
