import { randomUUID } from "node:crypto";
import { RECIPIENT, startRelayFixture } from "./relayFixture";

let relay;

afterEach(() => relay.close());

const buildBody = (changes) =>
  JSON.stringify({
    id: randomUUID(),
    text: "Good app.",
    appVersion: "0.1.0",
    createdAt: Date.UTC(2027, 0, 6),
    ...changes,
  });

const postBody = (body, headers) =>
  fetch(relay.relayUrl, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body,
  });

/** Posts 21 messages at once, each forwarded for another address, and returns the number refused. */
const countRateLimitedPosts = async () => {
  const responses = await Promise.all(
    Array.from({ length: 21 }, (_, index) =>
      postBody(buildBody(), { "X-Forwarded-For": `192.0.2.${index}` }),
    ),
  );
  return responses.filter(({ status }) => status === 429).length;
};

describe("with default settings", () => {
  beforeEach(async () => {
    relay = await startRelayFixture();
  });

  test("mails concurrent requests with one id once", async () => {
    const body = buildBody();

    const responses = await Promise.all([postBody(body), postBody(body)]);

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
    expect(relay.inbox.mails).toHaveLength(1);
  });

  test("keeps header-like text in the mail body", async () => {
    await postBody(buildBody({ text: "Hi\r\n.\r\nBcc: other@example.com" }));

    const [{ recipients, source }] = relay.inbox.mails;
    expect(recipients).toEqual([RECIPIENT]);
    expect(source.split("\r\n\r\n")[1]).toContain("Bcc: other@example.com");
  });

  test.each([
    ["truncated JSON", '{"id":', 400, "not valid JSON"],
    ["an id that is no UUID", buildBody({ id: "1" }), 400, "id"],
    ["empty text", buildBody({ text: "" }), 400, "text"],
    [
      "a two-line version",
      buildBody({ appVersion: "1\n2" }),
      400,
      "appVersion",
    ],
    ["4,001 characters", buildBody({ text: "x".repeat(4001) }), 400, "text"],
    ["a 100 kB body", buildBody({ text: "x".repeat(100_000) }), 413, "32768"],
  ])("refuses %s", async (_, body, expectedStatus, expectedText) => {
    const response = await postBody(body);

    expect(response.status).toBe(expectedStatus);
    expect(await response.text()).toContain(expectedText);
    expect(relay.inbox.mails).toEqual([]);
  });

  test("refuses a Content-Type other than JSON", async () => {
    const response = await postBody(buildBody(), {
      "Content-Type": "text/plain",
    });

    expect(response.status).toBe(415);
  });

  test("refuses a GET request", async () => {
    expect((await fetch(relay.relayUrl)).status).toBe(405);
  });

  test("limits one socket address to 20 messages, ignoring X-Forwarded-For", async () => {
    expect(await countRateLimitedPosts()).toBe(1);
  });
});

test("limits by X-Forwarded-For when RELAY_TRUST_PROXY is true", async () => {
  relay = await startRelayFixture({ RELAY_TRUST_PROXY: "true" });

  expect(await countRateLimitedPosts()).toBe(0);
});
