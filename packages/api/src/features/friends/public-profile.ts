/** Selects a PublicProfile from `profiles`. */
export const PUBLIC_COLUMNS = `id, handle, display_name AS "displayName"`;

/** An SQL expression for the PublicProfile with this id, as JSON. */
export function publicProfileJson(id: string): string {
	return `(SELECT to_json(person) FROM (SELECT ${PUBLIC_COLUMNS} FROM profiles WHERE id = ${id}) person)`;
}
