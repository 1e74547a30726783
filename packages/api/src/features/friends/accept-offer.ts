import { pairLookAlikes } from "@lidlift/core/friends/look-alikes";
import { notFound } from "@lidlift/core/http/api-error";
import { occupantField } from "@lidlift/core/plays/participant-records";
import { takeSeat } from "@lidlift/core/plays/play-records";
import type { Play } from "@lidlift/core/plays/schemas";
import type { Database } from "@lidlift/db/database";
import type { PlayOfferRow } from "@lidlift/db/models/friend-models";
import { readGames } from "../games/repository";
import { PLAY_COLUMNS } from "../plays/repository";
import { visiblePlays } from "../visibility/repository";
import { findOpenSeats, type OpenSeat } from "./offers";

function readPlays(
	db: Database,
	narrowing: string,
	bind: Record<string, unknown>,
): Promise<Play[]> {
	return db.query<Play>(
		`SELECT ${PLAY_COLUMNS} FROM (${visiblePlays(narrowing)}) p`,
		bind,
	);
}

function byId<Thing extends { id: string }>(
	things: Thing[],
): Map<string, Thing> {
	return new Map(things.map((thing) => [thing.id, thing]));
}

/** The ids of the offered plays that the friend's history already holds in another's words. */
async function findDoubles(
	db: Database,
	offer: PlayOfferRow,
	seats: OpenSeat[],
): Promise<Set<string>> {
	const seatIds = new Map(seats.map((seat) => [seat.playId, seat.seatId]));
	const playIds = [...seatIds.keys()];
	const known = await readPlays(
		db,
		"AND p.sort_day IN (SELECT played_on FROM plays WHERE id = ANY ($playIds::uuid[]))",
		{ viewerId: offer.friendId, playIds },
	);
	const offered = await readPlays(
		db,
		"AND p.id = ANY ($playIds::uuid[]) AND p.played_on = ANY ($days::date[])",
		{
			viewerId: offer.loggerId,
			playIds,
			days: [...new Set(known.map((play) => play.playedOn))],
		},
	);
	const plays = [...known, ...offered];
	const profileIds = plays.flatMap((play) =>
		play.participants.flatMap((seat) => seat.profileId ?? []),
	);
	const people = await db.models.Profile.findAll({
		where: { id: [...new Set(profileIds)] },
		transaction: db.transaction,
	});
	const games = await readGames(db, offer.friendId, [
		...new Set(plays.map((play) => play.gameId)),
	]);
	const pairs = pairLookAlikes(
		offered.map((play) => takeSeat(play, seatIds.get(play.id), offer.friendId)),
		known,
		{ games: byId(games), people: byId(people) },
	);
	return new Set([...pairs.keys()].map((play) => play.id));
}

async function seatFriend(
	db: Database,
	{ loggerId, friendId }: PlayOfferRow,
	seats: OpenSeat[],
): Promise<void> {
	const taken = seats.map((seat) => ({
		...seat,
		stamp: { [occupantField(seat.seatId)]: Date.now() },
	}));
	await db.query(
		`WITH taken AS (
			SELECT * FROM jsonb_to_recordset($taken) AS given ("playId" uuid, "seatId" uuid, stamp jsonb)
		), seated AS (
			UPDATE play_participants SET profile_id = $friendId, tagged_by = $loggerId, guest_name = NULL, hides_notes = true
			FROM taken WHERE play_id = "playId" AND id = "seatId"
		)
		UPDATE plays SET revision = revision + 1, stamps = stamps || stamp FROM taken WHERE id = "playId"`,
		{ loggerId, friendId, taken: JSON.stringify(taken) },
	);
}

export function acceptOffer(
	database: Database,
	viewerId: string,
	id: string,
): Promise<{ added: number; alreadyLogged: number }> {
	return database.inTransaction(async (db) => {
		const mine = {
			where: { id, friendId: viewerId },
			transaction: db.transaction,
		};
		const offer = await db.models.PlayOffer.findOne(mine);
		if (!offer) throw notFound("Offer");
		// These are the logger's plays, so this takes a turn among the logger's own edits.
		await db.query("SELECT FROM profiles WHERE id = $id FOR NO KEY UPDATE", {
			id: offer.loggerId,
		});
		if ((await db.models.PlayOffer.destroy(mine)) === 0)
			throw notFound("Offer");

		const offered = new Set(offer.playIds);
		const seats = (await findOpenSeats(db, offer)).filter((seat) =>
			offered.has(seat.playId),
		);
		const doubles = await findDoubles(db, offer, seats);
		await seatFriend(
			db,
			offer,
			seats.filter((seat) => !doubles.has(seat.playId)),
		);
		return { added: seats.length - doubles.size, alreadyLogged: doubles.size };
	});
}
