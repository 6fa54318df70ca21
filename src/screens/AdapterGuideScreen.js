import { AppText } from "../components/common/AppText";
import { Button } from "../components/common/Button";
import { FactCard } from "../components/common/FactCard";
import { ListRow } from "../components/common/ListRow";
import { Notice } from "../components/common/Notice";
import { SectionHeader } from "../components/common/SectionHeader";
import { StackScreen } from "../components/common/StackScreen";

const REQUIREMENTS = [
  {
    icon: "bluetooth",
    title: "Bluetooth LE (BLE)",
    text: "Adapters use BLE, classic Bluetooth or both. Look for “BLE” or “Bluetooth 4.0”. Classic-only and Wi-Fi adapters don’t work in this release.",
  },
  {
    icon: "console",
    title: "ELM327-compatible",
    text: "This is the command set that Feathermile speaks.",
  },
  {
    icon: "car-battery",
    title: "Extended PIDs",
    text: "Also called manufacturer-specific data. Without them you get coaching, but no battery health.",
  },
];

const ADAPTER_EXAMPLES = [
  {
    icon: "check-circle",
    tone: "success",
    title: "Should work",
    text: "OBDLink CX, vLinker MC+, Vgate iCar Pro BLE, Veepeak OBDCheck BLE and BLE+, LELink. This list goes by their published specifications.",
  },
  {
    icon: "close-circle",
    tone: "error",
    title: "Won’t work",
    text: "OBDLink MX+ and LX, vLinker FS and MS. They use classic Bluetooth.",
  },
];

const USAGE_TIPS = [
  {
    icon: "power-plug",
    title: "Plug it in with the car off",
    text: "The diagnostic port is under the dashboard, near the steering column.",
  },
  {
    icon: "sleep",
    title: "Parking for over a week?",
    text: "Unplug the adapter, so it doesn’t drain the 12 V battery.",
  },
];

export const AdapterGuideScreen = ({ navigation }) => (
  <StackScreen title="Choose an adapter">
    <AppText color="secondaryText">
      Feathermile reads your hybrid through a small Bluetooth OBD2 adapter, sold
      separately.
    </AppText>
    <ListRow
      icon="speedometer"
      title="See it before you buy"
      subtitle="Watch drive mode coach a simulated trip. Nothing is saved."
    >
      <Button
        icon="play"
        label="Try demo"
        onPress={() => navigation.navigate("Demo")}
      />
    </ListRow>
    <SectionHeader title="What it needs" />
    <FactCard facts={REQUIREMENTS} />
    <Notice
      tone="warning"
      title="Avoid cheap clones"
      message="They drop data, and some owners report hybrid and brake warning lights with them. If a light comes on, stop safely and unplug the adapter."
    />
    <SectionHeader title="Examples" />
    <FactCard facts={ADAPTER_EXAMPLES} />
    <SectionHeader title="Using it" />
    <FactCard facts={USAGE_TIPS} />
    <ListRow
      icon="car-hatchback"
      tone="success"
      title="Compatible cars"
      onPress={() => navigation.navigate("CompatibleCars")}
    />
    <Button
      variant="outline"
      label="I have an adapter"
      onPress={() => navigation.popTo("Pairing")}
    />
  </StackScreen>
);
