import { describeTimeSince, type Day } from "@lidlift/core/days";
import type { PlayTally } from "@lidlift/core/shelf/play-tallies";
import { plural } from "@lidlift/core/words";

export function describePlays(
	{ playCount, lastPlayedOn }: PlayTally,
	today: Day,
): string {
	if (playCount === 0) return "Never played";
	const count = plural(playCount, "play");
	return lastPlayedOn
		? `${count} · ${describeTimeSince(lastPlayedOn, today)}`
		: count;
}
