-- What a time rule of the organisation was from each date on. A rule that has never changed has no
-- rows, and the first row of one that has is dated ''.
CREATE TABLE timeRuleHistory (
  orgId TEXT NOT NULL REFERENCES organisations (id),
  name TEXT NOT NULL,
  fromDate TEXT NOT NULL,
  value ANY,
  PRIMARY KEY (orgId, name, fromDate)
) STRICT, WITHOUT ROWID;

-- For someone who has ever been excused from clocking in: since when they were last expected to.
CREATE TABLE expectationStarts (
  userId TEXT PRIMARY KEY REFERENCES users (id),
  since INTEGER NOT NULL,
  excusedAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
