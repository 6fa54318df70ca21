import { z } from "zod";
import { useFormatter } from "../../hooks/useFormatter";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSaveReferenceMpg } from "../../hooks/useWeeklyReviews";
import { buildReferenceMpgSchema } from "../../services/vehicle/carFieldSchemas";
import { FormModal } from "../common/FormModal";
import { QuantityField } from "../common/QuantityField";

export const ReferenceMpgModal = ({ car, onClose }) => {
  const formatter = useFormatter();
  const saveReferenceMpg = useSaveReferenceMpg(car);
  const form = useSchemaForm(
    z.object({
      referenceMpg: buildReferenceMpgSchema(formatter, { isOptional: false }),
    }),
    { referenceMpg: "" },
  );

  return (
    <FormModal
      title="Official fuel economy"
      form={form}
      onSubmit={saveReferenceMpg.mutateAsync}
      onClose={onClose}
    >
      <QuantityField
        name="referenceMpg"
        quantity="economyMpg"
        label="Combined rating"
        hint="You’ll find it in the car’s brochure or registration papers."
      />
    </FormModal>
  );
};
