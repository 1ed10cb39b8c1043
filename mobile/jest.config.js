const { haste } = require('@react-native/jest-preset');

/** Prefixes of the packages that publish ES modules or untranspiled source. */
const UNTRANSPILED_PACKAGES = [
  '@dr.pogodin/',
  '@exodus/',
  '@firebase/',
  '@gorhom/',
  '@notifee/',
  '@react-native',
  '@react-navigation/',
  '@shopify/',
  'firebase/',
  'lucide-react-native/',
  'nanoid/',
  'react-freeze/',
  'react-native',
  'standard-navigation/',
  'uuid/',
];

function createProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { ...haste, defaultPlatform: platform },
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: '<rootDir>/test/resolver.js',
    // Jest's resolver misreads the "./*/*" pattern in chrono-node's exports.
    moduleNameMapper: { '^chrono-node/en$': require.resolve('chrono-node/en') },
    transform: { '\\.(m?js|tsx?)$': ['babel-jest', { cwd: __dirname }] },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/mockNativeLibraries.js'],
    clearMocks: true,
  };
}

module.exports = { projects: [createProject('ios'), createProject('android')] };
