jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// The Reanimated mock returns plain functions where ReanimatedSwipeable expects worklets.
const logError = console.error;
console.error = (...args) => {
  if (!String(args[0]).includes('Some of the callbacks in the gesture are worklets'))
    logError(...args);
};
