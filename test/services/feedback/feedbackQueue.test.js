import { createFakePlatform } from "../../../dev/fakes/fakePlatform";
import {
  createFeedbackQueue,
  feedbackFormSchema,
} from "../../../src/services/feedback/feedbackQueue";
import { createTestServices } from "../../helpers/testDatabase";

const createQueue = async (overrides) => {
  const platform = createFakePlatform(overrides);
  const { database } = await createTestServices(platform);
  const onChange = jest.fn();
  const queue = createFeedbackQueue({ database, platform, onChange });
  return { platform, queue, onChange };
};

const listSentTexts = (platform) =>
  platform.feedbackSender.sentFeedback.map(({ text }) => text);

const listPendingTexts = async (queue) =>
  (await queue.list())
    .filter(({ sentAt }) => sentAt === null)
    .map(({ text }) => text);

test("sends trimmed text with an id, the app version and the time", async () => {
  const { platform, queue } = await createQueue({ appVersion: "1.2.3" });

  await queue.submit("  The cue is late.\n");
  await platform.clock.advance(0);

  expect(platform.feedbackSender.sentFeedback).toEqual([
    {
      id: expect.any(String),
      text: "The cue is late.",
      appVersion: "1.2.3",
      createdAt: platform.clock.getTimeMs(),
    },
  ]);
});

test("keeps feedback pending while offline", async () => {
  const { platform, queue } = await createQueue();
  platform.network.setOnline(false);

  await queue.submit("first");
  await queue.sendPending();

  expect(await listPendingTexts(queue)).toEqual(["first"]);
});

test("sends pending feedback in order on coming online", async () => {
  const { platform, queue } = await createQueue();
  platform.network.setOnline(false);
  await queue.submit("first");
  await queue.submit("second");

  platform.network.setOnline(true);
  await platform.clock.advance(0);

  expect(listSentTexts(platform)).toEqual(["first", "second"]);
});

test("sends an entry once when sendPending calls overlap", async () => {
  const { platform, queue } = await createQueue();

  await queue.submit("first");
  await Promise.all([queue.sendPending(), queue.sendPending()]);

  expect(listSentTexts(platform)).toEqual(["first"]);
});

test("retries a failed entry on return to the foreground", async () => {
  const { platform, queue } = await createQueue();
  jest
    .spyOn(platform.feedbackSender, "send")
    .mockRejectedValueOnce(new Error("status 502"));
  await queue.submit("first");
  await platform.clock.advance(0);

  platform.appState.setActive(false);
  platform.appState.setActive(true);
  await platform.clock.advance(0);

  expect(listSentTexts(platform)).toEqual(["first"]);
});

test("sends later entries when an earlier one is refused", async () => {
  const send = async ({ text }) => {
    if (text === "refused") throw new Error("status 400");
  };
  const { queue } = await createQueue({
    feedbackSender: { isConfigured: true, send },
  });

  await queue.submit("refused");
  await queue.submit("accepted");
  await queue.sendPending();

  expect(await listPendingTexts(queue)).toEqual(["refused"]);
});

test("keeps feedback pending in a build without a relay", async () => {
  const { queue } = await createQueue({
    feedbackSender: { isConfigured: false, send: async () => {} },
  });

  await queue.submit("first");
  await queue.sendPending();

  expect(await listPendingTexts(queue)).toEqual(["first"]);
});

test("calls onChange once on storing and once on sending", async () => {
  const { queue, onChange } = await createQueue();

  await queue.submit("first");
  await queue.sendPending();

  expect(onChange).toHaveBeenCalledTimes(2);
});

test.each([
  ["blank", " \n", "Write a few words first."],
  ["oversized", "x".repeat(4001), "Keep it to 4,000 characters or fewer."],
])("feedbackFormSchema rejects %s text", (_, text, expectedMessage) => {
  const { error } = feedbackFormSchema.safeParse({ text });

  expect(error.issues[0].message).toBe(expectedMessage);
});
