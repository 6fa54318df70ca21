import { AppText } from "../components/common/AppText";
import { FactCard } from "../components/common/FactCard";
import { SectionHeader } from "../components/common/SectionHeader";
import { StackScreen } from "../components/common/StackScreen";
import { AppIdentity } from "../components/onboarding/AppIdentity";
import { INDEPENDENCE_MESSAGE } from "../constants/messages";
import { useServices } from "../contexts/ServicesContext";

const PRIVACY_FACTS = [
  {
    icon: "cellphone-lock",
    tone: "success",
    title: "Your data stays here",
    text: "There is no account, no advertising and no tracking. To move to a new phone, use a backup file. On an iPhone, your own iCloud backup may include the app’s data.",
  },
  {
    icon: "map-outline",
    title: "Maps",
    text: "When you view a trip online, Google Maps learns which area you are looking at.",
  },
  {
    icon: "message-text-outline",
    title: "Feedback",
    text: "Feedback you send reaches us by email, with its date and the app version.",
  },
  {
    icon: "share-variant-outline",
    title: "Files you share",
    text: "Backups, expense exports and adapter logs go only where you send them.",
  },
];

const DATA_CREDITS = [
  {
    icon: "gas-station",
    title: "Fuel economy",
    text: "US EPA and Department of Energy (fueleconomy.gov, Test Car Lists). Speed bands and score scales come from the Vehicle Energy Dataset by Oh, LeBlanc and Peng (Apache-2.0).",
  },
  {
    icon: "barcode",
    title: "VIN patterns",
    text: "NHTSA vPIC; Washington State Department of Licensing, Electric Vehicle Population Data; NZ Transport Agency Waka Kotahi, Motor Vehicle Register.",
  },
  {
    icon: "car-cog",
    title: "Car signals",
    text: "The OBDb contributors (CC BY-SA 4.0) and the BETSY project (MIT).",
  },
  {
    icon: "format-font",
    title: "Type and icons",
    text: "Inter by Rasmus Andersson (OFL) and Material Design Icons by Pictogrammers (Apache-2.0).",
  },
];

export const AboutScreen = () => {
  const { appVersion } = useServices().platform;
  return (
    <StackScreen title="About">
      <AppIdentity caption={`Version ${appVersion} · Open beta`} />
      <AppText isCentered>{INDEPENDENCE_MESSAGE}</AppText>
      <AppText variant="secondary" isCentered>
        Savings, wear and battery results are estimates. They don’t replace your
        car’s warning lights or a mechanic.
      </AppText>
      <SectionHeader title="What leaves your phone" />
      <FactCard facts={PRIVACY_FACTS} />
      <SectionHeader title="Credits" />
      <FactCard facts={DATA_CREDITS} />
    </StackScreen>
  );
};
