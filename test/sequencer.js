const { default: Sequencer } = require('@jest/test-sequencer');

/**
 * Starts with one test file of each project. Each project has its own transform cache, and workers
 * that start on the same empty cache all compile the same modules.
 */
module.exports = class ProjectSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const projects = new Set(sortedTests.map((test) => test.context));
    const firstTests = [...projects].map((project) =>
      sortedTests.find((test) => test.context === project),
    );
    return [...firstTests, ...sortedTests.filter((test) => !firstTests.includes(test))];
  }
};
