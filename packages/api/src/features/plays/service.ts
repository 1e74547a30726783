import { randomUUID } from "node:crypto";
import {
	cannotTag,
	idTaken,
	leftThePlay,
	notYourPlay,
} from "@lidlift/core/edits/errors";
import { openLedger } from "@lidlift/core/edits/field-timestamps";
import { notFound } from "@lidlift/core/http/api-error";
import {
	buildPlay,
	changePlay,
	newlyTagged,
	type PlayChange,
	type PlayInput,
} from "@lidlift/core/plays/play-records";
import type { Play } from "@lidlift/core/plays/schemas";
import type { Database } from "@lidlift/db/database";
import type { PlayRow } from "@lidlift/db/models/play";
import type { Edit } from "../edits/apply-once";
import { requireVisibleGame, requireVisibleGames } from "../games/repository";
import { areAllFriends } from "../visibility/repository";
import { lockPlay, revisePlay, saveSeats, type StoredPlay } from "./repository";

async function withVisibleGames<
	Input extends Pick<PlayChange, "gameId" | "expansionIds">,
>({ db, viewer }: Edit, input: Input): Promise<Input> {
	const game =
		input.gameId && (await requireVisibleGame(db, viewer, input.gameId));
	const expansions =
		input.expansionIds &&
		(await requireVisibleGames(db, viewer, input.expansionIds));
	return {
		...input,
		...(game && { gameId: game.id }),
		...(expansions && { expansionIds: expansions.map(({ id }) => id) }),
	};
}

async function checkNewTags(
	db: Database,
	play: Play,
	before?: Play,
): Promise<void> {
	const profileIds = newlyTagged(play, before);
	if (profileIds.length === 0) return;
	if (!(await areAllFriends(db, play.createdBy, profileIds))) throw cannotTag();
	const departures = await db.models.PlayDeparture.count({
		where: { playId: play.id, profileId: profileIds },
		transaction: db.transaction,
	});
	if (departures > 0) throw leftThePlay();
}

function columnsOf({
	participants,
	photoUrl,
	loggedAt,
	...columns
}: Play): Pick<PlayRow, keyof typeof columns | "loggedAt"> {
	return { ...columns, loggedAt: new Date(loggedAt) };
}

export async function createPlay(edit: Edit, input: PlayInput): Promise<Play> {
	const { db, viewer, stamp } = edit;
	if (input.id) {
		await db.lock(`play:${input.id}`);
		const existing = await lockPlay(db, input.id);
		if (existing?.play.createdBy === viewer.id) return existing.play;
		if (existing) throw idTaken();
	}
	const logger = { profileId: viewer.id, stamp };
	const play = buildPlay(
		await withVisibleGames(edit, input),
		logger,
		randomUUID,
	);
	await checkNewTags(db, play);
	await db.models.Play.create(columnsOf(play), { transaction: db.transaction });
	await saveSeats(db, play);
	return play;
}

export async function updatePlay(
	edit: Edit,
	id: string,
	change: PlayChange,
): Promise<void> {
	const { db } = edit;
	const visibleChange = await withVisibleGames(edit, change);
	const { play, stamps } = await lockOwnPlay(edit, id);
	const ledger = openLedger(stamps, edit.stamp);
	const changed = changePlay(play, visibleChange, ledger);
	await checkNewTags(db, changed, play);
	await saveSeats(db, changed);
	await revisePlay(db, id, { ...columnsOf(changed), stamps: ledger.stamps });
}

export async function setPlayDeleted(
	edit: Edit,
	id: string,
	deleted: boolean,
): Promise<void> {
	const { stamps } = await lockOwnPlay(edit, id);
	const ledger = openLedger(stamps, edit.stamp);
	if (ledger.claim("deleted"))
		await revisePlay(edit.db, id, { deleted, stamps: ledger.stamps });
}

export async function lockOwnPlay(
	{ db, viewer }: Edit,
	id: string,
): Promise<StoredPlay> {
	const stored = await lockPlay(db, id);
	if (stored?.play.createdBy === viewer.id) return stored;
	const isTagged = stored?.play.participants.some(
		(seat) => seat.profileId === viewer.id,
	);
	throw isTagged ? notYourPlay() : notFound("Play");
}
