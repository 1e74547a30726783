import { afterAll, beforeAll, expect, test } from "vitest";
import type { Context } from "@lidlift/api/context";
import { sendMail } from "@lidlift/api/mail/send-mail";
import {
	startMailbox,
	type Mailbox,
} from "@lidlift/dev-server/mailbox/start-mailbox";
import { createLog } from "@lidlift/server/create-log";
import { countOutcomes } from "../support/count-outcomes";

/** Reaches the local mailbox, but is outside the loopback range. */
const NON_LOOPBACK_HOST = "0.0.0.0";

let mailbox: Mailbox;
beforeAll(async () => {
	mailbox = await startMailbox();
});
afterAll(() => mailbox.close());

test.for([
	{ host: "127.0.0.1", query: "", expected: "ok" },
	{ host: "127.0.0.1", query: "?requireTLS=true", expected: "mail_failed" },
	{ host: NON_LOOPBACK_HOST, query: "", expected: "mail_failed" },
	{ host: NON_LOOPBACK_HOST, query: "?requireTLS=false", expected: "ok" },
])(
	"returns $expected for a server without STARTTLS at $host with query $query",
	async ({ host, query, expected }) => {
		const context = {
			settings: {
				SMTP_URL: `smtp://${host}:${new URL(mailbox.smtpUrl).port}${query}`,
				MAIL_FROM: "hello@lidlift.test",
			},
			log: createLog({ write: () => {} }),
		} as Context;
		const sending = sendMail(context, "ana@example.com", {
			subject: "Code",
			text: "123456",
			html: "123456",
		});
		expect(await countOutcomes([sending])).toEqual({ [expected]: 1 });
	},
);
