import { Alert } from 'react-native';

import { alertDialogs } from './alert-dialogs';

const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});

function showConfirmation(isDestructive) {
  const answer = alertDialogs.confirm({
    title: 'Clear all?',
    message: 'This cannot be undone.',
    confirmLabel: 'Clear',
    cancelLabel: 'Cancel',
    isDestructive,
  });
  const getButton = (label) => alert.mock.lastCall[2].find(({ text }) => text === label);
  return { answer, getButton };
}

test.each([
  ['Clear', true],
  ['Cancel', false],
])('%s resolves to %s', async (label, expectedAnswer) => {
  const { answer, getButton } = showConfirmation(true);
  getButton(label).onPress();
  expect(await answer).toBe(expectedAnswer);
});

test.each([
  [true, { style: 'destructive', isPreferred: false }],
  [false, { style: 'default', isPreferred: true }],
])('isDestructive %s gives the button %j', (isDestructive, expectedButton) => {
  expect(showConfirmation(isDestructive).getButton('Clear')).toMatchObject(expectedButton);
});
