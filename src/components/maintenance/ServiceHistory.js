import { useState } from "react";
import { listServiceRecords } from "../../database/serviceRecordRepository";
import { useFormatter } from "../../hooks/useFormatter";
import { useGrowingList } from "../../hooks/useGrowingList";
import { formatWholeDistance } from "../../services/maintenance/dueText";
import { getServiceTitle } from "../../services/maintenance/serviceEditing";
import { formatCalendarDate } from "../../utils/calendarDates";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { ListRow } from "../common/ListRow";
import { QueryView } from "../common/QueryView";
import { SectionHeader } from "../common/SectionHeader";
import { ServiceFormModal } from "./ServiceFormModal";

/** The services of the car, or only those of `fixedPart`. Each opens for editing. */
export const ServiceHistory = ({ carId, parts, fixedPart }) => {
  const formatter = useFormatter();
  const [editedRecord, setEditedRecord] = useState(null);
  const partId = fixedPart?.id;
  const { query, showMore } = useGrowingList(
    ["serviceRecords", carId, partId],
    ({ database }, limit) =>
      listServiceRecords(database, { carId, partId, limit }),
  );

  const renderRecord = (record) => {
    const { id, date, odometerMi, costMinor, note } = record;
    const dateText = formatCalendarDate(date);
    return (
      <ListRow
        key={id}
        title={getServiceTitle(record)}
        subtitle={
          odometerMi === null
            ? dateText
            : `${dateText} · ${formatWholeDistance(formatter, odometerMi)}`
        }
        value={
          costMinor ? formatter.formatQuantity("moneyMinor", costMinor) : null
        }
        onPress={() => setEditedRecord(record)}
      >
        {note ? <AppText variant="secondary">{note}</AppText> : null}
      </ListRow>
    );
  };

  const renderRecords = ({ rows, hasMore }) => (
    <>
      {rows.length === 0 ? (
        <AppText variant="secondary">
          No services yet. Log the most recent one, even from memory, to get a
          due date and a reminder.
        </AppText>
      ) : null}
      {rows.map(renderRecord)}
      {hasMore ? (
        <Button variant="plain" label="Show more" onPress={showMore} />
      ) : null}
    </>
  );

  return (
    <>
      <SectionHeader title="Service history" />
      <QueryView query={query}>{renderRecords}</QueryView>
      {editedRecord ? (
        <ServiceFormModal
          carId={carId}
          parts={parts}
          fixedPart={fixedPart}
          record={editedRecord}
          onClose={() => setEditedRecord(null)}
        />
      ) : null}
    </>
  );
};
