CREATE TABLE leadImports (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  orgId TEXT NOT NULL REFERENCES organisations (id),
  userId TEXT NOT NULL REFERENCES users (id),
  filename TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'preview'
    CHECK (state IN ('preview', 'running', 'done', 'failed', 'undoing', 'undone')),
  total INTEGER NOT NULL,
  -- These move in the same transaction as their rows, so their sum is where a restart carries on.
  created INTEGER NOT NULL DEFAULT 0,
  duplicates INTEGER NOT NULL DEFAULT 0,
  invalid INTEGER NOT NULL DEFAULT 0,
  removed INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX leadImportsByUser ON leadImports (userId);

-- What is needed only until an import ends: the user's choices and the preview.
CREATE TABLE leadImportDrafts (
  importId TEXT PRIMARY KEY REFERENCES leadImports (id),
  mapping TEXT NOT NULL,
  preview TEXT NOT NULL
) STRICT;

-- A draft's file, in parts, because writing or deleting it whole would hold up other requests.
CREATE TABLE leadImportParts (
  importId TEXT NOT NULL,
  part INTEGER NOT NULL,
  bytes BLOB NOT NULL,
  PRIMARY KEY (importId, part)
) STRICT;

CREATE TABLE leadImportRefusals (
  importId TEXT NOT NULL REFERENCES leadImports (id),
  line INTEGER NOT NULL,
  cells TEXT NOT NULL,
  -- Null for the file's headings.
  causes TEXT,
  PRIMARY KEY (importId, line)
) STRICT;

-- What an imported lead was before an edit, so that its row is still known in the next import.
CREATE TABLE formerLeadDetails (
  searchText TEXT NOT NULL,
  emailKey TEXT NOT NULL,
  leadSeq INTEGER NOT NULL REFERENCES leads (seq),
  PRIMARY KEY (searchText, emailKey, leadSeq)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER keepFormerLeadDetails AFTER UPDATE OF searchText, emailKey ON leads
WHEN old.importId IS NOT NULL
BEGIN
  INSERT OR IGNORE INTO formerLeadDetails VALUES (old.searchText, ifnull(old.emailKey, ''), old.seq);
END;

CREATE INDEX leadsByImport ON leads (importId, seq, ownerId)
  WHERE deleted = 0 AND importId IS NOT NULL;
