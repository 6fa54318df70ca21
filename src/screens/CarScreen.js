import { CarOverviewView } from "../components/car/CarOverviewView";
import { SelectedCarView } from "../components/common/SelectedCarView";
import { TabScreen } from "../components/common/TabScreen";

export const CarScreen = () => (
  <TabScreen title="Car">
    <SelectedCarView>{(car) => <CarOverviewView car={car} />}</SelectedCarView>
  </TabScreen>
);
