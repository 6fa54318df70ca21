import { createVirtualClock } from "../../dev/fakes/virtualClock";
import { createFeedbackSender } from "../../src/platform/feedbackSender";

const FEEDBACK = { id: "1", text: "Hi", appVersion: "0.1.0", createdAt: 0 };

const sendWithFetch = (fetchImplementation) => {
  global.fetch = fetchImplementation;
  const clock = createVirtualClock();
  const relayUrl = "https://relay.invalid/feedback";
  return clock.runUntilSettled(
    createFeedbackSender({ relayUrl, clock }).send(FEEDBACK),
  );
};

test("isConfigured is false without relayUrl", () => {
  expect(
    createFeedbackSender({ clock: createVirtualClock() }).isConfigured,
  ).toBe(false);
});

test.each([200, 429, 502])("send rejects on status %i", async (status) => {
  await expect(sendWithFetch(async () => ({ status }))).rejects.toThrow(
    `status ${status}`,
  );
});

test("send aborts a request that gets no response", async () => {
  const waitForAbort = (url, { signal }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener("abort", () => reject(new Error("Aborted")));
    });

  await expect(sendWithFetch(waitForAbort)).rejects.toThrow("Aborted");
});
