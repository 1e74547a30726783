/** Plain HTML pages of the server, so that stores can read them without the app. */
export const legalPages = {
	privacy: { path: "/legal/privacy", title: "Privacy policy" },
	terms: { path: "/legal/terms", title: "Terms of use" },
	contact: { path: "/legal/contact", title: "Contact" },
} as const;

export type LegalPage = (typeof legalPages)[keyof typeof legalPages];
