/** Counts fulfilled requests under "ok", and rejected ones under their error code. */
export async function countOutcomes(requests: Promise<unknown>[]) {
	const counts: Record<string, number> = {};
	for (const result of await Promise.allSettled(requests)) {
		const key =
			result.status === "fulfilled"
				? "ok"
				: (result.reason.code ?? result.reason.message);
		counts[key] = (counts[key] ?? 0) + 1;
	}
	return counts;
}
