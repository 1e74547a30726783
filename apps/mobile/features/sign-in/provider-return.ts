/** The query of the redirect that ends a provider's sign-in without a session. */
export type ProviderReturn = {
	provider?: string;
	error?: string;
	/** The unverified address that the server mailed a code to. */
	codeSentTo?: string;
	/** On a phone only. A browser gets it as a cookie. */
	linkToken?: string;
};
