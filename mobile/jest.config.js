const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'p-limit',
  'yocto-queue',
];

function projectFor(platform) {
  const { transform, moduleNameMapper, watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [babel, options] = transform['\\.[jt]sx?$'];
  const script = [babel, { ...options, configFile: require.resolve('./babel.config.js') }];
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    transform: { ...transform, '\\.[jt]sx?$': script, '\\.mjs$': script },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')}))`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/screens/empty.js',
      ...moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
    },
    setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 300_000,
  maxWorkers: 2,
};
