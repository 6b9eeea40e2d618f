/** A larger young generation shortens garbage collection in Babel, ESLint and Metro. */
export const NODE_OPTIONS = '--max-semi-space-size=64';
