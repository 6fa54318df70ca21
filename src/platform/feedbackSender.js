// Longer than the relay's SMTP timeouts.
const REQUEST_TIMEOUT_MS = 45_000;
// A Wi-Fi sign-in page answers 200, so no other success status is accepted.
const DELIVERED_STATUS = 204;

/**
 * Returns the FeedbackSender. `isConfigured` is false in a build without
 * `relayUrl`. `send({ id, text, appVersion, createdAt })` resolves once the
 * relay has handed the mail to its SMTP server, and otherwise rejects. Sending
 * the same `id` again produces no second mail.
 */
export const createFeedbackSender = ({ relayUrl, clock }) => ({
  isConfigured: Boolean(relayUrl),
  send: async ({ id, text, appVersion, createdAt }) => {
    const controller = new AbortController();
    const cancelTimeout = clock.startTimeout(
      () => controller.abort(),
      REQUEST_TIMEOUT_MS,
    );
    const { status } = await fetch(relayUrl, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ id, text, appVersion, createdAt }),
      signal: controller.signal,
    }).finally(cancelTimeout);
    if (status !== DELIVERED_STATUS) {
      throw new Error(`The feedback relay responded with status ${status}`);
    }
  },
});
