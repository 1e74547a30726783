import { randomUUID } from "node:crypto";
import type { Game } from "@lidlift/core/games/schemas";
import type { Identity, SignedInPerson } from "@lidlift/dev-server/sign-up";
import { createApiClient } from "@lidlift/sync/api-client";
import { endpoints } from "./endpoints";
import { handle } from "./handle";
import { createNetwork } from "./network";
import { openSession } from "./nouns/auth";
import { addCatalogGame, addStarterGames } from "./nouns/catalog";
import { saveProfile } from "./nouns/profile";
import { serve } from "./serve";
import { createWorld } from "./world";

export type FakeServer = ReturnType<typeof createFakeServer>;

/** The API in memory, behind an axios adapter. It can be set to delay, fail, lose replies or refuse. */
export function createFakeServer({ now = () => Date.now() } = {}) {
	const world = createWorld(now);
	const served = [...endpoints];
	const direct = serve(world, served);
	const client = (token: string | null) =>
		createApiClient({ serverUrl: "", getToken: () => token, adapter: direct });
	addStarterGames(world);

	/** As on the real test server: a known email signs in again. The person's own calls meet no fault. */
	function newPerson(who: string | Partial<Identity> = {}): SignedInPerson {
		const handle = `player${world.profiles.size + 1}`;
		const given = typeof who === "string" ? { displayName: who } : who;
		const { email = `${handle}@example.com`, ...names } = {
			handle,
			displayName: handle,
			...given,
		};
		const profile =
			world.profiles.get(world.accounts.get(email) ?? "") ??
			saveProfile(world, email, names);
		const token = openSession(world, email);
		return {
			...client(token),
			...profile,
			email,
			profile: { ...profile },
			token,
		};
	}

	return {
		...createNetwork(direct),
		world,
		newPerson,
		visitor: client(null),
		mailbox: { codeFor: (email: string) => world.codes.get(email)! },
		addGame: (facts: Partial<Game> & { name: string }) =>
			addCatalogGame(world, facts),
		/** Wingspan, Wingspan: European Expansion, Azul, Carcassonne, Pandemic, CATAN, or one that was added. */
		game: (name: string) =>
			[...world.games.values()].find(({ value }) => value.name === name)!.value,
		befriend(one: { id: string }, other: { id: string }) {
			const id = randomUUID();
			world.friendships.set(id, {
				id,
				requesterId: one.id,
				addresseeId: other.id,
				state: "accepted",
			});
		},
		/** Answers one route differently, on this server only. */
		answer: ((route, run) => {
			served.push(handle(route, run));
			return served.at(-1)!;
		}) as typeof handle,
	};
}
