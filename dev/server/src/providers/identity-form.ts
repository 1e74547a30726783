import { escape as escapeHtml } from "es-toolkit";
import type { RequestHandler } from "express";
import { localPage } from "../local-page";

export function renderHiddenFields(fields: object): string {
	return Object.entries(fields)
		.map(
			([name, value]) =>
				`<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(String(value))}">`,
		)
		.join("");
}

/** Asks who is signing in, and repeats the authorization request with `email` and `verified` in its query. */
export function promptForIdentity(providerName: string): RequestHandler {
	return ({ query }, response, next) => {
		if (query.email) return next();
		response.send(
			localPage(
				providerName,
				`<p>A sign-in provider for development. It vouches for any address.</p>
<form>${renderHiddenFields(query)}
<label>Email <input type="email" name="email" required autofocus></label>
<label><input type="checkbox" name="verified" checked> The address is verified</label>
<button>Continue</button>
</form>`,
			),
		);
	};
}
