import { IconButton } from "../components/common/IconButton";
import { QueryView } from "../components/common/QueryView";
import { StackScreen } from "../components/common/StackScreen";
import { MonthReport } from "../components/trips/MonthReport";
import { useMonthReport } from "../hooks/useTrips";
import { formatCalendarDate } from "../utils/calendarDates";

export const TripMonthScreen = ({ navigation, route }) => {
  const reportQuery = useMonthReport(route.params);
  const { previousMonth, nextMonth } = reportQuery.data ?? {};

  const monthButtons = (
    <>
      <IconButton
        icon="chevron-left"
        label="Previous month"
        isDisabled={!previousMonth}
        onPress={() => navigation.setParams({ monthStart: previousMonth })}
      />
      <IconButton
        icon="chevron-right"
        label="Next month"
        isDisabled={!nextMonth}
        onPress={() => navigation.setParams({ monthStart: nextMonth })}
      />
    </>
  );

  return (
    <StackScreen
      title={formatCalendarDate(route.params.monthStart, "MMMM yyyy")}
      actions={monthButtons}
    >
      <QueryView query={reportQuery}>
        {(report) => <MonthReport report={report} />}
      </QueryView>
    </StackScreen>
  );
};
