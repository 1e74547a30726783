import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface Mail {
	to: string;
	subject: string;
	text: string;
	html: string;
	/** Each header as sent, with its name. */
	headerLines: string[];
	receivedAt: Date;
}

export interface Mailbox {
	smtpUrl: string;
	/** Newest first. A mail is here by the time its sender is told that it was sent. */
	mails: Mail[];
	/** The sign-in code in the latest mail to an address. */
	codeFor(address: string): string;
	close(): Promise<void>;
}

/** An SMTP server that keeps what it is given, and delivers nothing. */
export async function startMailbox(): Promise<Mailbox> {
	const mails: Mail[] = [];
	const smtp = new SMTPServer({
		disabledCommands: ["AUTH", "STARTTLS"],
		disableReverseLookup: true,
		greetingDelay: 0,
		closeTimeout: 100,
		onData(stream, { envelope }, done) {
			simpleParser(stream).then((parsed) => {
				const mail = {
					subject: parsed.subject ?? "",
					text: parsed.text ?? "",
					html: parsed.html || "",
					headerLines: parsed.headerLines.map(({ line }) => line),
					receivedAt: new Date(),
				};
				for (const { address } of envelope.rcptTo)
					mails.unshift({ ...mail, to: address });
				done();
			}, done);
		},
	});
	// A sender that hangs up is no fault of the mailbox.
	smtp.on("error", () => {});
	const listener = smtp.listen(0, "127.0.0.1");
	await once(listener, "listening");

	return {
		smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
		mails,
		codeFor(address) {
			const mail = mails.find(({ to }) => to === address.toLowerCase());
			const code = mail?.subject.match(/\d{6}/)?.[0];
			if (!code) throw new Error(`No code was mailed to ${address}`);
			return code;
		},
		close: () => new Promise((resolve) => smtp.close(resolve)),
	};
}
