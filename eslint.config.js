import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const PURE = ['airports', 'alarms', 'generated', 'locales', 'map', 'news', 'roster', 'time', 'winter'];
const PHONE_PACKAGES = '^(react|expo|zustand|@react-|@expo/|@rnmapbox/|@shopify/)';

const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: patterns.map(([regex, message]) => ({ regex, message })) }]
});

export default defineConfig([
  { ignores: ['dist/', 'ios/', 'android/', '.expo/', 'test-results/'] },
  expo,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // The roster address is a secret, and the surest way not to log it is not to log.
      'no-console': 'error'
    }
  },

  // Imports point one way: components → state → device and pure modules.
  { files: ['includes/**'], rules: forbid(['/components/', 'Nothing in includes/ draws.']) },
  {
    files: ['includes/device/**'],
    rules: forbid(['/(components|state)/', 'Device modules know nothing of the app.'])
  },
  {
    files: ['components/ui/**'],
    rules: forbid(['^\\.\\./(?!\\.)|/state/', 'The kit knows no screen and no state.'])
  },
  {
    files: ['includes/*.js', ...PURE.map(folder => `includes/${folder}/**`)],
    rules: {
      ...forbid(
        [`${PHONE_PACKAGES}|/(components|state|device)/`, 'Pure modules run without a phone.'],
        ['^\\.(?!.*\\.js$)', 'Node runs pure modules as they are, and needs the .js ending.']
      ),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take `now` as an argument.' }
      ]
    }
  },

  {
    files: ['scripts/**', 'tests/**', 'plugins/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { 'no-console': 'off' }
  },
  { files: ['tests/**'], ignores: ['tests/browser/**'], languageOptions: { globals: globals.jest } }
]);
