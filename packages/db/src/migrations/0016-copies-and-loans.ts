import { createCollectionTable } from "./create-collection-table";

const copies = createCollectionTable("copies", {
	scope: "shelf",
	key: "id",
	columns: `
	game_id uuid NOT NULL REFERENCES games,
	status text NOT NULL,
	edition text NOT NULL,
	language text NOT NULL,
	price double precision,
	currency text,
	acquired_on date,
	acquired_from text NOT NULL,
	storage_location text NOT NULL,
	condition text NOT NULL`,
});

const loans = createCollectionTable("loans", {
	scope: "shelf",
	key: "id",
	columns: `
	game_id uuid NOT NULL REFERENCES games,
	borrower_id uuid,
	guest_id uuid,
	borrower_name text NOT NULL,
	lent_on date NOT NULL,
	due_on date,
	returned_on date`,
});

const wishes = createCollectionTable("wishes", {
	scope: "shelf",
	key: "gameId",
	columns: "priority smallint",
});

export const copiesAndLoans = `
${copies}
CREATE INDEX ON copies (game_id);
${loans}
CREATE INDEX ON loans (game_id);
CREATE INDEX ON loans (borrower_id);
${wishes}`;
