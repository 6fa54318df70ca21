import { text as readStreamText } from "node:stream/consumers";
import { z } from "zod";
import { HttpError } from "./httpError.js";

// The app's MAX_FEEDBACK_LENGTH. JSON takes at most 6 bytes for each character.
const MAX_TEXT_LENGTH = 4000;
const MAX_BODY_BYTES = 32 * 1024;
const MAX_DATE_MS = 8.64e15;

const feedbackSchema = z.object({
  id: z.uuid(),
  text: z.string().min(1).max(MAX_TEXT_LENGTH),
  appVersion: z.string().regex(/^[\w.+-]{1,32}$/),
  createdAt: z.int().min(0).max(MAX_DATE_MS),
});

const validateHeaders = ({ url, method, headers }) => {
  if (url !== "/feedback") throw new HttpError(404, "The path is /feedback");
  if (method !== "POST") throw new HttpError(405, "The method must be POST");
  if (!/^application\/json\b/i.test(headers["content-type"] ?? "")) {
    throw new HttpError(415, "Content-Type must be application/json");
  }
  // Node reads no more than Content-Length bytes, so this bounds the body.
  if (!headers["content-length"]) {
    throw new HttpError(411, "Content-Length is required");
  }
  if (Number(headers["content-length"]) > MAX_BODY_BYTES) {
    throw new HttpError(413, `The body exceeds ${MAX_BODY_BYTES} bytes`);
  }
};

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    throw new HttpError(400, "The body is not valid JSON");
  }
};

/** Resolves to the feedback in the HTTP `request`, or rejects with an HttpError. */
export const readFeedback = async (request) => {
  validateHeaders(request);
  const { data, error } = feedbackSchema.safeParse(
    parseJson(await readStreamText(request)),
  );
  if (error) throw new HttpError(400, z.prettifyError(error));
  return data;
};
