import {
  createRefusal,
  MAX_FILE_BYTES,
  type Refusal,
  type RefusalCode,
} from "./refusals";

// This module imports no parser, so the app can route a picked file before it loads one.

type FileKind = "zip" | "text" | RefusalCode;

const PREFIX_BYTE_COUNT = 512;

const SIGNATURES: readonly (readonly [RegExp, FileKind])[] = [
  [/^PK\x03\x04/, "zip"],
  [/^\xd0\xcf\x11\xe0/, "xls"],
  [/^%PDF/, "pdf"],
  [
    /^(\x89PNG|\xff\xd8\xff|GIF8|II\*\0|MM\0\*|RIFF.{4}WEBP|.{4}ftyp(hei|mif|avif))/s,
    "image",
  ],
  [/^(\xef\xbb\xbf)?\s*(<[?!a-z]|\{|\[\s*[{["])/i, "not-spreadsheet"],
];

function readPrefix(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.subarray(0, PREFIX_BYTE_COUNT));
}

/** True when `bytes` start a JSON object. `parseBackup` decides whether it is a valid backup. */
export function isBackupFile(bytes: Uint8Array): boolean {
  return /^(\xef\xbb\xbf)?\s*\{\s*["}]/.test(readPrefix(bytes));
}

/** Takes a size so that an oversized file can be refused before it is read. */
export function findSizeRefusal(byteCount: number): Refusal | null {
  return byteCount > MAX_FILE_BYTES ? createRefusal("too-large") : null;
}

/** Judges by content, because exports are often given the wrong extension. */
export function detectFileKind(bytes: Uint8Array): FileKind {
  const prefix = readPrefix(bytes);
  return SIGNATURES.find(([pattern]) => pattern.test(prefix))?.[1] ?? "text";
}
