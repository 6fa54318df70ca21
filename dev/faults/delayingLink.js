/**
 * Wraps the peripheral `link` so that the reply to a command is held back for
 * `getDelayMs()`, as by radio interference or a busy JavaScript thread.
 */
export const createDelayingLink = (link, { clock, getDelayMs }) => {
  let releaseMs = 0;

  return {
    ...link,
    connect: (deviceId, { onText, onDisconnect }) =>
      link.connect(deviceId, {
        onDisconnect,
        onText: (text) => {
          const delayMs = releaseMs - clock.getMonotonicMs();
          if (delayMs > 0) clock.startTimeout(() => onText(text), delayMs);
          else onText(text);
        },
      }),
    write: (text) => {
      releaseMs = Math.max(releaseMs, clock.getMonotonicMs() + getDelayMs());
      return link.write(text);
    },
  };
};
