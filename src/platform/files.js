import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const EXPORT_DIRECTORY_NAME = "exports";
// Where expo-document-picker copies each picked file.
const PICKER_DIRECTORY_NAME = "DocumentPicker";

const createFile = async (name) => {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  return {
    uri: file.uri,
    writeText: async (text) => handle.writeBytes(encoder.encode(text)),
    close: async () => handle.close(),
  };
};

const openFile = async (uri) => {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    readBytes: async (maxByteCount) => handle.readBytes(maxByteCount),
    close: async () => handle.close(),
  };
};

const pickFile = async () => {
  const { canceled, assets } = await getDocumentAsync({
    // Android can report a JSON file as application/octet-stream.
    type: "*/*",
    copyToCacheDirectory: true,
  });
  if (canceled) return null;
  const [{ uri, name }] = assets;
  // The picker's own `size` is missing for some Android document providers.
  return { uri, name, sizeBytes: new File(uri).size };
};

const deleteTemporaryFiles = async () => {
  for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
};

/**
 * Temporary files for exports and imports. Every function returns a promise.
 *
 * - `createFile(name)` replaces any file of that name and resolves to
 *   `{ uri, writeText(text), close() }`. `writeText` appends UTF-8.
 * - `shareFile(uri, { mimeType, uti })` resolves when the share sheet closes,
 *   whether or not the user saved the file.
 * - `pickFile()` resolves to `{ uri, name, sizeBytes }`, or null on cancel.
 * - `openFile(uri)` resolves to `{ readBytes(maxByteCount), close() }`.
 *   `readBytes` resolves to an empty Uint8Array at the end of the file.
 * - `deleteTemporaryFiles()` deletes every created file and picked copy. Do not
 *   call it directly after sharing: the receiving app may still be reading.
 */
export const files = {
  createFile,
  shareFile: (uri, { mimeType, uti }) =>
    shareAsync(uri, { mimeType, UTI: uti }),
  pickFile,
  openFile,
  deleteTemporaryFiles,
};
