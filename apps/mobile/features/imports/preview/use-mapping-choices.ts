import {
	mappingChoices,
	type MappingChoices,
} from "@lidlift/core/imports/mapping-schemas";
import { useUrlParams } from "@/lib/use-url-params";

/** The user's overrides of the guessed mapping, stored in the URL. Setting a key to undefined restores the guess. */
export function useMappingChoices(): [
	MappingChoices,
	(changes: MappingChoices) => void,
] {
	const [params, setParams] = useUrlParams();
	const choices = mappingChoices.safeParse(params.mapping).data ?? {};
	return [
		choices,
		(changes) =>
			setParams({ mapping: JSON.stringify({ ...choices, ...changes }) }),
	];
}
