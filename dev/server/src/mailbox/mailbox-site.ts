import dayjs from "dayjs";
import { escape as escapeHtml } from "es-toolkit";
import express, { type Express } from "express";
import { localPage } from "../local-page";
import type { Mail, Mailbox } from "./start-mailbox";

const SHOWN = 20;

// The list is replaced only when it has changed, so a selected code stays selected.
const WATCH = `<script>
let shown;
setInterval(async () => {
	const latest = await fetch("/mails").then((reply) => reply.text(), () => shown);
	if (latest !== shown) document.querySelector("#mails").innerHTML = shown = latest;
}, 1000);
</script>`;

function showMail({ to, subject, receivedAt }: Mail): string {
	return `<article>
<header><h2>${escapeHtml(to)}</h2><time>${dayjs(receivedAt).format("HH:mm:ss")}</time></header>
<p>${escapeHtml(subject).replace(/\d{6}/, "<code>$&</code>")}</p>
</article>`;
}

export function mailboxSite({ mails }: Mailbox): Express {
	const list = (): string =>
		mails.slice(0, SHOWN).map(showMail).join("") ||
		"<article><h2>No mail yet</h2><p>Ask for a code on the sign-in screen, with any address.</p></article>";

	return express()
		.get("/", (_request, response) => {
			response.send(
				localPage(
					"Lidlift mailbox",
					`<p>Whatever the development server mails lands here.</p><div id="mails">${list()}</div>${WATCH}`,
				),
			);
		})
		.get("/mails", (_request, response) => {
			response.send(list());
		});
}
