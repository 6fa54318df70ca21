// One CAN frame: a read-only service and up to six parameter bytes.
const READ_REQUEST = /^(01|03|07|09|0A|13|19|21|22)([0-9A-F]{2}){0,6}$/;
const SETUP_COMMAND = /^AT(Z|E0|L0|S0|H1|SP[06]|AT1|RV)$/;
const ADDRESSING_COMMAND = /^AT((SH|CRA|FCSH)7[0-9A-F]{2}|AR|CEA(2A)?|TA2A)$/;
// ATFCSD data is transmitted on the bus, so it must be a flow control frame.
const FLOW_CONTROL_COMMAND = /^AT(FCSM[01]|FCSD(2A)?3000[0-9A-F]{2})$/;

const ALLOWED_PATTERNS = [
  READ_REQUEST,
  SETUP_COMMAND,
  ADDRESSING_COMMAND,
  FLOW_CONTROL_COMMAND,
];

/** Throws unless `command` only reads from the car or configures the adapter. */
export const assertCommandAllowed = (command) => {
  if (!ALLOWED_PATTERNS.some((pattern) => pattern.test(command))) {
    throw new Error(
      `Command ${JSON.stringify(command)} is not in the read-only allowlist`,
    );
  }
};
