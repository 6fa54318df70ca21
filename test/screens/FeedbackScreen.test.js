import { act, screen } from "@testing-library/react-native";
import { createFakePlatform } from "../../dev/fakes/fakePlatform";
import {
  enterText,
  flushUpdates,
  pressButton,
  renderApp,
} from "../helpers/renderApp";

const submitFeedback = async (platform) => {
  await renderApp({ platform });
  await pressButton("Settings");
  await pressButton("Send feedback");
  await pressButton("Write feedback");
  await enterText("Your message", "The cue is late");
  await pressButton("Send");
};

test("feedback written offline waits, and reads Sent once the phone is online", async () => {
  const platform = createFakePlatform();
  platform.network.setOnline(false);
  await submitFeedback(platform);
  expect(screen.getByText("Waiting to send")).toBeVisible();

  await act(async () => platform.network.setOnline(true));
  await flushUpdates();

  expect(screen.getByText("Sent")).toBeVisible();
});

test("a build without a relay says that feedback is saved but cannot be sent", async () => {
  await submitFeedback(
    createFakePlatform({ feedbackSender: { isConfigured: false } }),
  );

  expect(
    screen.getByText(/saved on this phone, but .* can’t send it/),
  ).toBeVisible();
  expect(screen.getByText("The cue is late")).toBeVisible();
});
