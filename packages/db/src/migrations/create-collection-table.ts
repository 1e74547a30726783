interface TableOptions {
	scope: "profile" | "shelf";
	key: "id" | "gameId";
	/** The definitions of the fields' columns, with their constraints. */
	columns: string;
}

/** Released migrations call this, so its output must never change. */
export function createCollectionTable(
	tableName: string,
	{ scope, key, columns }: TableOptions,
): string {
	const isShared = scope === "shelf";
	const hasId = key === "id";
	return `
CREATE TABLE ${tableName} (
	profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
	${isShared ? "shelf_id uuid," : ""}
	${hasId ? "id uuid, deleted boolean NOT NULL DEFAULT false" : "game_id uuid REFERENCES games"},
	stamps jsonb NOT NULL DEFAULT '{}',
	import_job_id uuid REFERENCES import_jobs ON DELETE SET NULL,
	${columns},
	PRIMARY KEY (${isShared ? "shelf_id" : "profile_id"}, ${hasId ? "id" : "game_id"})
);
CREATE INDEX ON ${tableName} (import_job_id) WHERE import_job_id IS NOT NULL;
${isShared ? `CREATE INDEX ON ${tableName} (profile_id);` : ""}
${hasId ? "" : `CREATE INDEX ON ${tableName} (game_id);`}`;
}
