/** An error whose message is written for the user and is shown unchanged. */
export class UserError extends Error {
  name = "UserError";
}

/** Returns the message of a UserError, and `defaultMessage` for any other `error`. */
export const getUserMessage = (error, defaultMessage) =>
  error instanceof UserError ? error.message : defaultMessage;
