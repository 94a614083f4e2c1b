module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Like Metro's inline requires, this loads a module at its first use. Jest then compiles and
    // evaluates only the modules that a test file reaches.
    test: { presets: [['babel-preset-expo', { lazyImports: () => true }]] },
  },
};
