import { createFakePlatform } from "../../dev/fakes/fakePlatform";
import { createVirtualClock } from "../../dev/fakes/virtualClock";
import { createFeedbackSender } from "../../src/platform/feedbackSender";
import {
  createFeedbackQueue,
  MAX_FEEDBACK_LENGTH,
} from "../../src/services/feedback/feedbackQueue";
import { createTestServices } from "../helpers/testDatabase";
import { RECIPIENT, startRelayFixture } from "./relayFixture";

let relay;
let platform;
let queue;

beforeEach(async () => {
  relay = await startRelayFixture();
  const clock = createVirtualClock();
  platform = createFakePlatform({
    clock,
    feedbackSender: createFeedbackSender({ relayUrl: relay.relayUrl, clock }),
  });
  const { database } = await createTestServices(platform);
  queue = createFeedbackQueue({ database, platform, onChange: () => {} });
});

afterEach(() => relay.close());

test("feedback written offline arrives once after coming online", async () => {
  platform.network.setOnline(false);
  await queue.submit("The glide cue is late.");
  await queue.sendPending();
  expect(relay.inbox.mails).toEqual([]);

  platform.network.setOnline(true);
  await queue.sendPending();

  expect(relay.inbox.mails).toEqual([
    {
      recipients: [RECIPIENT],
      source: expect.stringContaining("The glide cue is late."),
    },
  ]);
});

test("a retry after a lost response produces no second mail", async () => {
  const { send } = platform.feedbackSender;
  jest
    .spyOn(platform.feedbackSender, "send")
    .mockImplementationOnce(async (feedback) => {
      await send(feedback);
      throw new TypeError("Network request failed");
    });

  await queue.submit("Sent twice.");
  await queue.sendPending();

  expect(platform.feedbackSender.send).toHaveBeenCalledTimes(2);
  expect(relay.inbox.mails).toHaveLength(1);
});

test("feedback stays pending until the SMTP server accepts it", async () => {
  relay.inbox.isRefusing = true;
  await queue.submit("Try again later.");
  await queue.sendPending();
  expect(await queue.list()).toMatchObject([{ sentAt: null }]);

  relay.inbox.isRefusing = false;
  await queue.sendPending();

  expect(relay.inbox.mails).toHaveLength(1);
});

test("the relay accepts the largest body that the app can produce", async () => {
  await queue.submit("\u0001".repeat(MAX_FEEDBACK_LENGTH));
  await queue.sendPending();

  expect(relay.inbox.mails).toHaveLength(1);
});
