import type { Library } from "../library";
import { profilePlayer, toGuestPlayer, type Player } from "../plays/seats";

const MAX_PLAY_DAY_COUNT = 100;
/** A play day counts this much of the next newer one, so last night's company outranks last month's regulars. */
const DECAY_PER_PLAY_DAY = 0.6;

/** By profile id or guest id. A day counts once, however many plays it had. `plays` must be newest first. */
function computeRecencyScores(plays: Library["plays"]): Map<string, number> {
	const scores = new Map<string, number>();
	const countedIds = new Set<string>();
	let dayIndex = 0;
	for (const [index, { participants, playedOn }] of plays.entries()) {
		for (const { profileId, guestId } of participants) {
			const id = profileId ?? guestId;
			if (!id || countedIds.has(id)) continue;
			countedIds.add(id);
			scores.set(id, (scores.get(id) ?? 0) + DECAY_PER_PLAY_DAY ** dayIndex);
		}
		if (plays[index + 1]?.playedOn === playedOn) continue;
		countedIds.clear();
		if (++dayIndex === MAX_PLAY_DAY_COUNT) break;
	}
	return scores;
}

/** The viewer, then all their friends and guests, with recent company first. */
export function listRecentPlayers({
	account,
	plays,
	people,
	guests,
}: Pick<Library, "account" | "plays" | "people" | "guests">): Player[] {
	const scores = computeRecencyScores(plays);
	const getScore = ({ profileId, guestId }: Player) =>
		scores.get(profileId ?? guestId ?? "") ?? 0;
	const others = [
		...[...people.values()]
			.filter(({ isFriend }) => isFriend)
			.map(({ id }) => profilePlayer(id)),
		...[...guests.values()].map(toGuestPlayer),
	];
	return [
		profilePlayer(account.profile.id),
		...others.sort((a, b) => getScore(b) - getScore(a)),
	];
}
