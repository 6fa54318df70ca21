const expandUuid = (uuid) =>
  uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid;

/**
 * Returns a GATT service. `propertiesByUuid` lists, for each characteristic,
 * any of "notify", "indicate", "write" and "writeWithoutResponse".
 */
export const buildGattService = (serviceUuid, propertiesByUuid) => ({
  uuid: expandUuid(serviceUuid),
  characteristics: Object.entries(propertiesByUuid).map(
    ([uuid, properties]) => ({
      uuid: expandUuid(uuid),
      isNotifiable: properties.includes("notify"),
      isIndicatable: properties.includes("indicate"),
      isWritableWithResponse: properties.includes("write"),
      isWritableWithoutResponse: properties.includes("writeWithoutResponse"),
    }),
  ),
});

export const GENERIC_ATTRIBUTE_SERVICE = buildGattService("1801", {
  "2a05": ["indicate"],
  "2b29": ["write"],
});

export const OBDLINK_CX_SERVICE = buildGattService("fff0", {
  fff1: ["notify"],
  fff2: ["write", "writeWithoutResponse"],
});
