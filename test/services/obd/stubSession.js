/**
 * Returns a session that answers from `replies`, keyed like "7E2 13B0". A reply
 * is a `messages` object or a failure status. An array gives one reply per
 * attempt. Any other request gets "noData".
 */
export const createStubSession = (replies) => {
  const requests = [];
  const sendRequest = async ({ header, request }) => {
    const key = `${header} ${request}`;
    requests.push(key);
    const reply =
      (Array.isArray(replies[key]) ? replies[key].shift() : replies[key]) ??
      "noData";
    return typeof reply === "string"
      ? { status: reply, messages: {} }
      : { status: "ok", messages: reply };
  };
  return { requests, sendRequest, retainLog: () => {} };
};
