import { createTransport } from "nodemailer";

const SMTP_TIMEOUT_MS = 10_000;
const MAX_STORED_ID_COUNT = 50_000;

const buildMail = ({ id, text, appVersion, createdAt }) => ({
  // Mail systems can discard a duplicate by this id after the relay restarts.
  messageId: `<${id}@feedback.feathermile.invalid>`,
  subject: `Feathermile ${appVersion} feedback`,
  text: `${text}\n\nVersion: ${appVersion}\nWritten: ${new Date(createdAt).toISOString()}\n`,
});

/**
 * Returns the mailer. `deliver(feedback)` mails each `feedback.id` once, also
 * for concurrent calls. An id whose delivery failed can be delivered again.
 */
export const createFeedbackMailer = ({ smtpUrl, sender, recipient }) => {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const deliveriesById = new Map();

  const startDelivery = (feedback) => {
    const delivery = transport.sendMail({
      from: sender,
      to: recipient,
      ...buildMail(feedback),
    });
    deliveriesById.set(feedback.id, delivery);
    delivery.catch(() => deliveriesById.delete(feedback.id));
    if (deliveriesById.size > MAX_STORED_ID_COUNT) {
      const [oldestId] = deliveriesById.keys();
      deliveriesById.delete(oldestId);
    }
    return delivery;
  };

  return {
    hasDelivery: (id) => deliveriesById.has(id),
    deliver: (feedback) =>
      deliveriesById.get(feedback.id) ?? startDelivery(feedback),
  };
};
