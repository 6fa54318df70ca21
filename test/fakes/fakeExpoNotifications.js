/** Returns fakes of the scheduling functions of expo-notifications, with their `controls`. */
export const createFakeExpoNotifications = () => {
  const requestsById = new Map();
  const responseListeners = new Set();
  let lastResponse = null;
  let foregroundHandler = null;

  return {
    controls: {
      reset: () => {
        requestsById.clear();
        responseListeners.clear();
        lastResponse = null;
      },
      getForegroundBehavior: () => foregroundHandler.handleNotification(),
      tapNotification: (id) => {
        const response = { notification: { request: requestsById.get(id) } };
        lastResponse = response;
        responseListeners.forEach((listener) => listener(response));
      },
    },
    SchedulableTriggerInputTypes: { DATE: "date" },
    AndroidImportance: { DEFAULT: 5 },
    setNotificationChannelAsync: async () => {},
    setNotificationHandler: (handler) => {
      foregroundHandler = handler;
    },
    scheduleNotificationAsync: async ({ identifier, content }) => {
      requestsById.set(identifier, {
        identifier,
        content: JSON.parse(JSON.stringify(content)),
        // iOS does not return the date of a date trigger.
        trigger: { type: "timeInterval" },
      });
    },
    cancelScheduledNotificationAsync: async (id) => {
      requestsById.delete(id);
    },
    getAllScheduledNotificationsAsync: async () => [...requestsById.values()],
    addNotificationResponseReceivedListener: (listener) => {
      responseListeners.add(listener);
      return { remove: () => responseListeners.delete(listener) };
    },
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => {
      lastResponse = null;
    },
  };
};
