/** A phone bundle contains all of its code, so no chunk can be outdated. */
export function reloadIfOutdated(): Promise<void> {
	return Promise.resolve();
}
