export const friends = `
CREATE INDEX profiles_handle_prefix ON profiles (handle COLLATE "C");

CREATE TABLE play_offers (
	id uuid PRIMARY KEY,
	friendship_id uuid NOT NULL REFERENCES friendships ON DELETE CASCADE,
	logger_id uuid NOT NULL,
	friend_id uuid NOT NULL,
	guest_name text NOT NULL,
	-- Fixed when the offer is made: a later guest of the same name may be someone else.
	play_ids uuid[] NOT NULL
);
CREATE INDEX ON play_offers (friendship_id);
CREATE INDEX ON play_offers (logger_id);
CREATE INDEX ON play_offers (friend_id);
`;
