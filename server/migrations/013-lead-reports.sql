-- Reports read these alone, never the table. They say `NOT deleted` where lists say `deleted = 0`,
-- so that the planner cannot choose one for a list and then have to sort it.
CREATE INDEX leadFiguresByCreation ON leads (statusId, createdAt, valueMilli) WHERE NOT deleted;
CREATE INDEX leadFiguresBySource ON leads (statusId, source, closedAt, valueMilli)
  WHERE NOT deleted AND closedAt IS NOT NULL;
CREATE INDEX leadFiguresByOwner
  ON leads (statusId, ownerId, closedAt, createdAt, valueMilli, firstContactAt, source, lostReason)
  WHERE NOT deleted;
CREATE INDEX leadFiguresByReason ON leads (statusId, lostReason, closedAt)
  WHERE NOT deleted AND lostReason IS NOT NULL;
