import { createHmac } from "node:crypto";
import type { AskRequest } from "@valinch/guide-api/schemas";

/** The key is the installId, which is never stored, so a guessed question cannot be checked against a digest. */
export function digestRequest({ installId, whiskyName, question }: AskRequest) {
  const digestText = (text: string) =>
    createHmac("sha256", installId.toLowerCase())
      .update(text)
      .digest("base64url");
  return {
    installDigest: digestText("install"),
    questionDigest: digestText(JSON.stringify([whiskyName, question])),
  };
}
