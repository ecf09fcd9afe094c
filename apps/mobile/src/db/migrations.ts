type Migration = Readonly<{ version: number; script: string }>;

/** Append only: a released step has run on users' phones. */
export const MIGRATIONS: readonly Migration[] = [
  {
    version: 1,
    script: `
      CREATE TABLE facts (name TEXT PRIMARY KEY, json TEXT NOT NULL);

      CREATE TABLE holdings (
        id                 TEXT PRIMARY KEY,
        json               TEXT NOT NULL,
        withdrawn          INTEGER NOT NULL DEFAULT 0,
        last_downloaded_at TEXT,
        feed_sequence      INTEGER NOT NULL DEFAULT 0,
        labels_mark        TEXT
      );

      CREATE TABLE land (holding_id TEXT PRIMARY KEY, version TEXT NOT NULL, json TEXT NOT NULL);

      -- The JSON is the record. The other columns are drawn from it, to search and sort by.
      CREATE TABLE actions (
        serial      INTEGER PRIMARY KEY,
        local_id    TEXT NOT NULL UNIQUE,
        holding_id  TEXT NOT NULL,
        deleted     INTEGER NOT NULL,
        type_code   TEXT NOT NULL,
        date        TEXT NOT NULL,
        status      TEXT NOT NULL,
        sync_state  TEXT NOT NULL,
        refused     INTEGER NOT NULL,
        lat         REAL,
        lng         REAL,
        anchor      TEXT,
        safe_from   TEXT,
        search_text TEXT NOT NULL,
        json        TEXT NOT NULL
      );
      CREATE INDEX actions_by_date
        ON actions (holding_id, deleted, date, serial, status, type_code, search_text);
      CREATE INDEX actions_by_type ON actions (holding_id, deleted, type_code, date);
      CREATE INDEX actions_by_place ON actions (holding_id, deleted, anchor, lat, lng, status, local_id);
      CREATE INDEX actions_by_status ON actions (status, holding_id, deleted);
      CREATE INDEX actions_unsent ON actions (holding_id, sync_state) WHERE sync_state <> 'synced';
      CREATE INDEX actions_refused ON actions (holding_id) WHERE refused;
      CREATE INDEX actions_by_interval
        ON actions (holding_id, safe_from, date, deleted) WHERE safe_from IS NOT NULL;

      CREATE TABLE action_elements (
        serial      INTEGER NOT NULL,
        element_key TEXT NOT NULL,
        PRIMARY KEY (serial, element_key)
      ) WITHOUT ROWID;
      CREATE INDEX action_elements_by_key ON action_elements (element_key);

      CREATE TRIGGER action_put AFTER INSERT ON actions BEGIN
        DELETE FROM action_elements WHERE serial = new.serial;
        INSERT INTO action_elements
        SELECT DISTINCT new.serial, (value->>'kind') || ':' || (value->>'id')
        FROM json_each(new.json, '$.elementRefs');
      END;
      CREATE TRIGGER action_removed AFTER DELETE ON actions BEGIN
        DELETE FROM action_elements WHERE serial = old.serial;
      END;

      -- A removal that is still to be sent has no JSON.
      CREATE TABLE labels (
        holding_id TEXT NOT NULL,
        id         TEXT NOT NULL,
        unsent     INTEGER NOT NULL,
        json       TEXT,
        PRIMARY KEY (holding_id, id)
      );

      CREATE TABLE forms (local_id TEXT PRIMARY KEY, holding_id TEXT NOT NULL, json TEXT NOT NULL)
    `,
  },
];
