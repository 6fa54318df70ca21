import { formatCarModel } from "../../utils/carNames";
import { ListRow } from "./ListRow";

export const CarRow = ({ car, ...rowProps }) => (
  <ListRow
    icon="car-hatchback"
    title={car.nickname}
    subtitle={formatCarModel(car)}
    {...rowProps}
  />
);
