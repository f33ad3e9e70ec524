const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'd3-',
  'internmap'
];

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/tests/{core,device,state}/*.test.js']
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/tests/app/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/appSetup.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`]
    }
  ]
};
