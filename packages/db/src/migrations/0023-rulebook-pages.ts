/** Page images, the positions of sentences, and the flag that has stored rulebooks read again. */
export const rulebookPages = `
ALTER TABLE rulebooks
	ADD progress jsonb,
	ADD is_outdated boolean NOT NULL DEFAULT false;
CREATE INDEX ON rulebooks (id) WHERE is_outdated;

UPDATE rulebooks SET is_outdated = true, guide = (
	SELECT coalesce(jsonb_agg(part || jsonb_build_object('steps', (
		SELECT coalesce(jsonb_agg(step || '{"highlights": [], "isTextExact": true}' ORDER BY step_index), '[]')
		FROM jsonb_array_elements(part -> 'steps') WITH ORDINALITY AS steps (step, step_index)
	)) ORDER BY part_index), '[]')
	FROM jsonb_array_elements(guide) WITH ORDINALITY AS parts (part, part_index)
) WHERE status = 'ready';
UPDATE rulebooks SET message = 'This PDF is scanned. Scans can be read now, so upload it again.'
	WHERE message LIKE 'This PDF is scanned:%';

ALTER TABLE rulebook_chunks
	DROP heading_terms,
	DROP terms,
	ADD sentences json NOT NULL DEFAULT '[]',
	ADD is_aside boolean NOT NULL DEFAULT false;

UPDATE rules_questions SET passages = (
	SELECT coalesce(jsonb_agg(passage || jsonb_build_object('rulebookId', rulebook_id) ORDER BY passage_index), '[]')
	FROM jsonb_array_elements(passages) WITH ORDINALITY AS citations (passage, passage_index)
	WHERE rulebook_id IS NOT NULL
);

CREATE TABLE rulebook_page_images (
	rulebook_id uuid REFERENCES rulebooks ON DELETE CASCADE,
	page integer,
	webp bytea NOT NULL,
	PRIMARY KEY (rulebook_id, page)
);
-- WebP is compressed already.
ALTER TABLE rulebook_page_images ALTER webp SET STORAGE EXTERNAL;
`;
