// Runs before the npm scripts, when node_modules may not exist, so it imports only Node's built-in modules.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { isOlder, matchesLock } from './checks.js';

// npm writes this last, so an interrupted install has none.
const INSTALLED_TREE = 'node_modules/.package-lock.json';

/** @param {string} path */
function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/**
 * @param {string} message
 * @returns {never}
 */
function stop(message) {
  console.error(message);
  process.exit(1);
}

const minimumNode = readJson('package.json').engines.node.replace('>=', '');
if (isOlder(process.versions.node, minimumNode)) {
  stop(
    `Forelock needs Node.js ${minimumNode} or later, and this is ${process.versions.node}. ` +
      'Install a newer one from https://nodejs.org and run the command again.',
  );
}

if (!existsSync(INSTALLED_TREE) || !matchesLock(readJson('package-lock.json'), readJson(INSTALLED_TREE))) {
  console.log('Installing packages. This takes a minute or two, and happens only when they change.');
  // A shell finds npm.cmd on Windows. The tools are dev dependencies, whatever NODE_ENV says.
  const { status } = spawnSync('npm ci --include=dev --no-audit --no-fund', {
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) stop('The packages could not be installed. npm gives the reason above.');
}
