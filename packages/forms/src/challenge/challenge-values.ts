import {
	challenges,
	type ChallengeFields,
} from "@lidlift/core/challenges/collection";
import { getDefaultName } from "@lidlift/core/challenges/describe-challenge";
import { parsePrice } from "@lidlift/core/csv/price-cells";
import { formatDecimal } from "@lidlift/core/formats";
import type { ParsedValues } from "../use-record-form";

export type TargetField = "gameCount" | "playCount" | "costPerPlay";

/** The numbers are text, so that they stay as typed. An empty name stands for the default name. */
export type ChallengeValues = Omit<ChallengeFields, TargetField> &
	Record<TargetField, string>;

export function toChallengeValues(
	fields: ChallengeFields,
	currency: string | null,
): ChallengeValues {
	const { name, gameCount, playCount, costPerPlay } = fields;
	return {
		...fields,
		name: name === getDefaultName(fields, currency) ? "" : name,
		gameCount: String(gameCount),
		playCount: String(playCount),
		costPerPlay: formatDecimal(
			costPerPlay,
			Number.isInteger(costPerPlay) ? 0 : 2,
		),
	};
}

export function parseChallengeValues(
	values: ChallengeValues,
	currency: string | null,
): ParsedValues<ChallengeValues, ChallengeFields> {
	const parseNumber = (text: string) => parsePrice(text)?.amount ?? NaN;
	const fields = {
		...values,
		gameCount: parseNumber(values.gameCount),
		playCount: parseNumber(values.playCount),
		costPerPlay: parseNumber(values.costPerPlay),
	};
	const { data, error } = challenges.createSchema().safeParse({
		...fields,
		name: values.name.trim() || getDefaultName(fields, currency),
	});
	if (!error) return { details: data };
	return {
		errors: Object.fromEntries(
			error.issues.map(({ path, message }) => [path[0], message]),
		),
	};
}
