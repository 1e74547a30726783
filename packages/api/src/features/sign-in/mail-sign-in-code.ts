import { signInLimits } from "@lidlift/core/sign-in/sign-in-limits";
import type { Context } from "../../context";
import { sendMail, type Letter } from "../../mail/send-mail";
import { rateLimit } from "../../rate-limits/rate-limit";
import { authOf } from "./auth";
import { grantAttempts } from "./code-attempts";

const ADVICE = `It works once, for ${signInLimits.codeMinutes} minutes. If you didn't ask for it, you can ignore this email.`;

function createLetter(code: string): Letter {
	return {
		subject: `${code} is your Lidlift code`,
		text: `Enter this code to sign in to Lidlift:\n\n${code}\n\n${ADVICE}\n`,
		html: `<div style="font: 16px/1.5 system-ui, sans-serif; max-width: 420px; padding: 24px">
<p>Enter this code to sign in to <strong>Lidlift</strong>:</p>
<p style="font: bold 36px ui-monospace, monospace; letter-spacing: 6px; margin: 24px 0">${code}</p>
<p style="font-size: 14px">${ADVICE}</p>
</div>`,
	};
}

const { codesPerHour, peoplePerClient } = signInLimits;

const codesByClient = rateLimit({
	name: "codes-by-client",
	times: codesPerHour * peoplePerClient,
	perMinutes: 60,
	excess: "Too many codes were asked for from this network",
});

const codesByAddress = rateLimit({
	name: "codes-by-address",
	times: codesPerHour,
	perMinutes: 60,
	excess: `An address gets at most ${codesPerHour} codes an hour`,
});

/** Takes a lock on `email`: concurrent createVerificationOTP calls for one address fail with a unique violation. */
function createSignInCode(context: Context, email: string): Promise<string> {
	return context.db.runExclusive(`sign-in-code:${email}`, () =>
		authOf(context).api.createVerificationOTP({
			body: { email, type: "sign-in" },
		}),
	);
}

export async function mailSignInCode(
	context: Context,
	client: string,
	email: string,
): Promise<void> {
	await codesByClient.spend(context, client);
	await codesByAddress.spend(context, email);
	const code = await createSignInCode(context, email);
	try {
		await sendMail(context, email, createLetter(code));
	} catch (error) {
		// A mail outage should not lock the person out for the hour after it.
		await codesByAddress.refund(context, email);
		throw error;
	}
	await grantAttempts(context, client, email);
}
