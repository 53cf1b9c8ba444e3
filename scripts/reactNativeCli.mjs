import {execFileSync} from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
export const PLATFORMS = ['android', 'ios'];

/** @returns {string} The directory of the installed package `packageName`. */
export function getPackageDirectory(packageName) {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
}

/**
 * Runs `react-native <command>`, and throws if it fails.
 * @param {string} command
 * @param {Record<string, string>} [options] Each entry becomes `--name=value`.
 * @returns {string} Standard output.
 */
export function runReactNativeCli(command, options = {}) {
  const cliPath = path.join(getPackageDirectory('react-native'), 'cli.js');
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return execFileSync(process.execPath, [cliPath, command, ...flags], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
}
