import { registerReminderCancellationTask } from '@/services/reminderCancellationTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  registerTaskAsync: jest.fn(async () => null),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [
    { identifier: 'opening', content: { data: { targetId: 'raffle' } } },
    { identifier: 'result', content: { data: { targetId: 'raffle' } } },
    { identifier: 'release', content: { data: { targetId: 'collab' } } },
  ],
}));

const { defineTask } = jest.requireMock('expo-task-manager');
const { registerTaskAsync, cancelScheduledNotificationAsync } =
  jest.requireMock('expo-notifications');

/** Runs the task that is registered for pushes, with `body` as the push's custom data. */
async function receivePush(body: object) {
  const [registeredName] = registerTaskAsync.mock.lastCall;
  const [, runTask] = defineTask.mock.calls.find(([name]: string[]) => name === registeredName);
  await runTask({ data: { notification: null, data: { dataString: JSON.stringify(body) } } });
}

beforeEach(() => {
  jest.clearAllMocks();
  registerReminderCancellationTask();
});

test('a background push cancels the reminders of its target only', async () => {
  await receivePush({ cancelledTargetId: 'raffle' });

  expect(cancelScheduledNotificationAsync.mock.calls).toEqual([['opening'], ['result']]);
});

test('an alert about the target cancels no reminder', async () => {
  await receivePush({ id: 'notice', kind: 'event_open', targetType: 'event', targetId: 'raffle' });

  expect(cancelScheduledNotificationAsync).not.toHaveBeenCalled();
});
