import { signInLimits } from "@lidlift/core/sign-in/sign-in-limits";
import type { Letter } from "../../mail/send-mail";

const ADVICE = `It works once, for ${signInLimits.codeMinutes} minutes. If you didn't ask for it, you can ignore this email.`;

export function codeLetter(code: string): Letter {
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
