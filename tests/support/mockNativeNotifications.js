// Import this first to run the real phone Notifier on the fake of expo-notifications.
jest.mock('expo-notifications', () => require('./fakeExpoNotifications'));
jest.mock('react-native', () => ({ Platform: require('./fakeExpoNotifications').Platform }));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: async () => {},
  BackgroundTaskResult: { Success: 1 }
}));
jest.mock('expo-task-manager', () => ({
  defineTask: (name, task) => require('./fakeExpoNotifications').system.definedTasks.set(name, task)
}));
