/** An error that the relay returns to the client as `status` and `message`. */
export class HttpError extends Error {
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}
