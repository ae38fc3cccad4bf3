// jest-expo has no mocks for this library's Android modules, so its public functions are mocked instead.
const createListenerMock = () => jest.fn(() => ({ remove: jest.fn() }));

export const addNotificationReceivedListener = createListenerMock();
export const addNotificationResponseReceivedListener = createListenerMock();
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn(async () => {});
export const getDevicePushTokenAsync = jest.fn();
export const getLastNotificationResponse = jest.fn(() => null);
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn(async () => {});
export const setNotificationHandler = jest.fn();
export const unregisterForNotificationsAsync = jest.fn(async () => {});
