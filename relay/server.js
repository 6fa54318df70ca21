import { once } from "node:events";
import { createServer } from "node:http";
import { createFeedbackMailer } from "./feedbackMailer.js";
import { readFeedback } from "./feedbackRequest.js";
import { HttpError } from "./httpError.js";
import { createRateLimiter } from "./rateLimiter.js";

const REQUEST_TIMEOUT_MS = 15_000;

const getClientAddress = ({ headers, socket }, isProxyTrusted) => {
  // The proxy appends the last entry. The client controls the earlier ones.
  const forwardedAddress = headers["x-forwarded-for"]?.split(",").at(-1).trim();
  return (isProxyTrusted && forwardedAddress) || socket.remoteAddress;
};

const sendError = (response, { status, message }) =>
  response
    .writeHead(status, { "Content-Type": "text/plain; charset=utf-8" })
    .end(message);

/**
 * Resolves to the listening HTTP server. POST /feedback responds 204 once the
 * SMTP server has accepted the mail. `onError` receives each delivery failure.
 */
export const startRelay = async (settings, onError) => {
  const mailer = createFeedbackMailer(settings);
  const tryAcquire = createRateLimiter();

  const relayFeedback = async (request) => {
    const feedback = await readFeedback(request);
    const clientAddress = getClientAddress(request, settings.isProxyTrusted);
    const isRetry = mailer.hasDelivery(feedback.id);
    if (!isRetry && !tryAcquire(clientAddress, performance.now())) {
      throw new HttpError(429, "The hourly message limit is reached");
    }
    await mailer.deliver(feedback);
  };

  const handleRequest = async (request, response) => {
    try {
      await relayFeedback(request);
      response.writeHead(204).end();
    } catch (error) {
      if (error instanceof HttpError) return sendError(response, error);
      onError(error);
      sendError(response, { status: 502, message: "Mail delivery failed" });
    }
  };

  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    handleRequest,
  );
  await once(server.listen(settings.port, settings.host), "listening");
  return server;
};
