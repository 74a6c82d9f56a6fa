import "./native-mocks";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Makes the next pick return a copy of the file, as the system picker does. */
export function stagePickedFile(name, content) {
  jest
    .mocked(getDocumentAsync)
    .mockImplementation(async ({ copyToCacheDirectory }) => {
      const file = new File(
        Paths.cache,
        copyToCacheDirectory ? "DocumentPicker" : "Inbox",
        name,
      );
      file.create({ intermediates: true });
      file.write(content);
      return { canceled: false, assets: [{ name, uri: file.uri }] };
    });
}

/** Both platforms reject a second pick while the picker is open. */
export function keepPickerOpen() {
  jest
    .mocked(getDocumentAsync)
    .mockReturnValueOnce(new Promise(() => {}))
    .mockRejectedValue(new Error("Different document picking in progress."));
}

export function readSharedFile() {
  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
  const file = new File(uri);
  return { name: file.name, mimeType, text: file.textSync() };
}

export function listCachedFiles(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((child) =>
      child instanceof File ? child.name : listCachedFiles(child),
    );
}
