import { useCar } from "../../hooks/useSelectedCar";
import { Notice } from "../common/Notice";
import { getGlideSupport } from "./glideSupport";

/** Explains why the car `carId` has no glide cue. Empty when it has one. */
export const GlideNotice = ({ carId }) => {
  const { data: car } = useCar(carId);
  if (!car) return null;
  const { level, explanation } = getGlideSupport(car);
  return level === "none" ? (
    <Notice icon="feather" message={explanation} />
  ) : null;
};
