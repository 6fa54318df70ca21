import { useState } from "react";
import { FactCard } from "../common/FactCard";
import { ListRow } from "../common/ListRow";
import { SheetModal } from "../common/SheetModal";
import { AdapterLimitsNotice } from "../pairing/AdapterLimitsNotice";
import { listCarFeatures } from "./carFeatures";

const TITLE = "What works in this car";

/** Opens the features that the probe found in `car`. Empty before the probe. */
export const CarFeaturesRow = ({ car }) => {
  const [isOpen, setIsOpen] = useState(false);
  if (car.capabilities === null) return null;
  return (
    <>
      <ListRow
        icon="format-list-checks"
        title={TITLE}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <SheetModal title={TITLE} onClose={() => setIsOpen(false)}>
          <FactCard facts={listCarFeatures(car)} />
          <AdapterLimitsNotice capabilities={car.capabilities} />
        </SheetModal>
      ) : null}
    </>
  );
};
