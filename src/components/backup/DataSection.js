import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ACTION_FAILED_MESSAGE } from "../../constants/messages";
import { useDataTask } from "../../hooks/useDataTask";
import { useDriveState } from "../../hooks/useDriveState";
import { usePreference } from "../../hooks/usePreference";
import { exportBackup } from "../../services/backup/backupExport";
import { pickBackup } from "../../services/backup/backupRestore";
import { TRIP_IN_PROGRESS_MESSAGE } from "../../services/backup/exclusiveAccess";
import { getUserMessage } from "../../utils/userError";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { ListRow } from "../common/ListRow";
import { Notice } from "../common/Notice";
import { Row } from "../common/Row";
import { SectionHeader } from "../common/SectionHeader";
import { TintedIcon } from "../common/TintedIcon";
import { BackupTime } from "./BackupTime";
import { DeleteAllModal } from "./DeleteAllModal";
import { RestoreModal } from "./RestoreModal";
import { TaskProgress } from "./TaskProgress";

export const DataSection = () => {
  const isRecording = useDriveState((state) => state.isRecording);
  const lastBackupAt = usePreference("lastBackupAt");
  const backupTask = useDataTask(exportBackup);
  const pickTask = useDataTask(pickBackup);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const isDisabled = isRecording || backupTask.isPending || pickTask.isPending;
  const error = backupTask.error ?? pickTask.error;

  const startTask = (task) => {
    backupTask.reset();
    pickTask.reset();
    task.mutate();
  };

  return (
    <>
      <SectionHeader title="Your data" />
      <Card variant="row" style={styles.card}>
        <Row accessible>
          <TintedIcon name="content-save-outline" size={22} />
          <View style={styles.texts}>
            <AppText variant="strong">
              {lastBackupAt === null ? "No backup yet" : "Last backup file"}
            </AppText>
            {lastBackupAt === null ? null : <BackupTime at={lastBackupAt} />}
          </View>
        </Row>
        <AppText variant="secondary">
          Keep a backup somewhere other than this phone. It includes your
          routes, so keep it private.
        </AppText>
        {isRecording ? <Notice message={TRIP_IN_PROGRESS_MESSAGE} /> : null}
        {error ? (
          <Notice
            tone="error"
            title={
              backupTask.error ? "Couldn’t back up" : "Nothing was changed"
            }
            message={getUserMessage(error, ACTION_FAILED_MESSAGE)}
          />
        ) : null}
        <TaskProgress task={backupTask} label="Backing up" />
        <TaskProgress task={pickTask} label="Checking the file" />
        <Row style={styles.buttons}>
          <Button
            variant="outline"
            label="Back up"
            icon="tray-arrow-up"
            isDisabled={isDisabled}
            onPress={() => startTask(backupTask)}
            style={styles.button}
          />
          <Button
            variant="outline"
            label="Restore"
            icon="tray-arrow-down"
            isDisabled={isDisabled}
            onPress={() => startTask(pickTask)}
            style={styles.button}
          />
        </Row>
      </Card>
      <ListRow
        icon="trash-can-outline"
        tone="error"
        title="Delete all data"
        isDisabled={isDisabled}
        onPress={() => setIsDeleteOpen(true)}
      />
      {pickTask.data ? (
        <RestoreModal backup={pickTask.data} onClose={pickTask.reset} />
      ) : null}
      {isDeleteOpen ? (
        <DeleteAllModal onClose={() => setIsDeleteOpen(false)} />
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: 12 },
  texts: { flex: 1 },
  buttons: { flexWrap: "wrap" },
  button: { flexGrow: 1 },
});
