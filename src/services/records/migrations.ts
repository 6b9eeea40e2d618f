/**
 * Step n turns format n into format n + 1. A released step never changes: append a new one, and add a
 * sample of its format to test/formats/.
 */
export const MIGRATIONS = [
  `CREATE TABLE generations (
    id TEXT PRIMARY KEY NOT NULL,
    style_id TEXT NOT NULL,
    colour TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('pending', 'done', 'failed')),
    error_code TEXT,
    credit_source TEXT CHECK (credit_source IN ('free', 'plus', 'pack')),
    before_path TEXT,
    after_path TEXT,
    thumbnail_path TEXT,
    width INTEGER,
    height INTEGER,
    discarded INTEGER NOT NULL DEFAULT 0,
    CHECK (status <> 'done' OR (before_path NOT NULL AND after_path NOT NULL AND thumbnail_path NOT NULL))
  );
  CREATE INDEX generations_by_time ON generations (status, discarded, created_at);

  CREATE TABLE order_cards (
    id TEXT PRIMARY KEY NOT NULL,
    generation_id TEXT NOT NULL UNIQUE REFERENCES generations ON DELETE CASCADE,
    shape TEXT NOT NULL,
    avoid TEXT NOT NULL,
    styling TEXT NOT NULL,
    phrases TEXT NOT NULL,
    language TEXT,
    exported_path TEXT,
    updated_at INTEGER NOT NULL
  );`,
];

export const FORMAT_VERSION = MIGRATIONS.length;
