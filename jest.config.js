const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
];

/** @param {'ios' | 'android'} platform */
function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.ts'],
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render of a file loads, and on a cold cache transforms, React Native's lazy modules.
  testTimeout: 120_000,
};
