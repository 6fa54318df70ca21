import { createRateLimiter } from "../../relay/rateLimiter";

const HOUR_MS = 3_600_000;

test("allows 200 messages an hour over all addresses", () => {
  const tryAcquire = createRateLimiter();

  const results = Array.from({ length: 201 }, (_, index) =>
    tryAcquire(`192.0.2.${index}`, 0),
  );

  expect(results.indexOf(false)).toBe(200);
});

test("allows a limited address again after an hour", () => {
  const tryAcquire = createRateLimiter();
  for (let count = 0; count < 20; count += 1) tryAcquire("192.0.2.1", 0);

  expect(tryAcquire("192.0.2.1", HOUR_MS - 1)).toBe(false);
  expect(tryAcquire("192.0.2.1", HOUR_MS)).toBe(true);
});
