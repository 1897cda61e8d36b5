// Checks what a production build would contain. Needs neither Xcode nor the Android SDK.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { verifyBundles } = require('./release/bundles');
const { verifyNativeProjects } = require('./release/nativeProjects');

const REPOSITORY_DIRECTORY = path.dirname(require.resolve('../package.json'));
const EXCLUDED_ENTRIES = new Set(['android', 'dist', 'ios', 'node_modules', 'screenshots']);

/** Prebuild overwrites ios/ and android/, so every check runs on a copy of the checkout. */
function copyProject(projectDirectory) {
  for (const entry of fs.readdirSync(REPOSITORY_DIRECTORY)) {
    if (entry.startsWith('.') || EXCLUDED_ENTRIES.has(entry)) continue;
    fs.cpSync(path.join(REPOSITORY_DIRECTORY, entry), path.join(projectDirectory, entry), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
}

async function verifyRelease() {
  const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'kazunote-release-'));
  try {
    copyProject(projectDirectory);
    verifyBundles(projectDirectory);
    await verifyNativeProjects(projectDirectory);
  } finally {
    fs.rmSync(projectDirectory, { recursive: true });
  }
}

verifyRelease().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
