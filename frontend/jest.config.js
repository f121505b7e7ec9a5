const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship only ES modules, which Jest loads only through Babel.
const ES_MODULES = ['uuid', '@borewit/text-codec'];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest/native-modules.js', '<rootDir>/jest/patience.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
  ),
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
