CREATE INDEX auditEntriesByArea ON auditEntries (orgId, area);
