// Lints every workspace, and holds each layer to the direction in which it may import.
import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import regexp from 'eslint-plugin-regexp';
import globals from 'globals';
import { noBareText } from './scripts/noBareText.js';
import { noCycle } from './scripts/noCycle.js';

/** Zones from a table of each layer and the layers that it must not import. */
const zones = (root, forbidden) =>
  Object.entries(forbidden).map(([layer, others]) => ({
    target: `${root}/${layer}`,
    from: others.map((other) => `${root}/${other}`),
  }));

const HTTP_LAYERS = ['routes', 'gateways', 'controllers', 'middleware'];
const VIEW_LAYERS = ['navigation', 'screens'];

/** The server's features, lowest first. Each may import only those before it, by their index.js. */
const FEATURES = [
  ...['mail', 'sms', 'accounts', 'memberTexts', 'notifications'],
  ...['listings', 'photos', 'quotes', 'sellers', 'dealerships', 'operations'],
];

for (const name of readdirSync(new URL('server/src/services', import.meta.url))) {
  if (!name.includes('.') && !FEATURES.includes(name)) throw new Error(`Add ${name} to FEATURES`);
}

const FEATURE_ZONES = FEATURES.flatMap((feature, level) =>
  FEATURES.filter((other) => other !== feature).map((other) => ({
    target: `./server/src/services/${feature}`,
    from: `./server/src/services/${other}`,
    except: FEATURES.indexOf(other) < level ? ['./index.js'] : [],
    message: 'A feature imports only a lower one, by its index.js.',
  })),
);

const ENTRY_POINT_ZONES = FEATURES.map((feature) => ({
  target: ['./server/{*.js,src/*.js,src/services/*.js}', './server/src/!(services)/**'],
  from: `./server/src/services/${feature}`,
  except: ['./index.js'],
  message: 'Import a feature by its index.js.',
}));

const IMPORT_ZONES = [
  ...FEATURE_ZONES,
  ...ENTRY_POINT_ZONES,
  {
    target: [
      './server/{*.js,src/*.js}',
      './server/src/!(demo|commands)/**',
      './server/src/commands/!(demo.js)',
    ],
    from: './server/src/demo',
    message: 'Only the demo command imports demo/.',
  },
  { target: './rules', from: ['./server', './app'] },
  { target: './server', from: './app' },
  { target: './app/src', from: './server' },
  ...zones('./server/src', {
    routes: ['services', 'models', 'db', 'jobs'],
    gateways: ['routes', 'controllers', 'models', 'db', 'jobs'],
    controllers: ['routes', 'models', 'db', 'jobs'],
    middleware: ['routes', 'gateways', 'controllers', 'models', 'db', 'jobs'],
    presenters: [...HTTP_LAYERS, 'services', 'models', 'db', 'jobs'],
    jobs: [...HTTP_LAYERS, 'models', 'db'],
    services: [...HTTP_LAYERS, 'presenters', 'jobs', 'adapters', 'db'],
    models: [...HTTP_LAYERS, 'presenters', 'jobs', 'adapters', 'services'],
    db: [...HTTP_LAYERS, 'presenters', 'jobs', 'adapters', 'services', 'models'],
    adapters: [...HTTP_LAYERS, 'presenters', 'jobs', 'services', 'models', 'db'],
    tuning: [...HTTP_LAYERS, 'presenters', 'jobs', 'adapters', 'services', 'db'],
    utils: [...HTTP_LAYERS, 'presenters', 'jobs', 'adapters', 'services', 'models', 'db'],
  }),
  {
    target: ['routes', 'presenters', 'models', 'db'].map((layer) => `./server/src/${layer}`),
    from: './server/src/tuning/caches',
  },
  ...zones('./app/src', {
    screens: ['navigation', 'store', 'api'],
    components: [...VIEW_LAYERS, 'store', 'api'],
    hooks: VIEW_LAYERS,
    store: [...VIEW_LAYERS, 'components', 'hooks'],
    api: [...VIEW_LAYERS, 'components', 'hooks', 'store'],
    services: [...VIEW_LAYERS, 'components', 'hooks', 'store'],
  }),
];

const forbidPackages = (files, packages) => ({
  files,
  rules: { 'no-restricted-imports': ['error', ...packages] },
});

const NO_INTL = 'Intl differs between phones, and crashes on iOS. Use rules/formats or localTime.';
const INTL_METHODS = [
  'localeCompare',
  'toLocaleString',
  'toLocaleDateString',
  'toLocaleTimeString',
  'toLocaleLowerCase',
  'toLocaleUpperCase',
];

const RUNS_ON_PHONES = {
  files: ['app/App.js', 'app/src/**', 'rules/src/**'],
  plugins: { phones: { rules: { 'no-bare-text': noBareText } } },
  rules: {
    'phones/no-bare-text': 'error',
    'no-restricted-globals': ['error', { name: 'Intl', message: NO_INTL }],
    'no-restricted-properties': [
      'error',
      ...['Intl', ...INTL_METHODS].map((property) => ({ property, message: NO_INTL })),
    ],
  },
};

// One text that makes a pattern backtrack would hold up every other call to the server.
const LINEAR_PATTERNS = {
  plugins: { regexp },
  rules: {
    'regexp/no-super-linear-backtracking': 'error',
    'regexp/no-super-linear-move': 'error',
  },
};

// What exists only for speed stays in tuning/. A remembered card or badge is true only while
// every write that can change it advances a version.
const TUNING_BOUNDARY = {
  files: ['server/src/**'],
  ignores: ['server/src/tuning/**', 'server/src/db/migrations/**'],
  rules: {
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'Program > :not(:has([callee.name=/^note(Dealership|Market)Change$/])) CallExpression[callee.property.name=/^(insertInto|updateTable|deleteFrom)$/] > Literal[value=/^(routings|listingReads)/]',
        message: 'A function that writes this table must advance a version in models/Badge.js.',
      },
      {
        selector:
          'CallExpression[callee.property.name=updateTable]:not(VariableDeclarator[id.name=changing] *) > Literal[value=/^listings( |$)/]',
        message: 'Start from `changing` in models/Listing.js, which keeps cards true.',
      },
      {
        selector:
          'MemberExpression[property.name=caches], ObjectPattern > Property[key.name=caches]',
        message: 'Go through tuning/caches, which checks each entry against its version.',
      },
      {
        selector: 'MemberExpression[property.name=/^(getExecutor|setPrototypeOf)$/]',
        message: "Code that reaches into a library's workings belongs in tuning/.",
      },
    ],
  },
};

// React's rules compile each file, and only the app holds React.
const NO_REACT = {
  ignores: ['app/**'],
  rules: Object.fromEntries(
    expo
      .flatMap(({ rules = {} }) => Object.keys(rules))
      .filter((name) => name.startsWith('react'))
      .map((name) => [name, 'off']),
  ),
};

export default defineConfig([
  globalIgnores(['app/dist', 'app/.expo', 'app/android', 'app/ios', 'data']),
  js.configs.recommended,
  expo,
  {
    plugins: { project: { rules: { 'no-cycle': noCycle } } },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'project/no-cycle': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      // The resolver does not read packages' `exports`; the bundler and the tests do.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { ignores: ['app/src/**', 'rules/src/**'], languageOptions: { globals: globals.node } },
  { files: ['app/test/**', 'app/jest*'], languageOptions: { globals: globals.jest } },
  NO_REACT,
  RUNS_ON_PHONES,
  LINEAR_PATTERNS,
  TUNING_BOUNDARY,
  forbidPackages(['server/src/{services,controllers,presenters,jobs}/**'], ['express', 'kysely']),
  forbidPackages(
    ['app/src/{screens,components}/**'],
    ['react-redux', 'axios', 'lucide-react-native'],
  ),
]);
