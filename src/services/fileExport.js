/** Writes `text` to a temporary file called `name` and offers it in the share sheet. */
export const shareTextFile = async (files, { name, text, mimeType, uti }) => {
  const file = await files.createFile(name);
  try {
    await file.writeText(text);
  } finally {
    await file.close();
  }
  await files.shareFile(file.uri, { mimeType, uti });
};
