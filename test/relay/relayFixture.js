import { once } from "node:events";
import { text as readStreamText } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { startRelay } from "../../relay/server";
import { readSettings } from "../../relay/settings";

export const RECIPIENT = "owner@example.com";

const startSmtpServer = async (inbox) => {
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, respond) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      const source = await readStreamText(stream);
      if (inbox.isRefusing) return respond(new Error("Mailbox is full"));
      inbox.mails.push({ recipients, source });
      respond();
    },
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return server;
};

const closeServer = (server) => new Promise((resolve) => server.close(resolve));

/** Starts an SMTP server and a relay that delivers to it, both on free loopback ports. */
export const startRelayFixture = async (environment) => {
  const inbox = { mails: [], isRefusing: false };
  const smtpServer = await startSmtpServer(inbox);
  const settings = readSettings({
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    FEEDBACK_TO: RECIPIENT,
    RELAY_PORT: "0",
    ...environment,
  });
  const relayServer = await startRelay(settings, () => {});

  return {
    inbox,
    relayUrl: `http://127.0.0.1:${relayServer.address().port}/feedback`,
    close: async () => {
      relayServer.closeAllConnections();
      await Promise.all([relayServer, smtpServer].map(closeServer));
    },
  };
};
