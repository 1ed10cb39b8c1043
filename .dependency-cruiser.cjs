const TEST_FILES = '(^|/)test/|\\.(test|spec)\\.[jt]sx?$';

/** The layers of mobile/src. Each imports only those after it. */
const MOBILE_LAYERS = ['App.tsx', 'navigation/', 'features/', 'store/', 'ui/', 'services/'];

const layerRules = MOBILE_LAYERS.slice(1).map((layer, index) => ({
  name: `no-upward-import-from-${layer}`,
  from: { path: `^mobile/src/${layer}`, pathNot: TEST_FILES },
  to: { path: `^mobile/src/(${MOBILE_LAYERS.slice(0, index + 1).join('|')})` },
}));

const rules = [
  { name: 'no-cycle', from: {}, to: { circular: true } },
  ...layerRules,
  {
    name: 'no-dev-or-test-code-in-release',
    from: { path: '^(mobile|backend|packages)/', pathNot: TEST_FILES },
    to: { path: ['^dev/', TEST_FILES], pathNot: 'node_modules' },
  },
  {
    name: 'only-native-entries-import-device-adapters',
    from: { path: '^(mobile/src|dev/browser)/', pathNot: ['^mobile/src/device/', TEST_FILES] },
    to: { path: '^mobile/src/device/' },
  },
  {
    name: 'no-app-state-in-device-adapters',
    from: { path: '^mobile/src/device/', pathNot: TEST_FILES },
    to: { path: '^mobile/src/(navigation|features|store)/' },
  },
  {
    name: 'no-app-import-in-packages',
    from: { path: '^packages/', pathNot: TEST_FILES },
    to: { path: '^(mobile|backend)/' },
  },
  {
    name: 'no-import-between-mobile-and-backend',
    from: { path: '^(mobile|backend)/', pathNot: TEST_FILES },
    to: { path: '^(mobile|backend)/', pathNot: '^$1/' },
  },
  {
    name: 'no-react-in-domain-or-sync',
    from: { path: '^packages/(domain|sync)/', pathNot: TEST_FILES },
    to: { path: 'node_modules/@?react' },
  },
  {
    name: 'no-io-in-domain',
    from: { path: '^packages/domain/', pathNot: TEST_FILES },
    to: { path: ['^packages/sync/', 'node_modules/@?firebase'] },
  },
];

module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dev/out|backend/dist|mobile/(android|ios|vendor|node_modules))/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
