import { DataSection } from "../components/backup/DataSection";
import { Card } from "../components/common/Card";
import { ListRow } from "../components/common/ListRow";
import { SectionHeader } from "../components/common/SectionHeader";
import { StackScreen } from "../components/common/StackScreen";
import { AdapterCard } from "../components/settings/AdapterCard";
import { AdapterLogRow } from "../components/settings/AdapterLogRow";
import { CurrencyRow } from "../components/settings/CurrencyRow";
import { FuelPriceRow } from "../components/settings/FuelPriceRow";
import { NotificationSection } from "../components/settings/NotificationSection";
import { PreferenceSwitchRow } from "../components/settings/PreferenceSwitchRow";
import { UnitSystemField } from "../components/settings/UnitSystemField";
import { useCars } from "../hooks/useSelectedCar";

export const SettingsScreen = ({ navigation }) => {
  const { data: cars = [] } = useCars();

  return (
    <StackScreen title="Settings">
      <Card variant="row">
        <UnitSystemField />
      </Card>
      <CurrencyRow />
      {cars.map((car) => (
        <FuelPriceRow key={car.id} car={car} />
      ))}

      <SectionHeader title="Driving" />
      <PreferenceSwitchRow
        preferenceKey="isVoiceEnabled"
        icon="volume-high"
        title="Spoken cues"
        subtitle="Keep your eyes on the road"
      />
      <AdapterCard />
      <ListRow
        icon="help-circle-outline"
        title="Adapter guide and demo"
        onPress={() => navigation.navigate("AdapterGuide")}
      />
      <ListRow
        icon="map-marker"
        title="Places"
        subtitle="To recognize your regular trips"
        onPress={() => navigation.navigate("Places")}
      />

      <NotificationSection />
      <DataSection />

      <SectionHeader title="Open beta" />
      <ListRow
        icon="message-text-outline"
        title="Send feedback"
        onPress={() => navigation.navigate("Feedback")}
      />
      <AdapterLogRow />
      <ListRow
        icon="information-outline"
        title="About"
        onPress={() => navigation.navigate("About")}
      />
    </StackScreen>
  );
};
