import { randomUUID } from "node:crypto";
import fc from "fast-check";
import type { Game } from "@lidlift/core/games/schemas";
import type { Library } from "@lidlift/core/library";
import type { TestApp } from "./test-device";

/** What the person did and saw, kept apart from the code under test. */
export function createDiary() {
	return {
		loggedIds: new Set<string>(),
		deletedIds: new Set<string>(),
		restoredIds: new Set<string>(),
		guests: [] as { playId: string; name: string }[],
		tags: [] as string[],
		/** For each text field: every value written, and every value that someone saw and wrote over. */
		texts: new Map<string, { written: string[]; replaced: unknown[] }>(),
	};
}
export type Diary = ReturnType<typeof createDiary>;

interface Scene {
	app: TestApp;
	library: Library;
	/** The first is never removed or linked to, so its tags and note can be followed. */
	games: Game[];
	diary: Diary;
	/** Unique to the edit. */
	word: string;
	pick<Item>(items: Iterable<Item>): Item | undefined;
}

const DAYS = ["2025-12-31", "2026-01-01", "2026-01-15", "2026-02-01"];

function noteText({ diary, word }: Scene, id: string, seen: unknown) {
	const { written = [], replaced = [] } = diary.texts.get(id) ?? {};
	diary.texts.set(id, {
		written: [...written, word],
		replaced: [...replaced, seen],
	});
}

const ownGame = ({ library, pick }: Scene) =>
	pick(
		[...library.games.values()]
			.filter((game) => game.isMine)
			.sort((a, b) => a.name.localeCompare(b.name)),
	);

const edits = {
	async logPlay(scene) {
		const { app, games, diary, word, pick } = scene;
		const id = randomUUID();
		const gameId = pick([...games, ownGame(scene)])?.id ?? games[0]!.id;
		const participants = [
			{ guestName: word, categoryScores: { Birds: 0.1, Eggs: 0.2 } },
		];
		await app.edit(
			"createPlay",
			{ body: { id, gameId, playedOn: pick(DAYS)!, participants } },
			{ games },
		);
		diary.loggedIds.add(id);
	},
	async writePlayNotes(scene) {
		const play = scene.pick(scene.library.plays);
		if (!play) return;
		await scene.app.edit("updatePlay", {
			params: play,
			body: { notes: scene.word },
		});
		noteText(scene, play.id, play.notes);
	},
	async moveAndScorePlay({ app, library, word, pick }) {
		const play = pick(library.plays);
		if (!play) return;
		const participants = [
			{
				id: play.participants[0]!.id,
				isWinner: true,
				categoryScores: { [word]: 5 },
			},
		];
		await app.edit("updatePlay", {
			params: play,
			body: { playedOn: pick(DAYS), participants },
		});
	},
	async seatGuest({ app, library, diary, word, pick }) {
		const play = pick(library.plays);
		if (!play) return;
		await app.edit("updatePlay", {
			params: play,
			body: { participants: [{ id: randomUUID(), guestName: word }] },
		});
		diary.guests.push({ playId: play.id, name: word });
	},
	async deletePlayAndMaybeUndo({ app, library, diary, pick }) {
		const play = pick(library.plays);
		if (!play) return;
		await app.edit("deletePlay", { params: play });
		diary.deletedIds.add(play.id);
		if (pick([true, false])) return;
		await app.edit("restorePlay", { params: play }, { play });
		diary.restoredIds.add(play.id);
	},
	async tagFirstGame({ app, library, games, diary, word }) {
		const gameId = games[0]!.id;
		await (library.shelf.has(gameId)
			? app.edit("updateShelf", {
					body: { gameIds: [gameId], addTags: [word] },
				})
			: app.edit("addToShelf", { body: { gameId, tags: [word] } }, { games }));
		diary.tags.push(word);
	},
	async noteFirstGame(scene) {
		const { app, library, games, word } = scene;
		const { id } = games[0]!;
		await app.edit(
			"updatePersonal",
			{ params: { id }, body: { privateNote: word } },
			{ games },
		);
		noteText(scene, id, library.personal.get(id)?.privateNote);
	},
	async addOrRemoveGame({ app, library, games, pick }) {
		const gameId = pick(games.slice(1))!.id;
		const status = pick(["owned", "owned", "wishlist"] as const);
		if (!library.shelf.has(gameId))
			return app.edit(
				"addToShelf",
				{ body: { gameId, status, tags: ["new"] } },
				{ games },
			);
		await app.edit("updateShelf", {
			body: { gameIds: [gameId], removed: true },
		});
		if (status === "wishlist")
			await app.edit("updateShelf", {
				body: { gameIds: [gameId], removed: false },
			});
	},
	renameTag: ({ app, word }) =>
		app.edit("renameTag", { body: { from: "new", to: word } }),
	async enterGame({ app, word }) {
		const id = randomUUID();
		await app.edit("createGame", { body: { id, name: word } });
		await app.edit("addToShelf", { body: { gameId: id, tags: ["new"] } });
		await app.edit("updatePersonal", { params: { id }, body: { rating: 6 } });
	},
	async changeOrLinkGame(scene) {
		const { app, games, word, pick } = scene;
		const params = ownGame(scene);
		const target = pick([undefined, ...games.slice(1)]);
		if (!params) return;
		await (target
			? app.edit("linkGame", { params, body: { gameId: target.id } }, { games })
			: app.edit("updateGame", {
					params,
					body: { name: word, minPlayers: 2 },
				}));
	},
} satisfies Record<string, (scene: Scene) => Promise<void>>;

interface RandomEdit {
	edit: keyof typeof edits;
	choice: number;
}

export const anyEdit: fc.Arbitrary<RandomEdit> = fc.record({
	edit: fc.constantFrom(...(Object.keys(edits) as RandomEdit["edit"][])),
	choice: fc.nat(59),
});

export function makeEdit(
	{ edit, choice }: RandomEdit,
	scene: Omit<Scene, "library" | "pick">,
) {
	const pick = <Item>([...items]: Iterable<Item>) =>
		items[choice % items.length];
	return edits[edit]({ ...scene, library: scene.app.library(), pick });
}
