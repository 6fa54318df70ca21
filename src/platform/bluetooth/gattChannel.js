import { AdapterError } from "../../utils/adapterError";
import { isCancellation } from "./bleErrors";
import { selectSerialChannel } from "./gattProfiles";

// The payload of the default ATT MTU. The OBDLink CX has no queued writes.
const MAX_WRITE_BYTE_COUNT = 20;

const discoverServices = async (manager, deviceId) => {
  await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  const services = await manager.servicesForDevice(deviceId);
  return Promise.all(
    services.map(async ({ uuid }) => ({
      uuid,
      characteristics: await manager.characteristicsForDevice(deviceId, uuid),
    })),
  );
};

/**
 * Discovers the serial channel of the connected device `deviceId`. Text has
 * one character per byte, because replies can contain invalid UTF-8.
 */
export const openGattChannel = async (manager, deviceId) => {
  const channel = selectSerialChannel(
    await discoverServices(manager, deviceId),
  );
  if (!channel) throw new AdapterError("unsupportedDevice");
  const { serviceUuid, notifyUuid, writeUuid, hasWriteResponse } = channel;

  const writeChunk = (chunk) => {
    const parameters = [deviceId, serviceUuid, writeUuid, btoa(chunk)];
    return hasWriteResponse
      ? manager.writeCharacteristicWithResponseForDevice(...parameters)
      : manager.writeCharacteristicWithoutResponseForDevice(...parameters);
  };

  return {
    writeText: async (text) => {
      for (let index = 0; index < text.length; index += MAX_WRITE_BYTE_COUNT) {
        await writeChunk(text.slice(index, index + MAX_WRITE_BYTE_COUNT));
      }
    },
    monitorText: ({ onText, onError }) =>
      manager.monitorCharacteristicForDevice(
        deviceId,
        serviceUuid,
        notifyUuid,
        (error, characteristic) => {
          if (error && !isCancellation(error)) onError(error);
          if (characteristic?.value) onText(atob(characteristic.value));
        },
      ),
  };
};
