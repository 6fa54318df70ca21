import { readSettings } from "../../relay/settings";

const REQUIRED_VARIABLES = {
  SMTP_URL: "smtps://user:secret@mail.example.com",
  FEEDBACK_TO: "owner@example.com",
};

test.each([
  ["unset", {}],
  ["blank", { RELAY_HOST: " " }],
])("host is loopback when RELAY_HOST is %s", (_, variables) => {
  const settings = readSettings({ ...REQUIRED_VARIABLES, ...variables });

  expect(settings.host).toBe("127.0.0.1");
});

test("sender defaults to the recipient", () => {
  expect(readSettings(REQUIRED_VARIABLES).sender).toBe("owner@example.com");
});

test("the error names each missing variable", () => {
  expect(() => readSettings({})).toThrow(/SMTP_URL[^]*FEEDBACK_TO/);
});
