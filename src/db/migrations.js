/**
 * Migration N is at index N - 1, and `PRAGMA user_version` holds the last one applied.
 * Append only: a released migration has already run on users' phones.
 */
export const MIGRATIONS = [
  // Collection items, downloads and history have no foreign key to prayers: they outlive a removed prayer.
  `CREATE TABLE catalog (version INTEGER NOT NULL);
   INSERT INTO catalog VALUES (0);

   CREATE TABLE prayers (
     id TEXT PRIMARY KEY,
     category TEXT NOT NULL,
     deityId TEXT NOT NULL,
     language TEXT,
     titleHi TEXT NOT NULL,
     titleEn TEXT NOT NULL,
     titleRoman TEXT NOT NULL,
     alternativeTitles TEXT NOT NULL,
     firstLineHi TEXT,
     firstLineRoman TEXT,
     audioPath TEXT,
     audioBytes INTEGER NOT NULL,
     durationSec INTEGER NOT NULL,
     audioCredit TEXT,
     isAudioGenerated INTEGER NOT NULL,
     catalogVersion INTEGER NOT NULL,
     authorHi TEXT,
     authorEn TEXT,
     occasionHi TEXT,
     occasionEn TEXT,
     verseStartsSec TEXT,
     textHi TEXT,
     textRoman TEXT,
     textEn TEXT
   );

   CREATE TABLE deities (
     id TEXT PRIMARY KEY,
     nameHi TEXT NOT NULL,
     nameEn TEXT NOT NULL,
     sortOrder INTEGER NOT NULL,
     aliases TEXT NOT NULL
   );

   CREATE TABLE history (id INTEGER PRIMARY KEY, prayerId TEXT NOT NULL, openedAt INTEGER NOT NULL);

   CREATE TABLE collections (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     nameKey TEXT NOT NULL UNIQUE,
     createdAt INTEGER NOT NULL,
     updatedAt INTEGER NOT NULL
   );

   CREATE TABLE collectionItems (
     collectionId TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
     prayerId TEXT NOT NULL,
     position INTEGER NOT NULL,
     PRIMARY KEY (collectionId, prayerId)
   );

   CREATE TABLE downloads (
     prayerId TEXT PRIMARY KEY,
     audioPath TEXT NOT NULL,
     fileName TEXT NOT NULL,
     state TEXT NOT NULL CHECK (state IN ('queued', 'downloading', 'done', 'failed')),
     bytes INTEGER NOT NULL,
     updatedAt INTEGER NOT NULL
   );`,
];
