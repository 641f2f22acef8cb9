const granted = async () => ({ granted: true, canAskAgain: true });

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(granted),
  requestPermissionsAsync: jest.fn(granted),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  addNotificationResponseReceivedListener: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
};
