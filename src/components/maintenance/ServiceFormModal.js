import { useServices } from "../../contexts/ServicesContext";
import { deleteServiceRecord } from "../../database/serviceRecordRepository";
import { useDataMutation } from "../../hooks/useDataMutation";
import { useEditedValues } from "../../hooks/useEditedValues";
import { useFormatter } from "../../hooks/useFormatter";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { buildServiceFormSchema } from "../../services/maintenance/maintenanceFormSchemas";
import { BRAKE_PADS_KEY } from "../../services/maintenance/padWear";
import {
  getServiceTitle,
  saveServiceRecord,
} from "../../services/maintenance/serviceEditing";
import { getTodayDate } from "../../utils/calendarDates";
import { ChoiceField } from "../common/ChoiceField";
import { DateField } from "../common/DateField";
import { FormModal } from "../common/FormModal";
import { QuantityField } from "../common/QuantityField";
import { TextField } from "../common/TextField";
import { DistanceField, formatDistanceText } from "./DistanceField";

const listPartOptions = (parts, record) => [
  ...parts.map(({ id, name, templateKey }) => ({
    value: id,
    label: templateKey === BRAKE_PADS_KEY ? `${name} replaced` : name,
  })),
  {
    value: null,
    label: getServiceTitle(
      record?.partId === null ? record : { partName: null },
    ),
  },
];

/** Edits `record`, or logs a new service of `fixedPart` or of a choice among `parts`. */
export const ServiceFormModal = ({
  carId,
  parts,
  fixedPart,
  record,
  onClose,
}) => {
  const formatter = useFormatter();
  const todayDate = getTodayDate(useServices().platform.clock);
  const form = useSchemaForm(buildServiceFormSchema(formatter, todayDate), {
    partId: record ? record.partId : fixedPart?.id,
    date: record?.date ?? todayDate,
    odometerMi: formatDistanceText(formatter, record?.odometerMi),
    costMinor: formatter.formatFieldText(
      "moneyMinor",
      record?.costMinor ?? null,
    ),
    note: record?.note ?? "",
  });
  const pickEditedValues = useEditedValues(form);
  const saving = useDataMutation(saveServiceRecord, {
    successMessage: "Service saved",
  });
  const removal = useDataMutation(
    ({ database }) => deleteServiceRecord(database, record.id),
    { successMessage: "Service deleted" },
  );

  const handleSubmit = (values) =>
    saving.mutateAsync({
      carId,
      existingRecord: record,
      values: record ? pickEditedValues(values) : values,
    });

  return (
    <FormModal
      title={fixedPart?.name ?? (record ? "Edit service" : "Log a service")}
      form={form}
      onSubmit={handleSubmit}
      onClose={onClose}
      deletion={
        record && {
          label: "Delete service",
          title: "Delete this service?",
          message:
            "Its cost leaves your expenses, and the due date goes back to the service before it.",
          onDelete: removal.mutateAsync,
        }
      }
    >
      {fixedPart ? null : (
        <ChoiceField
          name="partId"
          label="What was done"
          options={listPartOptions(parts, record)}
        />
      )}
      <DateField name="date" label="Date" maxDate={todayDate} />
      <DistanceField
        name="odometerMi"
        label="Odometer on that day (optional)"
        hint="Without it, distance is counted from your recorded trips."
      />
      <QuantityField
        name="costMinor"
        label="Cost (optional)"
        quantity="moneyMinor"
        hint="Added to Costs for you."
      />
      <TextField name="note" label="Note (optional)" />
    </FormModal>
  );
};
