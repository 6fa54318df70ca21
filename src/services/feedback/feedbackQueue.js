import { z } from "zod";
import {
  insertFeedback,
  listPendingFeedback,
  listRecentFeedback,
  markFeedbackSent,
} from "../../database/feedbackRepository";
import { buildTextSchema } from "../../utils/fieldSchemas";
import { createSerialQueue } from "../../utils/serialQueue";

// The relay refuses longer text.
export const MAX_FEEDBACK_LENGTH = 4000;
const MAX_LISTED_COUNT = 50;

export const feedbackFormSchema = z.object({
  text: buildTextSchema({
    maxLength: MAX_FEEDBACK_LENGTH,
    requiredMessage: "Write a few words first.",
  }),
});

/**
 * Returns the queue that stores feedback and sends it on `submit`, on coming
 * online and on return to the foreground. `onChange` is called after an entry
 * is stored or sent.
 */
export const createFeedbackQueue = ({ database, platform, onChange }) => {
  const { appState, clock, feedbackSender, network } = platform;
  const enqueue = createSerialQueue();

  const sendEntry = async (feedback) => {
    await feedbackSender.send(feedback);
    await markFeedbackSent(database, feedback.id, clock.getTimeMs());
    onChange();
  };

  const sendPendingEntries = async () => {
    if (!feedbackSender.isConfigured || !(await network.isOnline())) return;
    for (const feedback of await listPendingFeedback(database)) {
      // An entry that the relay refuses must not block the later ones.
      await sendEntry(feedback).catch(() => {});
    }
  };

  /** Never rejects: an entry that fails stays pending until the next call. */
  const sendPending = () => enqueue(sendPendingEntries).catch(() => {});

  /** Resolves once `text` is stored, without waiting for the relay. */
  const submit = async (text) => {
    await insertFeedback(database, {
      id: platform.createId(),
      ...feedbackFormSchema.parse({ text }),
      appVersion: platform.appVersion,
      createdAt: clock.getTimeMs(),
      sentAt: null,
    });
    onChange();
    sendPending();
  };

  network.subscribe((isOnline) => isOnline && sendPending());
  appState.subscribe((isActive) => isActive && sendPending());

  return {
    submit,
    sendPending,
    /** Returns the latest entries, newest first. `sentAt` is null while one is pending. */
    list: () => listRecentFeedback(database, MAX_LISTED_COUNT),
  };
};
