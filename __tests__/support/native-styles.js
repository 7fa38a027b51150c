/* global __dirname */
const { execFile } = require('node:child_process');
const { join } = require('node:path');
const { promisify } = require('node:util');

const ROOT = join(__dirname, '../..');

const cssFile = (platform) => join(ROOT, 'node_modules/.cache/native-styles', `${platform}.css`);

function runTailwind(platform) {
  const command = [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--output', cssFile(platform)];
  return promisify(execFile)(process.execPath, command, {
    cwd: ROOT,
    env: { ...process.env, NATIVEWIND_OS: platform },
  });
}

/** Jest's global set-up: makes each phone's style sheet once, as Metro does. */
module.exports = async () => {
  await Promise.all(['ios', 'android'].map(runTailwind));
};
module.exports.cssFile = cssFile;
