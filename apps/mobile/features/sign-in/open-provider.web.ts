import type { ProviderReturn } from "./provider-return";

/** The page itself goes to the provider, and comes back with the session cookie or with a ProviderReturn in its query. */
export async function openProvider(startUrl: string): Promise<ProviderReturn> {
	location.assign(startUrl);
	return {};
}
