import { z } from "zod";

const environmentSchema = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "Expected an smtp:// or smtps:// URL",
  }),
  FEEDBACK_TO: z.email(),
  FEEDBACK_FROM: z.email().optional(),
  RELAY_HOST: z.string().default("127.0.0.1"),
  RELAY_PORT: z.coerce.number().int().min(0).max(65_535).default(8025),
  RELAY_TRUST_PROXY: z.stringbool().default(false),
});

/** Returns the relay's settings, or throws an error that names each invalid variable of `environment`. */
export const readSettings = (environment) => {
  // A blank variable is unset: a blank RELAY_HOST would listen on every interface.
  const entries = Object.entries(environment)
    .map(([name, value]) => [name, value.trim()])
    .filter(([, value]) => value !== "");
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(entries),
  );
  if (error) throw new Error(z.prettifyError(error));

  return {
    smtpUrl: data.SMTP_URL,
    recipient: data.FEEDBACK_TO,
    sender: data.FEEDBACK_FROM ?? data.FEEDBACK_TO,
    host: data.RELAY_HOST,
    port: data.RELAY_PORT,
    isProxyTrusted: data.RELAY_TRUST_PROXY,
  };
};
