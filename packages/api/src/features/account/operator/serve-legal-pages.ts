import { Router } from "express";
import {
	legalPages,
	type LegalPage,
} from "@lidlift/core/account/operator/legal-pages";
import type { Context } from "../../../context";
import { getOperator } from "./get-operator";
import { getPrivacyPolicy } from "./privacy-policy";
import { renderLegalPage, type LegalText } from "./render-legal-page";
import { getTermsOfUse } from "./terms-of-use";

function getContactText({ settings }: Context): LegalText {
	return {
		Help: [
			"Write to us about a problem, a membership or your data. Use the email address of your account, and never send us a sign-in code.",
		],
		"Report abuse": [
			"Choose Report in the menu of a profile, a request, a play or a game night. Without an account, mail us the link.",
		],
		"Delete your account": [
			`Sign in to the app or at ${settings.PUBLIC_URL}, and choose You → Settings → Delete account. If you can't, write to us. The privacy policy says what is erased.`,
		],
	};
}

export function serveLegalPages(context: Context): Router {
	const pages: [LegalPage, LegalText][] = [
		[legalPages.privacy, getPrivacyPolicy(context)],
		[legalPages.terms, getTermsOfUse(context)],
		[legalPages.contact, getContactText(context)],
	];
	const router = Router();
	for (const [page, text] of pages) {
		const html = renderLegalPage(page, getOperator(context.settings), text);
		router.get(page.path, (_request, response) => {
			response.set("Cache-Control", "no-cache").send(html);
		});
	}
	return router;
}
