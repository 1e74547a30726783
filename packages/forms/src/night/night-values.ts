import type { Day } from "@lidlift/core/days";
import type { Game } from "@lidlift/core/games/schemas";
import { nightDetails, type NightDetails } from "@lidlift/core/nights/schemas";
import type { Player } from "@lidlift/core/plays/seats";
import type { ParsedValues } from "../use-record-form";

export type NightValues = {
	title: string;
	/** `day` and `time` ("19:30") are in the device's time zone. */
	day: Day;
	time: string;
	durationMin: number;
	place: string;
	/** Without the host. */
	players: Player[];
	/** Null while the shortlist follows the proposal. */
	games: Game[] | null;
};

export type NightFields = Pick<
	NightDetails,
	"title" | "startsAt" | "durationMin" | "place"
> &
	Pick<NightValues, "players" | "games">;

const detailsSchema = nightDetails.pick({
	title: true,
	startsAt: true,
	durationMin: true,
	place: true,
});

export function parseNightValues({
	day,
	time,
	place,
	players,
	games,
	...values
}: NightValues): ParsedValues<NightValues, NightFields> {
	const { data, error } = detailsSchema.safeParse({
		...values,
		startsAt: new Date(`${day}T${time}:00`).toJSON(),
		place: place.trim() || null,
	});
	if (!error) return { details: { ...data, players, games } };
	return {
		errors: Object.fromEntries(
			error.issues.map(({ path: [field], message }) => [
				field === "startsAt" ? "day" : field,
				message,
			]),
		),
	};
}
