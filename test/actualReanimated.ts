module.exports = {
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  // A looping animation would compute every frame while a test advances the fake timers.
  useReducedMotion: () => true,
};
