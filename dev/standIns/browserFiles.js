import { getDocumentAsync } from "expo-document-picker";
import { createFakeFiles } from "../fakes/fakeFiles";

const downloadBlob = (blob, name) => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};

/** Returns in-memory `files` that are shared as downloads and picked with the browser's file dialog. */
export const createBrowserFiles = () => {
  const memoryFiles = createFakeFiles();
  return {
    ...memoryFiles,
    shareFile: async (uri, { mimeType }) =>
      downloadBlob(
        new Blob([memoryFiles.readAllBytes(uri)], { type: mimeType }),
        uri.split("/").pop(),
      ),
    pickFile: async () => {
      const { canceled, assets } = await getDocumentAsync({ base64: false });
      if (canceled) return null;
      const [{ name, file }] = assets;
      const content = new Uint8Array(await file.arrayBuffer());
      memoryFiles.setPickedFile({ name, content });
      return memoryFiles.pickFile();
    },
  };
};
