const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { runCli } = require('./runCli');

const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|test)\/|\.test\.tsx?$/;

// Their presence also proves that source paths have the form that the pattern above expects.
const REQUIRED_SOURCES = [
  '/index.tsx',
  '/lib/ads/endpointAdService.ts',
  '/lib/billing/storeBillingService.ts',
  '/modules/store-billing/index.ts',
];

// The Hermes compiler has no binary for Linux on Arm.
const BYTECODE_FLAGS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

function readBundleSources(projectDirectory, platform) {
  const bundleDirectory = path.join(projectDirectory, 'dist/_expo/static/js', platform);
  return fs
    .readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(fs.readFileSync(path.join(bundleDirectory, fileName))).sources,
    );
}

/** Exports both production bundles and checks the files that their source maps list. */
function verifyBundles(projectDirectory) {
  runCli(projectDirectory, 'expo', [
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    ...BYTECODE_FLAGS,
  ]);
  for (const platform of ['ios', 'android']) {
    const sources = readBundleSources(projectDirectory, platform);
    for (const source of REQUIRED_SOURCES) {
      assert(sources.includes(source), `The ${platform} bundle lacks ${source}.`);
    }
    for (const source of sources) {
      assert(
        !DEVELOPMENT_SOURCE_PATTERN.test(source),
        `The ${platform} bundle contains ${source}.`,
      );
    }
    console.log(`${platform} bundle: ${sources.length} files, none from dev/, test/ or bench/.`);
  }
}

module.exports = { verifyBundles };
