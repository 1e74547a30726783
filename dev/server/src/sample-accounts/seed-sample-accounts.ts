import { collectionRoutes } from "@lidlift/core/collection-routes";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { playRoutes } from "@lidlift/core/plays/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import type { Database } from "@lidlift/db/database";
import { signUp, type SignedInPerson } from "../sign-up";
import { createDice } from "./dice";
import { readSampleCatalog, type SampleCatalog } from "./sample-catalog";
import { seedSampleChallenges } from "./sample-challenges";
import { seedSampleCompany } from "./sample-company";
import { seedSampleCopies } from "./sample-copies";
import { seedSampleNight } from "./sample-night";
import { samplePeople, type SamplePerson } from "./sample-people";
import { samplePlays } from "./sample-plays";
import { seedSampleRulebook } from "./sample-rulebook";
import { sampleShelf } from "./sample-shelf";

type Server = Parameters<typeof signUp>[0] & { db: Database };
type Person = SamplePerson & SignedInPerson;

async function fillAccount(
	person: Person,
	everyone: Person[],
	catalog: SampleCatalog,
): Promise<void> {
	const dice = createDice(everyone.indexOf(person) + 1);
	const ownedIds = new Set<string>();
	const items = sampleShelf(person, catalog, dice);
	for (const { addition, opinion } of items) {
		const params = { id: addition.gameId };
		await person.call(shelfRoutes.addToShelf, { body: addition });
		if (opinion)
			await person.call(collectionRoutes.updatePersonal, {
				params,
				body: opinion,
			});
		if (addition.status === "owned") ownedIds.add(addition.gameId);
	}
	const friendIds = everyone
		.filter(
			(other) =>
				person.befriends.includes(other.handle) &&
				other.befriends.includes(person.handle),
		)
		.map(({ id }) => id);
	for (const body of samplePlays(
		{ ...person, friendIds, ownedIds },
		catalog,
		dice,
	))
		await person.call(playRoutes.createPlay, { body });
	await seedSampleCopies(
		person,
		items.map(({ addition }) => addition),
		dice,
	);
}

/** Seeding creates a year's tag notifications at once. This keeps only the latest of `profileId`. */
async function deleteOldTagNotifications(
	{ models }: Database,
	profileId: string,
): Promise<void> {
	const notifications = await models.Notification.findAll({
		where: { profileId, kind: "playTag" },
		order: [["createdAt", "DESC"]],
		offset: 1,
	});
	await models.Notification.destroy({
		where: { id: notifications.map(({ id }) => id) },
	});
}

/** Fills a database that has no accounts yet, through the same routes as the app. */
export async function seedSampleAccounts(server: Server): Promise<void> {
	if (await server.db.models.Profile.count()) return;
	const catalog = await readSampleCatalog(server.db);
	const everyone = await Promise.all(
		samplePeople.map(async ({ email, handle, displayName, ...habits }) => ({
			...habits,
			...(await signUp(server, { email, handle, displayName })),
		})),
	);
	// Crossed requests accept each other.
	for (const person of everyone)
		for (const handle of person.befriends)
			await person.call(friendRoutes.sendFriendRequest, { body: { handle } });
	await Promise.all(
		everyone.map((person) => fillAccount(person, everyone, catalog)),
	);
	for (const { id } of everyone) await deleteOldTagNotifications(server.db, id);
	const [firstPerson, secondPerson] = everyone;
	if (firstPerson && secondPerson) {
		await seedSampleCompany(firstPerson, secondPerson.id, catalog);
		await seedSampleNight(server.url, firstPerson, secondPerson);
	}
	if (firstPerson) await seedSampleChallenges(firstPerson);
	if (firstPerson) await seedSampleRulebook(firstPerson);
}
