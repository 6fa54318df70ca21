import { StyleSheet, View } from "react-native";
import { formatShare } from "../../utils/numberFormat";
import { AppText } from "../common/AppText";
import { ProgressBar } from "../common/ProgressBar";

/** The progress of `task`, from useDataTask, while it runs. */
export const TaskProgress = ({ task, label }) =>
  task.isPending ? (
    <View style={styles.container}>
      <AppText variant="secondary">
        {label}… {formatShare(task.progress)}
      </AppText>
      <ProgressBar progress={task.progress} label={label} />
    </View>
  ) : null;

const styles = StyleSheet.create({
  container: { gap: 6 },
});
