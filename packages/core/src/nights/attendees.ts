import { guestKey } from "../guests/guest-index";
import type { PublicProfile } from "../profile/schemas";
import type { Answer, Attendee } from "./schemas";

/** An invitation or a reply, as the server knows it. */
export interface Reply {
	id: string;
	profile: PublicProfile | null;
	name: string;
	answer: Answer | null;
	votedGameIds: string[];
	suggestedGameIds: string[];
}

interface ExpectedGuest {
	id: string;
	name: string;
}

export interface NightViewer {
	/** Null for a visitor who has only the link. */
	profileId: string | null;
	friendIds: readonly string[];
}

function getFirstWord(name: string): string {
	return name.split(/\s/, 1).join("");
}

/** "Jon" matches "jon" and "Jon Berg", but "Jon Berg" does not match "Jon Ek". */
function isShortenedName(a: string, b: string): boolean {
	return (
		guestKey(getFirstWord(a)) === guestKey(b) ||
		guestKey(a) === guestKey(getFirstWord(b))
	);
}

/** An expected guest who replied through the link under their name is listed once. */
export function listAttendees(
	hostId: string,
	replies: readonly Reply[],
	expectedGuests: readonly ExpectedGuest[],
): Attendee[] {
	const attendees = replies.map(({ id, name, answer, profile }): Attendee => ({
		id,
		name,
		answer,
		profile,
		isHost: profile?.id === hostId,
		guestId: null,
	}));
	const unanswered: Attendee[] = [];
	for (const guest of expectedGuests) {
		const candidates = attendees.filter(
			({ profile, guestId }) => !profile && !guestId,
		);
		const match =
			candidates.find(({ name }) => guestKey(name) === guestKey(guest.name)) ??
			candidates.find(({ name }) => isShortenedName(name, guest.name));
		if (match) match.guestId = guest.id;
		else
			unanswered.push({
				id: guest.id,
				name: guest.name,
				answer: null,
				profile: null,
				isHost: false,
				guestId: guest.id,
			});
	}
	return [...attendees, ...unanswered];
}

/** Those who said yes, and those who are invited and have yet to answer. */
export function countHeads(attendees: readonly Attendee[]): number {
	return attendees.filter(({ answer }) => answer === "yes" || answer === null)
		.length;
}

/** Everyone but the host gets first names, and only the profiles that they know already. */
export function redactAttendees(
	attendees: Attendee[],
	{ profileId, friendIds }: NightViewer,
): Attendee[] {
	const viewer = attendees.find(({ profile }) => profile?.id === profileId);
	if (viewer?.isHost) return attendees;
	return attendees.map((attendee) => {
		const { profile, isHost, name } = attendee;
		const isKnown =
			isHost || attendee === viewer || friendIds.includes(profile?.id ?? "");
		return {
			...attendee,
			name: getFirstWord(name),
			profile: viewer && isKnown ? profile : null,
			guestId: null,
		};
	});
}

/** "5 coming with Sam · 1 maybe · 2 yet to reply". */
export function describeAttendance(
	attendees: readonly Attendee[],
	hostName: string,
): string {
	const countAnswers = (expected: Answer | null) =>
		attendees.filter(({ answer }) => answer === expected).length;
	const parts: [number, string][] = [
		[countAnswers("yes"), `coming with ${hostName}`],
		[countAnswers("maybe"), "maybe"],
		[countAnswers(null), "yet to reply"],
	];
	return parts
		.filter(([count]) => count > 0)
		.map((part) => part.join(" "))
		.join(" · ");
}
