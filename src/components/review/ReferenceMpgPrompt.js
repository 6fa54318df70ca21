import { useState } from "react";
import { getReferenceMpg } from "../../services/trips/baseline";
import { Notice } from "../common/Notice";
import { ReferenceMpgModal } from "./ReferenceMpgModal";

/** Asks for the reference MPG of a `car` whose model has no rating. */
export const ReferenceMpgPrompt = ({ car }) => {
  const [isModalOpen, setIsModalOpen] = useState(false);
  if (getReferenceMpg(car) !== null) return null;

  return (
    <>
      <Notice
        title="See what you’re saving"
        message={`We have no official fuel economy for the ${car.model}. Add it to compare your trips with an average driver’s.`}
        actionLabel="Add fuel economy"
        onAction={() => setIsModalOpen(true)}
      />
      {isModalOpen ? (
        <ReferenceMpgModal car={car} onClose={() => setIsModalOpen(false)} />
      ) : null}
    </>
  );
};
