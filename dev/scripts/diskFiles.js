import { open, stat } from "node:fs/promises";
import path from "node:path";

/** Returns what the platform's file picker would return for `filePath`. */
export const describeDiskFile = async (filePath) => ({
  uri: filePath,
  sizeBytes: (await stat(filePath)).size,
});

/** The platform's `files.openFile` on the real file system. */
export const openDiskFile = async (filePath) => {
  const handle = await open(filePath);
  const readBytes = async (maxByteCount) => {
    const { buffer, bytesRead } = await handle.read(
      new Uint8Array(maxByteCount),
    );
    return buffer.subarray(0, bytesRead);
  };
  return { readBytes, close: () => handle.close() };
};

/** The platform's `files.createFile` on the real file system. */
export const createDiskFile = async (outputDirectory, name) => {
  const uri = path.join(outputDirectory, name);
  const handle = await open(uri, "w");
  return {
    uri,
    writeText: (text) => handle.appendFile(text),
    close: () => handle.close(),
  };
};
