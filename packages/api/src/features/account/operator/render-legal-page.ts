import { escape } from "es-toolkit";
import {
	legalPages,
	type LegalPage,
} from "@lidlift/core/account/operator/legal-pages";
import type { Operator } from "@lidlift/core/account/operator/routes";

/** Plain-text paragraphs by heading. A falsy paragraph does not apply to this server, and is omitted. */
export type LegalText = Record<string, (string | false | null | undefined)[]>;

// The colours are those of LOOK.md.
const STYLE = `
:root { color-scheme: light dark; --background: #faf8fb; --card: #fff; --line: #ddd7e0; --text: #1a161b; --muted: #635d66; --accent: #6d28d9 }
@media (prefers-color-scheme: dark) {
	:root { --background: #131013; --card: #1c191d; --line: #353136; --text: #f5f2f5; --muted: #a6a0a8; --accent: #b79cff }
}
body { max-width: 40rem; margin: 0 auto; padding: 8px 16px 48px; font: 1rem/1.55 system-ui, sans-serif;
	background: var(--background); color: var(--text); overflow-wrap: anywhere }
a { color: var(--accent) }
header a { display: inline-flex; align-items: center; min-height: 44px; color: var(--text); font-weight: 700; text-decoration: none }
nav { display: flex; flex-wrap: wrap; column-gap: 24px; border-bottom: 1px solid var(--line) }
nav a { color: var(--muted); font-weight: 400 }
nav a[aria-current] { color: var(--accent); box-shadow: 0 2px var(--accent) }
h1 { margin: 24px 0 16px; font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.5px }
h2 { margin: 32px 0 8px; font-size: 1.1875rem }
p { margin: 0 0 12px }
address { padding: 12px 16px; border: 1px solid var(--line); background: var(--card); font-style: normal }`;

function renderNavigation(current: LegalPage): string {
	return Object.values(legalPages)
		.map(
			({ path, title }) =>
				`<a href="${path}"${path === current.path ? ' aria-current="page"' : ""}>${title}</a>`,
		)
		.join("");
}

function renderOperator({ name, email, postalAddress }: Operator): string {
	const identity = postalAddress ? `${name}, ${postalAddress}` : name;
	return `<address>This Lidlift is run by ${escape(identity)} (“we”).
Write to <a href="mailto:${escape(email)}">${escape(email)}</a>.</address>`;
}

function renderSections(text: LegalText): string {
	return Object.entries(text)
		.flatMap(([heading, paragraphs]) => [
			`<h2>${escape(heading)}</h2>`,
			...paragraphs.flatMap((paragraph) =>
				paragraph ? `<p>${escape(paragraph)}</p>` : [],
			),
		])
		.join("\n");
}

export function renderLegalPage(
	page: LegalPage,
	operator: Operator,
	text: LegalText,
): string {
	return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${page.title} · Lidlift</title>
<style>${STYLE}</style>
<header><a href="/">Lidlift</a><nav>${renderNavigation(page)}</nav></header>
<main>
<h1>${page.title}</h1>
${renderOperator(operator)}
${renderSections(text)}
</main>
</html>`;
}
