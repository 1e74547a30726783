import { randomUUID } from "node:crypto";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { addToDay, today } from "@lidlift/core/days";
import { nightRoutes } from "@lidlift/core/nights/routes";
import { matchFacts } from "@lidlift/core/shelf/filters";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { createApiClient } from "@lidlift/sync/api-client";
import type { SignedInPerson } from "../sign-up";

const LINK_REPLIES = [
	{ name: "Jon", answer: "yes" },
	{ name: "Elif", answer: "yes" },
	{ name: "Noah", answer: "maybe" },
] as const;

async function pickGameIds(person: SignedInPerson): Promise<string[]> {
	const { items } = await person.call(shelfRoutes.getShelf, {});
	return items
		.filter(
			({ game, status }) =>
				status === "owned" &&
				!game.isExpansion &&
				matchFacts(game, { players: 4, maxMinutes: 90 }),
		)
		.slice(0, 3)
		.map(({ game }) => game.id);
}

/** An upcoming night with a friend's reply, three replies without an account, and votes. */
export async function seedSampleNight(
	serverUrl: string,
	host: SignedInPerson,
	friend: SignedInPerson,
): Promise<void> {
	const gameIds = [
		...new Set([...(await pickGameIds(host)), ...(await pickGameIds(friend))]),
	];
	const { guests } = await host.call(collectionRoutes.listGuests, {
		query: {},
	});
	const guestIds = guests
		.filter((guest) => LINK_REPLIES.some(({ name }) => name === guest.name))
		.map((guest) => guest.id);
	const { id, token = "" }: { id: string; token?: string } = await host.call(
		collectionRoutes.createGameNight,
		{
			body: {
				title: "Games at Sam's",
				startsAt: new Date(
					`${addToDay(today(), 6, "day")}T19:30`,
				).toISOString(),
				timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
				place: "Sam's kitchen",
				profileIds: [friend.id],
				guestIds,
				gameIds,
			},
		},
	);
	const votes = gameIds.map((gameId) => ({ gameId, isVoted: true }));
	await friend.call(nightRoutes.replyToNight, {
		params: { id },
		body: { answer: "yes", vote: votes.at(-1) },
	});

	const visitor = createApiClient({ serverUrl });
	for (const [index, reply] of LINK_REPLIES.entries()) {
		const replyKey = randomUUID();
		for (const vote of votes.slice(0, index + 1))
			await visitor.call(nightRoutes.replyThroughLink, {
				params: { token },
				body: { ...reply, replyKey, vote },
			});
	}
}
