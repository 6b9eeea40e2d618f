/** @typedef {{ packages: Record<string, { version?: string, optional?: boolean }> }} LockFile */

/**
 * @param {string} version such as "20.20.2"
 * @param {string} minimum such as "20.19"
 * @returns {boolean}
 */
export function isOlder(version, minimum) {
  return version.localeCompare(minimum, 'en', { numeric: true }) < 0;
}

/**
 * Whether every locked package is installed at its locked version. Optional packages may be absent, since
 * most of them are binaries for other platforms.
 *
 * @param {LockFile} locked
 * @param {LockFile} installed
 * @returns {boolean}
 */
export function matchesLock(locked, installed) {
  return Object.entries(locked.packages)
    .filter(([path]) => path.startsWith('node_modules/'))
    .every(([path, wanted]) => {
      const found = installed.packages[path];
      return found ? found.version === wanted.version : wanted.optional === true;
    });
}
