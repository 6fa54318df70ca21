const EXPORT_DIRECTORY_URI = "file:///cache/exports/";
const PICKER_DIRECTORY_URI = "file:///cache/DocumentPicker/";

const encodeText = (text) => new TextEncoder().encode(text);

const concatenateChunks = (chunks) => {
  const bytes = new Uint8Array(
    chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
};

const createHandleState = (uri) => {
  let isOpen = true;
  return {
    assertOpen: () => {
      if (!isOpen) throw new Error(`The handle of ${uri} is closed`);
    },
    close: async () => {
      isOpen = false;
    },
  };
};

/** Returns the platform's `files` on an in-memory file system. */
export const createFakeFiles = () => {
  const chunksByUri = new Map();
  const sharedFiles = [];
  let pickedFile = null;

  const readAllBytes = (uri) => {
    if (!chunksByUri.has(uri)) throw new Error(`No file at ${uri}`);
    return concatenateChunks(chunksByUri.get(uri));
  };

  const createFile = async (name) => {
    const uri = EXPORT_DIRECTORY_URI + name;
    const { assertOpen, close } = createHandleState(uri);
    const chunks = [];
    chunksByUri.set(uri, chunks);
    const writeText = async (text) => {
      assertOpen();
      chunks.push(encodeText(text));
    };
    return { uri, writeText, close };
  };

  const openFile = async (uri) => {
    const bytes = readAllBytes(uri);
    const { assertOpen, close } = createHandleState(uri);
    let offset = 0;
    const readBytes = async (maxByteCount) => {
      assertOpen();
      const chunk = bytes.slice(offset, offset + maxByteCount);
      offset += chunk.length;
      return chunk;
    };
    return { readBytes, close };
  };

  const pickFile = async () => {
    if (!pickedFile) return null;
    const { name, content } = pickedFile;
    const uri = PICKER_DIRECTORY_URI + name;
    const bytes = typeof content === "string" ? encodeText(content) : content;
    chunksByUri.set(uri, [bytes]);
    return { uri, name, sizeBytes: bytes.length };
  };

  return {
    createFile,
    openFile,
    pickFile,
    shareFile: async (uri, { mimeType, uti }) => {
      if (!chunksByUri.has(uri)) throw new Error(`No file at ${uri}`);
      sharedFiles.push({ uri, name: uri.split("/").pop(), mimeType, uti });
    },
    deleteTemporaryFiles: async () => chunksByUri.clear(),
    sharedFiles,
    readAllBytes,
    /** Returns the content of `uri`, including its byte order mark if it has one. */
    readText: (uri) =>
      new TextDecoder("utf-8", { ignoreBOM: true }).decode(readAllBytes(uri)),
    /** Sets what the picker returns: `{ name, content }` with text or bytes, or null to cancel. */
    setPickedFile: (file) => {
      pickedFile = file;
    },
  };
};
