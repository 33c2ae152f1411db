const [logicProject] = require('../../jest.config').projects;

module.exports = {
    rootDir: '../..',
    testMatch: ['<rootDir>/test/e2e/*-test.js'],
    transform: logicProject.transform,
    transformIgnorePatterns: logicProject.transformIgnorePatterns,
    globalSetup: '<rootDir>/test/e2e/driver/globalSetup.js',
    globalTeardown: '<rootDir>/test/e2e/driver/globalTeardown.js',
    testTimeout: 120000,
    maxWorkers: '50%'
};
