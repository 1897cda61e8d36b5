const { execFileSync } = require('node:child_process');
const path = require('node:path');

/** Runs an installed package's executable and returns its stdout. Throws on a non-zero exit code. */
function runCli(projectDirectory, executable, args) {
  return execFileSync(path.join(projectDirectory, 'node_modules/.bin', executable), args, {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });
}

module.exports = { runCli };
