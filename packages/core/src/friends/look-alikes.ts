import { isSameGame } from "../games/same-game";
import type { Library } from "../library";
import { foldName } from "../names";
import { sittingId } from "../plays/rounds";
import type { Participant, Play } from "../plays/schemas";
import type { PublicProfile } from "../profile/schemas";

interface Names {
	games: Library["games"];
	people: ReadonlyMap<string, PublicProfile>;
}

/** True when one name starts with all the words of the other, as "Ana Silva" and "ana" do. */
function haveMatchingNames(a: string, b: string): boolean {
	const [first, second] = [`${foldName(a)} `, `${foldName(b)} `];
	return first.startsWith(second) || second.startsWith(first);
}

/** Whether `guestName` could refer to the owner of `profile`. */
export function couldBeGuest(
	profile: PublicProfile,
	guestName: string,
): boolean {
	return [profile.displayName, profile.handle].some((name) =>
		haveMatchingNames(name, guestName),
	);
}

function couldBeOnePerson(
	a: Participant,
	b: Participant,
	{ people }: Names,
): boolean {
	if (a.guestName && b.guestName)
		return haveMatchingNames(a.guestName, b.guestName);
	const guestName = a.guestName ?? b.guestName;
	if (guestName === null) return a.profileId === b.profileId;
	const profile = people.get(a.profileId ?? b.profileId ?? "");
	return profile !== undefined && couldBeGuest(profile, guestName);
}

/** An anonymous seat matches anyone: it is what remains when the other logger resolves the duplicate by leaving. */
function haveSamePeople(a: Play, b: Play, names: Names): boolean {
	if (a.participants.length !== b.participants.length) return false;
	const namedSeats = a.participants.filter((seat) => !seat.isAnonymous);
	const candidates = new Set(
		b.participants.filter((seat) => !seat.isAnonymous),
	);
	const wildcardCount = b.participants.length - candidates.size;

	let matchCount = 0;
	for (const seat of namedSeats) {
		const match = [...candidates].find((other) =>
			couldBeOnePerson(seat, other, names),
		);
		if (!match) continue;
		candidates.delete(match);
		matchCount++;
	}
	return matchCount > 0 && matchCount + wildcardCount >= namedSeats.length;
}

function lookAlike(a: Play, b: Play, names: Names): boolean {
	if (a.createdBy === b.createdBy || sittingId(a) === sittingId(b))
		return false;
	const [game, other] = [a, b].map((play) => names.games.get(play.gameId));
	const sameGame =
		a.gameId === b.gameId || (game && other && isSameGame(game, other));
	return Boolean(sameGame) && haveSamePeople(a, b, names);
}

function totalsOf(play: Play): string {
	return String(play.participants.map((seat) => seat.total).sort());
}

/**
 * Pairs each of someone else's plays with a known one of the same game, day and people.
 * No play is paired twice, so of three rounds only the one that both people logged is a double.
 */
export function pairLookAlikes(
	arriving: readonly Play[],
	known: readonly Play[],
	names: Names,
): Map<Play, Play> {
	const unpairedByDay = new Map(
		arriving.map((play) => [play.playedOn, new Set<Play>()]),
	);
	unpairedByDay.delete(null);
	for (const play of known) unpairedByDay.get(play.playedOn)?.add(play);

	const pairs = new Map<Play, Play>();
	for (const needsEqualScores of [true, false]) {
		for (const play of arriving) {
			const unpaired = unpairedByDay.get(play.playedOn);
			if (!unpaired || pairs.has(play)) continue;
			const twin = [...unpaired].find(
				(other) =>
					lookAlike(play, other, names) &&
					(!needsEqualScores || totalsOf(play) === totalsOf(other)),
			);
			if (!twin) continue;
			unpaired.delete(twin);
			pairs.set(play, twin);
		}
	}
	return pairs;
}

export interface LookAlike {
	tagged: Play;
	own: Play;
}

/** Tagged plays that look like one's own, by the id of either play. */
export function findLookAlikes(
	plays: readonly Play[],
	viewerId: string,
	names: Names,
): Map<string, LookAlike> {
	const pairs = pairLookAlikes(
		plays.filter((play) => play.createdBy !== viewerId),
		plays.filter((play) => play.createdBy === viewerId),
		names,
	);
	const byPlayId = new Map<string, LookAlike>();
	for (const [tagged, own] of pairs)
		byPlayId.set(tagged.id, { tagged, own }).set(own.id, { tagged, own });
	return byPlayId;
}
