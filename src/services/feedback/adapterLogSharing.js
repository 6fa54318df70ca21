import { getTodayDate } from "../../utils/calendarDates";
import { UserError } from "../../utils/userError";
import { shareTextFile } from "../fileExport";

export const shareAdapterLog = async ({ adapterLog, platform }) => {
  if (adapterLog.isEmpty()) {
    throw new UserError(
      "The log is empty. Connect to your car, then share it before you close the app.",
    );
  }
  await shareTextFile(platform.files, {
    name: `feathermile-adapter-log-${getTodayDate(platform.clock)}.txt`,
    text: adapterLog.exportText(),
    mimeType: "text/plain",
    uti: "public.plain-text",
  });
};
