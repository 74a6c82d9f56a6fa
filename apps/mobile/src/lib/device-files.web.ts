import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile, TextFile } from "./device-files";

export async function shareTextFile({
  name,
  text,
  mimeType,
}: TextFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    byteLength: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    readText: () => file.text(),
  };
}

/** A browser keeps no copies of exported or picked files. */
export function deleteCachedFiles(): void {}
