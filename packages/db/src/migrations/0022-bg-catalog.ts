export const bgCatalog = `
ALTER TABLE import_jobs
	DROP CONSTRAINT import_jobs_source_check,
	ADD CHECK (source IN ('bgg', 'csv', 'bgstats', 'bgcatalog', 'lidlift'));`;
