/** Returns a FeedbackSender that appends to `sentFeedback`, and rejects while `network` is offline. */
export const createFakeFeedbackSender = (network) => {
  const sentFeedback = [];
  return {
    isConfigured: true,
    send: async (feedback) => {
      if (!(await network.isOnline())) {
        throw new TypeError("Network request failed");
      }
      sentFeedback.push(feedback);
    },
    sentFeedback,
  };
};
