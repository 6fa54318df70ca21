const expandUuid = (uuid) =>
  uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid;

const defineProfile = (serviceUuid, notifyUuid, writeUuid = notifyUuid) => ({
  serviceUuid: expandUuid(serviceUuid),
  notifyUuid: expandUuid(notifyUuid),
  writeUuid: expandUuid(writeUuid),
});

const GATT_PROFILES = [
  // OBDLink CX, Veepeak, Carista
  defineProfile("fff0", "fff1", "fff2"),
  // Vgate iCar Pro and vLinker, which offer both of the next two
  defineProfile("18f0", "2af0", "2af1"),
  defineProfile(
    "e7810a71-73ae-499d-8c15-faa9aef0c3f2",
    "bef8d6c9-9c21-4c9e-b632-bd58c1009f9f",
  ),
  // LELink and clones with an HM-10 module
  defineProfile("ffe0", "ffe1"),
];

// Generic access, generic attribute, device information, battery, and the
// firmware update services of Dialog and Nordic chips.
const NON_SERIAL_SERVICE_UUIDS = [
  "1800",
  "1801",
  "180a",
  "180f",
  "fef5",
  "fe59",
].map(expandUuid);

export const ADAPTER_SERVICE_UUIDS = GATT_PROFILES.map(
  ({ serviceUuid }) => serviceUuid,
);

const findByUuid = (attributes, uuid) =>
  attributes.find((attribute) => attribute.uuid.toLowerCase() === uuid);

const hasUuidIn = (uuids, service) =>
  uuids.includes(service.uuid.toLowerCase());

const canNotify = (characteristic) =>
  characteristic?.isNotifiable || characteristic?.isIndicatable;

const canWrite = (characteristic) =>
  characteristic?.isWritableWithResponse ||
  characteristic?.isWritableWithoutResponse;

const buildChannel = (service, notifyCharacteristic, writeCharacteristic) =>
  canNotify(notifyCharacteristic) && canWrite(writeCharacteristic)
    ? {
        serviceUuid: service.uuid,
        notifyUuid: notifyCharacteristic.uuid,
        writeUuid: writeCharacteristic.uuid,
        hasWriteResponse: writeCharacteristic.isWritableWithResponse,
      }
    : null;

const matchProfile = (services, { serviceUuid, notifyUuid, writeUuid }) => {
  const service = findByUuid(services, serviceUuid);
  if (!service) return null;
  return buildChannel(
    service,
    findByUuid(service.characteristics, notifyUuid),
    findByUuid(service.characteristics, writeUuid),
  );
};

const matchProperties = (service) =>
  buildChannel(
    service,
    service.characteristics.find(canNotify),
    service.characteristics.find(canWrite),
  );

/**
 * Returns the characteristics of `services` (`[{ uuid, characteristics }]`)
 * that carry ELM327 text, or null. A known profile ranks first, then a known
 * service with another layout, then any service that notifies and is writable.
 */
export const selectSerialChannel = (services) =>
  [
    ...GATT_PROFILES.map((profile) => matchProfile(services, profile)),
    ...services
      .filter((service) => hasUuidIn(ADAPTER_SERVICE_UUIDS, service))
      .map(matchProperties),
    ...services
      .filter((service) => !hasUuidIn(NON_SERIAL_SERVICE_UUIDS, service))
      .map(matchProperties),
  ].find(Boolean) ?? null;
