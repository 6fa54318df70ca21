import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { files } from "../../src/platform/files";

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const writeFile = async (name, texts) => {
  const file = await files.createFile(name);
  for (const text of texts) await file.writeText(text);
  await file.close();
  return file.uri;
};

const createPickerCopy = (text) => {
  const file = new File(Paths.cache, "DocumentPicker", "copy.json");
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
};

test("writeText appends UTF-8", async () => {
  const uri = await writeFile("costs.csv", ["a", "é"]);

  expect([...(await new File(uri).bytes())]).toEqual([0x61, 0xc3, 0xa9]);
});

test("createFile replaces a longer file of the same name", async () => {
  await writeFile("costs.csv", ["first export"]);

  const uri = await writeFile("costs.csv", ["second"]);

  expect(await new File(uri).text()).toBe("second");
});

test("readBytes returns chunks and then an empty array", async () => {
  const file = await files.openFile(await writeFile("backup.json", ["abc"]));

  const chunks = [
    await file.readBytes(2),
    await file.readBytes(2),
    await file.readBytes(2),
  ];

  expect(chunks.map((chunk) => [...chunk])).toEqual([[97, 98], [99], []]);
});

test("pickFile measures a file whose provider reports no size", async () => {
  const { uri } = createPickerCopy("{}");
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: "backup.json" }],
  });

  expect(await files.pickFile()).toEqual({
    uri,
    name: "backup.json",
    sizeBytes: 2,
  });
});

test("pickFile resolves to null on cancel", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test("shareFile passes uti as UTI", async () => {
  await files.shareFile("file:///a.json", {
    mimeType: "application/json",
    uti: "public.json",
  });

  expect(shareAsync).toHaveBeenCalledWith("file:///a.json", {
    mimeType: "application/json",
    UTI: "public.json",
  });
});

test("deleteTemporaryFiles deletes exports and picked copies", async () => {
  const uris = [
    await writeFile("costs.csv", ["a"]),
    createPickerCopy("{}").uri,
  ];

  await files.deleteTemporaryFiles();

  expect(uris.map((uri) => new File(uri).exists)).toEqual([false, false]);
});

test("deleteTemporaryFiles resolves when there are no files", async () => {
  await files.deleteTemporaryFiles();

  await expect(files.deleteTemporaryFiles()).resolves.toBeUndefined();
});
