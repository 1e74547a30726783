import { guestKey } from "../guests/guest-index";
import { limits } from "../limits";
import { foldName } from "../names";
import type { Profile } from "../profile/schemas";
import type { SourceParticipant, SourcePlay } from "./batch";
import {
	MAX_LISTED_PEOPLE,
	type MappingChoices,
	type NameMerge,
} from "./mapping-schemas";
import type { ImportProblem, PreviewPerson } from "./preview-schemas";

export type Importer = Pick<Profile, "displayName" | "handle">;

export const DEFAULT_OWN_NAME = "Me";
export const UNKNOWN_PLAYER: ImportProblem = {
	code: "unknown_player",
	message:
		"Which player are you? This file doesn't say, and your wins depend on it.",
};

const WORDS_FOR_ME = [
	"me",
	"myself",
	"i",
	"us",
	"ich",
	"moi",
	"yo",
	"io",
	"ik",
];
const MAX_COUNTED_PEOPLE = 20_000;

/** The one of `playerNames` that is a word for "me", or the importer's name, handle or first name. */
export function guessMe(
	playerNames: string[],
	{ displayName, handle }: Importer,
): string | null {
	const byName = new Map(playerNames.map((name) => [foldName(name), name]));
	const fullName = foldName(displayName);
	// Among other initials, "I" is one too.
	const hasInitials =
		playerNames.filter((name) => name.length === 1).length > 1;
	const candidates = [
		...(hasInitials ? [] : WORDS_FOR_ME),
		fullName,
		foldName(handle),
		...fullName.split(" ", 1),
	];
	return candidates.map((name) => byName.get(name)).find(Boolean) ?? null;
}

/** Applies a mapping's `me` and `merges` to the plays of any source, and counts each person's plays and wins. */
export class PeopleResolver {
	private readonly me: MappingChoices["me"];
	private readonly merges: Map<string, NameMerge>;
	private readonly people = new Map<string, PreviewPerson>();

	/** With `me` undefined, the source's own mark applies. */
	constructor({ me, merges = [] }: MappingChoices = {}) {
		this.me = me;
		this.merges = new Map(merges.map((merge) => [guestKey(merge.name), merge]));
	}

	/** Equal for names that are merged. */
	getPersonKey(name: string): string {
		return guestKey(this.merges.get(guestKey(name))?.into ?? name);
	}

	/** Keeps the number and order of `play.participants`. */
	resolvePlay(play: SourcePlay): SourcePlay {
		if (this.me === undefined && this.merges.size === 0) return play;
		const usedKeys = new Set(
			play.participants.map(({ name }) => guestKey(name ?? "")),
		);
		const participants = play.participants.map((participant) => {
			const merge = this.merges.get(guestKey(participant.name ?? ""));
			const isRenamed = merge && guestKey(merge.into) !== guestKey(merge.name);
			// Two participants of one play are two people, whatever the merges say.
			if (!merge || (isRenamed && usedKeys.has(guestKey(merge.into))))
				return this.markMe(participant);
			usedKeys.add(guestKey(merge.into));
			return this.markMe({
				...participant,
				name: merge.into,
				guestId: merge.guestId,
			});
		});
		return { ...play, participants };
	}

	countPlay({ participants, unfinished }: SourcePlay): void {
		for (const { who, name, isWinner } of participants) {
			const isMe = who === "me";
			const label =
				name?.trim().slice(0, limits.nameLength) ||
				(isMe ? DEFAULT_OWN_NAME : "");
			if (who === "anonymous" || !label) continue;
			const key = isMe ? who : guestKey(label);
			const person = this.people.get(key) ?? {
				name: label,
				isMe,
				playCount: 0,
				winCount: 0,
			};
			person.playCount += 1;
			if (isWinner && !unfinished) person.winCount += 1;
			if (isMe || this.people.size < MAX_COUNTED_PEOPLE)
				this.people.set(key, person);
		}
	}

	/** The importer first, then by play count descending. */
	listPeople(): PreviewPerson[] {
		return [...this.people.values()]
			.sort(
				(a, b) => Number(b.isMe) - Number(a.isMe) || b.playCount - a.playCount,
			)
			.slice(0, MAX_LISTED_PEOPLE);
	}

	private markMe(participant: SourceParticipant): SourceParticipant {
		if (this.me === undefined || participant.who === "anonymous")
			return participant;
		const name =
			participant.name || (participant.who === "me" ? DEFAULT_OWN_NAME : "");
		const isMe =
			this.me !== null && guestKey(name) === this.getPersonKey(this.me);
		return isMe === (participant.who === "me")
			? participant
			: { ...participant, name, who: isMe ? "me" : "guest" };
	}
}
