import { grantMembership } from "@lidlift/api/features/membership/grant-membership";
import { day } from "@lidlift/core/field-schemas";
import { runWithDatabase } from "./run-with-database";

async function runGrant([email, date, ...extra]: string[]): Promise<string> {
	const lastDay = day.safeParse(date).data;
	if (!email || !lastDay || extra.length > 0)
		throw new Error(
			"Give an address and a valid date: npm run membership:grant -- EMAIL YYYY-MM-DD",
		);
	const outcome = await runWithDatabase((db) =>
		grantMembership(db, email, lastDay),
	);
	return outcome === "granted"
		? `The household of ${email} has a membership through ${lastDay} (UTC).`
		: `The grant to the household of ${email} has ended.`;
}

try {
	console.log(await runGrant(process.argv.slice(2)));
} catch (error) {
	console.error(`Nothing was granted. ${(error as Error).message}`);
	process.exitCode = 1;
}
