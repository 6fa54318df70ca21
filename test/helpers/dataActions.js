import { enterText, pressButton } from "./renderApp";

/** Confirms Delete all data on the open Settings screen. */
export const confirmDeleteAll = async () => {
  await pressButton(/Delete all data/);
  await enterText("Type DELETE to confirm", "DELETE");
  await pressButton("Delete everything");
};

/** Presses Restore on the open Settings screen and picks a file of `content`. */
export const pickRestoreFile = async (platform, content) => {
  platform.files.setPickedFile({ name: "backup.json", content });
  await pressButton("Restore");
};
