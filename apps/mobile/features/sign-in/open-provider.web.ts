/** The page itself goes to the provider, and comes back with the cookie or with `?error=`. */
export async function openProvider(startUrl: string): Promise<string | null> {
	location.assign(startUrl);
	return null;
}
