import { createCollectionTable } from "./create-collection-table";

const PARTY_COLUMNS =
	"name text NOT NULL, profile_ids uuid[] NOT NULL, guest_ids uuid[] NOT NULL";

export const groupsAndCampaigns = `
ALTER TABLE guests ADD is_bot boolean NOT NULL DEFAULT false, ADD color text;
CREATE INDEX ON guests (profile_id) WHERE is_bot;
${createCollectionTable("player_groups", { scope: "profile", key: "id", columns: PARTY_COLUMNS })}
CREATE INDEX ON player_groups USING gin (profile_ids);
${createCollectionTable("campaigns", {
	scope: "profile",
	key: "id",
	columns: `${PARTY_COLUMNS}, game_id uuid NOT NULL REFERENCES games, is_finished boolean NOT NULL`,
})}
CREATE INDEX ON campaigns USING gin (profile_ids);
CREATE INDEX ON campaigns (game_id);`;
