import type { Participant, Play } from "@lidlift/core/plays/schemas";
import { getPlayerNameKey } from "@lidlift/core/plays/seats";
import { createOccurrenceCounter } from "../occurrence-counter";

function indexParticipants({ participants }: Play): Map<string, Participant> {
	const countOccurrence = createOccurrenceCounter();
	return new Map(
		participants.map((participant) => {
			const key = getPlayerNameKey(participant) ?? "anonymous";
			return [`${countOccurrence(key)} ${key}`, participant];
		}),
	);
}

/** Maps the participants of `from` to those of `to` by name. Namesakes and anonymous participants pair in order. */
export function pairParticipants(
	from: Play,
	to: Play,
): Map<Participant, Participant> {
	const targets = indexParticipants(to);
	const pairs = new Map<Participant, Participant>();
	for (const [key, participant] of indexParticipants(from)) {
		const target = targets.get(key);
		if (target) pairs.set(participant, target);
	}
	return pairs;
}
