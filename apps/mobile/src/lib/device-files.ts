import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

export interface TextFile {
  name: string;
  text: string;
  mimeType: "application/json" | "text/csv";
}

export interface PickedFile {
  name: string;
  byteLength: number;
  readBytes(): Promise<Uint8Array>;
  /** Decodes as UTF-8. */
  readText(): Promise<string>;
}

const EXPORT_DIRECTORY_NAME = "exports";
const PICKER_DIRECTORY_NAME = "DocumentPicker";

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Resolves when the share sheet closes, also when the user cancels it. */
export async function shareTextFile({
  name,
  text,
  mimeType,
}: TextFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so the next export deletes it.
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Resolves with null when the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  // iOS always makes a temporary copy. Moving that one leaves no second copy behind.
  const isIos = Platform.OS === "ios";
  const asset = (await getDocumentAsync({ copyToCacheDirectory: !isIos }))
    .assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  if (isIos) {
    const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
    directory.create();
    await file.move(directory);
  }
  return {
    name: asset.name,
    byteLength: file.size,
    readBytes: () => file.bytes(),
    readText: () => file.text(),
  };
}

export function deleteCachedFiles(): void {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  deleteCacheDirectory(PICKER_DIRECTORY_NAME);
}
