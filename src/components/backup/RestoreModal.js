import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { useToast } from "../../contexts/ToastContext";
import { useDataTask } from "../../hooks/useDataTask";
import {
  DATE_TIME_PATTERN,
  useInstantFormatter,
} from "../../hooks/useInstantFormatter";
import { restoreBackup } from "../../services/backup/backupRestore";
import { formatNumber } from "../../utils/numberFormat";
import { AppText } from "../common/AppText";
import { ConfirmModal } from "../common/ConfirmModal";
import { MetricGrid } from "../common/MetricGrid";
import { TaskProgress } from "./TaskProgress";

const TABLE_LABELS = {
  trips: "Trips",
  places: "Places",
  expenses: "Expenses",
  serviceRecords: "Services",
};

/** Shows what `backup`, from inspectBackup, holds and restores it once confirmed. */
export const RestoreModal = ({ backup, onClose }) => {
  const palette = usePalette();
  const formatInstant = useInstantFormatter();
  const showToast = useToast();
  const restoreTask = useDataTask(restoreBackup);
  const { header, carNicknames } = backup;

  const handleConfirm = async () => {
    await restoreTask.mutateAsync({ backup });
    showToast("Backup restored");
  };

  return (
    <ConfirmModal
      title="Restore this backup?"
      message="It replaces everything that Feathermile has on this phone, including your settings."
      confirmLabel="Replace my data"
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <View style={[styles.contents, { backgroundColor: palette.field }]}>
        <View>
          <AppText variant="strong" numberOfLines={3}>
            {carNicknames.join(", ") || "No cars"}
          </AppText>
          <AppText variant="secondary">
            {formatInstant(header.createdAt, DATE_TIME_PATTERN)}
          </AppText>
        </View>
        <MetricGrid
          metrics={Object.entries(TABLE_LABELS).map(([tableName, label]) => ({
            label,
            value: formatNumber(header.rowCounts[tableName]),
          }))}
        />
      </View>
      <TaskProgress task={restoreTask} label="Restoring" />
    </ConfirmModal>
  );
};

const styles = StyleSheet.create({
  contents: { gap: 12, padding: 16, borderRadius: RADII.row },
});
