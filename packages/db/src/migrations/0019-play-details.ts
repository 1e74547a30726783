/** Ranks, roles, turn order, variants and tags. Stored winners are left as they are. */
export const playDetails = `
ALTER TABLE plays
	ADD has_custom_categories boolean NOT NULL DEFAULT false,
	ADD variant text,
	ADD tags text[] NOT NULL DEFAULT '{}';
ALTER TABLE play_participants
	ADD rank integer,
	ADD role text,
	ADD turn_order integer,
	ADD is_start_player boolean NOT NULL DEFAULT false,
	ADD is_new_player boolean NOT NULL DEFAULT false;
`;
