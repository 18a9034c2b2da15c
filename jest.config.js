const ESM_PACKAGES = ['@noble', '@peculiar', 'asn1js', 'mobx', 'nanoevents'];
const REACT_NATIVE_PACKAGES = ['react-native', '@react-native', 'expo', '@expo', '@react-navigation'];
const modulePathIgnorePatterns = ['<rootDir>/(companion|phone|phone/dev|benchmarks)/dist/', '<rootDir>/phone/android/'];

function createNodeProject(displayName, testMatch) {
  const presets = [
    ['@babel/preset-env', { targets: { node: 'current' } }],
    ['@babel/preset-react', { runtime: 'automatic' }],
    ['@babel/preset-typescript', { allowDeclareFields: true }],
  ];
  return {
    displayName,
    testMatch,
    modulePathIgnorePatterns,
    transform: { '\\.(m?js|tsx?)$': ['babel-jest', { presets }] },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  };
}

function createReactNativeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    modulePathIgnorePatterns,
    preset: 'jest-expo/android',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { configFile: require.resolve('./phone/babel.config.js') }] },
    transformIgnorePatterns: [`/node_modules/(?!${[...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES].join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', [
      '<rootDir>/(protocol|presentation|node-adapters|companion|phone|benchmarks)/**/*.test.ts',
      '<rootDir>/test/(integration|contract)/**/*.test.ts',
    ]),
    createReactNativeProject('phone', ['<rootDir>/phone/**/*.test.tsx']),
    createReactNativeProject('acceptance', ['<rootDir>/test/acceptance/**/*.test.tsx']),
    createNodeProject('browser', ['<rootDir>/test/browser/**/*.test.ts']),
    ...['x11', 'windows', 'kotlin', 'network'].map((name) =>
      createNodeProject(name, [`<rootDir>/test/system/${name}/**/*.test.ts`]),
    ),
  ],
};
