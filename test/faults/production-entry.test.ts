import { afterEach, describe, expect, test } from "vitest";
import { catalogRoutes } from "@lidlift/core/catalog/routes";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { healthRoutes } from "@lidlift/core/http/health-routes";
import { membershipRoutes } from "@lidlift/core/membership/routes";
import { scanRoutes } from "@lidlift/core/scan/routes";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { createHousehold, joinHousehold } from "../support/households";
import { renderBoxPhoto, toBlob } from "../support/images";
import { makeMember } from "../support/make-member";
import { catalogGame, logPlay } from "../support/records";
import { useServerProcess } from "../support/use-server-process";
import { startBlockedWrite } from "./support/start-blocked-write";

const server = useServerProcess();

test("grants no membership for a receipt that the local verifier would accept", async () => {
	const person = await server.newPerson();
	await expect(makeMember(person)).rejects.toMatchObject({
		status: 403,
		message: "Memberships are not on sale here",
	});
	expect(await person.call(membershipRoutes.getMembership, {})).toMatchObject({
		active: false,
		onSale: false,
	});
});

test("loads the OCR engine and its language data from the bundle", async () => {
	const member = await server.newPerson();
	await createHousehold(member);
	await server.sql(
		"UPDATE households SET membership_renews_at = now() + interval '1 day' WHERE owner_id = $1",
		[member.id],
	);
	const { candidates } = await member.call(scanRoutes.scanBox, {
		file: toBlob(await renderBoxPhoto("WINGSPAN")),
	});
	expect(candidates[0]?.name).toBe("Wingspan");
});

test("logs no address, code, token, note or search text, even for a failed request", async () => {
	const person = await server.newPerson();
	const game = await catalogGame(person, "Azul");
	const saveNote = (privateNote: string) =>
		person.call(collectionRoutes.updatePersonal, {
			params: { id: game.id },
			body: { privateNote },
		});
	const { inviteCode } = await createHousehold(await server.newPerson());
	await joinHousehold(person, inviteCode);
	await person.call(catalogRoutes.searchGames, {
		query: { q: "confidential" },
	});
	await logPlay(person, game, { notes: "confidential play notes" });
	await saveNote("confidential note");
	// PostgreSQL's error for a violated constraint quotes the row.
	await server.sql(
		"ALTER TABLE personal_game_data ADD CONSTRAINT test_failure CHECK (private_note NOT LIKE '%rejected%')",
	);
	await expect(saveNote("confidential rejected note")).rejects.toMatchObject({
		status: 500,
	});
	await person.call(authRoutes.endSession, {});

	const readLog = () => server.logLines.join("\n");
	await expect.poll(readLog).toContain('"method":"DELETE"');
	expect(readLog()).toContain("test_failure");
	const [storedToken] = person.token.split(".");
	for (const secret of [person.email, storedToken, inviteCode, "confidential"])
		expect(readLog()).not.toContain(secret);
	// Six digits can also occur inside a timestamp or as the process id.
	expect(readLog()).not.toMatch(
		new RegExp(`(?<!"pid":)\\b${server.mailbox.codeFor(person.email)}\\b`),
	);
});

describe("shutdown", () => {
	afterEach(() => server.restart());

	test("exits with code 0 on SIGINT", async () => {
		expect(await server.kill("SIGINT")).toBe(0);
	});

	test("completes an in-flight write before it exits on SIGTERM", async () => {
		const checkHealth = () =>
			server.visitor.call(healthRoutes.checkHealth, {}).catch((error) => error);
		const { lock, result } = await startBlockedWrite(server);

		const exitCode = server.kill("SIGTERM");
		await expect.poll(checkHealth).toMatchObject({ name: "NoConnection" });
		await lock.release();

		expect(await result).toMatchObject({
			participants: [{ guestName: "Jon" }],
		});
		expect(await exitCode).toBe(0);
	});
});
