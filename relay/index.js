import { startRelay } from "./server.js";
import { readSettings } from "./settings.js";

const logDeliveryError = (error) =>
  console.error(`Delivery failed: ${error.message}`);

try {
  const server = await startRelay(readSettings(process.env), logDeliveryError);
  const { address, port } = server.address();
  console.log(`Feedback relay listening on ${address}, port ${port}`);
} catch (error) {
  console.error(`The feedback relay cannot start:\n${error.message}`);
  process.exitCode = 1;
}
