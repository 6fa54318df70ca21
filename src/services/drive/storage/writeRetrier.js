import { createSerialQueue } from "../../../utils/serialQueue";

const RETRY_DELAY_MS = 10_000;

/**
 * Runs idempotent async writes one at a time and repeats each until it
 * succeeds. A write that keeps failing does not block the others.
 */
export const createWriteRetrier = ({
  deadlines,
  adapterLog,
  onFailureChange,
}) => {
  const enqueue = createSerialQueue();
  const cancelRetryByWrite = new Map();

  const hasFailedWrite = () => cancelRetryByWrite.size > 0;

  /** Resolves after the first attempt, and never rejects. */
  const submit = (write) =>
    enqueue(async () => {
      const hadFailedWrite = hasFailedWrite();
      cancelRetryByWrite.get(write)?.();
      try {
        await write();
        cancelRetryByWrite.delete(write);
      } catch (error) {
        adapterLog.recordEvent(`database write failed: ${error.message}`);
        const cancelRetry = deadlines.schedule(
          () => submit(write),
          RETRY_DELAY_MS,
        );
        cancelRetryByWrite.set(write, cancelRetry);
      }
      if (hasFailedWrite() !== hadFailedWrite) onFailureChange();
    });

  return { submit, hasFailedWrite };
};
