/** The fields of `after` that differ from `before`. A form sends only these, so another device's edit of another field is kept. */
export function pickChangedFields<Fields extends object>(
	before: Partial<NoInfer<Fields>>,
	after: Fields,
): Partial<Fields> {
	const changed: Partial<Fields> = {};
	for (const field in after) {
		if (JSON.stringify(before[field]) !== JSON.stringify(after[field])) {
			changed[field] = after[field];
		}
	}
	return changed;
}
