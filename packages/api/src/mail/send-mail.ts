import ipaddr from "ipaddr.js";
import { createTransport } from "nodemailer";
import { ApiError, invalid } from "@lidlift/core/http/api-error";
import { oncePerServer, type Context } from "../context";

export interface Letter {
	subject: string;
	text: string;
	html?: string;
	headers?: Record<string, string>;
}

// A person waits for the answer, and nodemailer's own limits run to minutes.
const TIMEOUT_MS = 10_000;

/** Without it, an smtp:// connection falls back to plain text when STARTTLS is missing or stripped. */
function isTlsRequired({ hostname, searchParams }: URL): boolean {
	if (searchParams.has("requireTLS"))
		return searchParams.get("requireTLS") !== "false";
	return ipaddr.IPv4.isValid(hostname)
		? ipaddr.parse(hostname).range() !== "loopback"
		: !["localhost", "[::1]"].includes(hostname);
}

const getTransport = oncePerServer(({ settings }) =>
	createTransport({
		url: settings.SMTP_URL,
		requireTLS: isTlsRequired(new URL(settings.SMTP_URL)),
		connectionTimeout: TIMEOUT_MS,
		greetingTimeout: TIMEOUT_MS,
		socketTimeout: 2 * TIMEOUT_MS,
	}),
);

export async function sendMail(
	context: Context,
	address: string,
	letter: Letter,
): Promise<void> {
	try {
		await getTransport(context).sendMail({
			...letter,
			from: context.settings.MAIL_FROM,
			to: { name: "", address },
		});
	} catch (error) {
		// The error's message can quote the address, so only its codes are logged.
		const { code, command, responseCode } = error as Record<string, unknown>;
		context.log.error({ code, command, responseCode }, "mail not sent");
		if (command === "RCPT TO" && Number(responseCode) >= 500)
			throw invalid("We can't send mail to that address. Check its spelling.");
		throw new ApiError(
			503,
			"mail_failed",
			"We couldn't send the email. Try again in a moment.",
		);
	}
}
