import { collectionRoutes } from "@lidlift/core/collection-routes";
import { addToDay, today } from "@lidlift/core/days";
import { playRoutes } from "@lidlift/core/plays/routes";
import { PLAIN_SCORE } from "@lidlift/core/plays/scores";
import type { SignedInPerson } from "../sign-up";
import type { SampleCatalog } from "./sample-catalog";

const CAMPAIGN_ROLES = ["Brute", "Spellweaver", "Scoundrel", "Tinkerer"];

/** Oldest first, a week apart. */
const CAMPAIGN_PLAYS = [
	{ variant: "Scenario 1", isWon: true, notes: "Everyone bought a potion." },
	{
		variant: "Scenario 2",
		isWon: false,
		notes: "Ran out of cards in the last room. Rest less.",
	},
	{ variant: "Scenario 2", isWon: true, notes: null },
	{
		variant: "Scenario 3",
		isWon: true,
		notes: "Maya levels up before the next one. Jon owes the party 10 gold.",
	},
];

/** The host's total and the bot's. */
const SOLO_TOTALS = [
	[88, 79],
	[71, 83],
	[94, 76],
] as const;

async function seedGroupAndCampaign(
	host: SignedInPerson,
	friendId: string,
	catalog: SampleCatalog,
): Promise<void> {
	const { guests } = await host.call(collectionRoutes.listGuests, {
		query: {},
	});
	const profileIds = [host.id, friendId];
	const guestIds = guests
		.filter(({ name }) => ["Jon", "Elif"].includes(name))
		.map(({ id }) => id);
	await host.call(collectionRoutes.createGroup, {
		body: { name: "Thursday night", profileIds, guestIds },
	});

	const gameId = catalog.named("Gloomhaven").id;
	const campaign = await host.call(collectionRoutes.createCampaign, {
		body: { name: "The Lantern Company", gameId, profileIds, guestIds },
	});
	const players = [
		...profileIds.map((profileId) => ({ profileId })),
		...guestIds.map((guestId) => ({ guestId })),
	];
	for (const [index, { isWon, ...fields }] of CAMPAIGN_PLAYS.entries())
		await host.call(playRoutes.createPlay, {
			body: {
				...fields,
				gameId,
				campaignId: campaign.id,
				playedOn: addToDay(today(), 7 * (index - CAMPAIGN_PLAYS.length), "day"),
				rule: "cooperative",
				nobodyWon: !isWon,
				participants: players.map((player, playerIndex) => ({
					...player,
					role: CAMPAIGN_ROLES[playerIndex],
					isWinner: isWon,
				})),
			},
		});
}

async function seedBotPlays(
	host: SignedInPerson,
	catalog: SampleCatalog,
): Promise<void> {
	const bot = await host.call(collectionRoutes.createGuest, {
		body: { name: "Automa", isBot: true },
	});
	for (const [index, [hostTotal, botTotal]] of SOLO_TOTALS.entries())
		await host.call(playRoutes.createPlay, {
			body: {
				gameId: catalog.named("Wingspan").id,
				playedOn: addToDay(today(), -30 * (index + 1), "day"),
				tags: ["solo"],
				participants: [
					{
						profileId: host.id,
						categoryScores: { [PLAIN_SCORE]: hostTotal },
						isWinner: hostTotal > botTotal,
					},
					{
						guestId: bot.id,
						categoryScores: { [PLAIN_SCORE]: botTotal },
						isWinner: botTotal > hostTotal,
					},
				],
			},
		});
}

/** Gives `host` a saved group, a campaign with that group, and solo plays against a bot. */
export async function seedSampleCompany(
	host: SignedInPerson,
	friendId: string,
	catalog: SampleCatalog,
): Promise<void> {
	await seedGroupAndCampaign(host, friendId, catalog);
	await seedBotPlays(host, catalog);
}
