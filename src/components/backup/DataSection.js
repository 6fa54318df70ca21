import { useState } from "react";
import { ACTION_FAILED_MESSAGE } from "../../constants/messages";
import { useDataTask } from "../../hooks/useDataTask";
import { useDriveState } from "../../hooks/useDriveState";
import {
  DATE_TIME_PATTERN,
  useInstantFormatter,
} from "../../hooks/useInstantFormatter";
import { usePreference } from "../../hooks/usePreference";
import { exportBackup } from "../../services/backup/backupExport";
import { pickBackup } from "../../services/backup/backupRestore";
import { TRIP_IN_PROGRESS_MESSAGE } from "../../services/backup/exclusiveAccess";
import { getUserMessage } from "../../utils/userError";
import { AppText } from "../common/AppText";
import { ButtonPair } from "../common/ButtonPair";
import { ListRow } from "../common/ListRow";
import { Notice } from "../common/Notice";
import { SectionHeader } from "../common/SectionHeader";
import { DeleteAllModal } from "./DeleteAllModal";
import { RestoreModal } from "./RestoreModal";
import { TaskProgress } from "./TaskProgress";

export const DataSection = () => {
  const isRecording = useDriveState((state) => state.isRecording);
  const lastBackupAt = usePreference("lastBackupAt");
  const formatInstant = useInstantFormatter();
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
      <ListRow
        icon="content-save-outline"
        title={lastBackupAt === null ? "No backup yet" : "Last backup file"}
        subtitle={
          lastBackupAt && formatInstant(lastBackupAt, DATE_TIME_PATTERN)
        }
      >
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
        <ButtonPair
          isDisabled={isDisabled}
          left={{
            label: "Back up",
            icon: "tray-arrow-up",
            onPress: () => startTask(backupTask),
          }}
          right={{
            label: "Restore",
            icon: "tray-arrow-down",
            onPress: () => startTask(pickTask),
          }}
        />
      </ListRow>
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
