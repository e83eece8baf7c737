// A migration's position is its version: append new ones, and never edit a released one.
// The user's data and the cache are separate files, so a cache failure cannot damage a saved item.

export const USER_DATABASE_NAME = 'user.db';
export const USER_MIGRATIONS = [
  `CREATE TABLE saved_items (
     id TEXT PRIMARY KEY,
     kind TEXT NOT NULL CHECK (kind IN ('news', 'report')),
     ref_id TEXT NOT NULL,
     snapshot TEXT NOT NULL,
     note TEXT NOT NULL,
     state TEXT NOT NULL CHECK (state IN ('saved', 'archived')),
     saved_at TEXT NOT NULL,
     UNIQUE (kind, ref_id)
   ) STRICT;
   CREATE TABLE store_states (name TEXT PRIMARY KEY, state TEXT NOT NULL) STRICT;`,
];

export const CACHE_DATABASE_NAME = 'cache.db';
export const CACHE_MIGRATIONS = [
  `CREATE TABLE cached_queries (
     query_hash TEXT PRIMARY KEY,
     data TEXT NOT NULL,
     updated_at INTEGER NOT NULL
   ) STRICT;`,
];
