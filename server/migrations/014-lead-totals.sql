-- Running totals of the leads that are not deleted, so that a report of all time need not count them.
CREATE TABLE leadTotals (
  statusId TEXT NOT NULL,
  ownerId TEXT NOT NULL,
  source TEXT NOT NULL,
  leadCount INTEGER NOT NULL,
  valueMilli INTEGER NOT NULL,
  PRIMARY KEY (statusId, ownerId, source),
  FOREIGN KEY (statusId) REFERENCES statuses (id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

CREATE TRIGGER totalNewLead AFTER INSERT ON leads WHEN NOT new.deleted BEGIN
  INSERT INTO leadTotals VALUES (new.statusId, new.ownerId, new.source, 1, ifnull(new.valueMilli, 0))
    ON CONFLICT DO UPDATE SET leadCount = leadCount + 1, valueMilli = valueMilli + excluded.valueMilli;
END;

CREATE TRIGGER totalChangedLead AFTER UPDATE OF statusId, ownerId, source, valueMilli, deleted ON leads
BEGIN
  UPDATE leadTotals SET leadCount = leadCount - 1, valueMilli = valueMilli - ifnull(old.valueMilli, 0)
    WHERE (statusId, ownerId, source) = (old.statusId, old.ownerId, old.source) AND NOT old.deleted;
  INSERT INTO leadTotals
    SELECT new.statusId, new.ownerId, new.source, 1, ifnull(new.valueMilli, 0) WHERE NOT new.deleted
    ON CONFLICT DO UPDATE SET leadCount = leadCount + 1, valueMilli = valueMilli + excluded.valueMilli;
END;
