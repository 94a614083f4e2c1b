// Inheriting the exports leaves them unloaded until their first use, which a spread would not.
module.exports = Object.create(jest.requireActual('react-native-reanimated'), {
  // A looping animation would compute every frame while a test advances the fake timers.
  useReducedMotion: { value: () => true, writable: true },
});
