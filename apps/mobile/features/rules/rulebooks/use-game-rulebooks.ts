import type { UseQueryResult } from "@tanstack/react-query";
import type { Rulebook } from "@lidlift/core/rules/schemas";
import { useUrlParams } from "@/lib/use-url-params";
import { useRulebooks } from "../rules-queries";
import { getDefaultRulebook } from "./default-rulebook";
import { useRulebookUpload, type RulebookUpload } from "./use-rulebook-upload";

export interface GameRulebooks {
	stored: UseQueryResult<Rulebook[]>;
	chosen: Rulebook | undefined;
	choose: (rulebook: Rulebook) => void;
	upload: RulebookUpload;
}

/** The selection is stored in the `rulebook` URL parameter, so it persists across a reload. */
export function useGameRulebooks(gameId: string): GameRulebooks {
	const stored = useRulebooks(gameId);
	const [params, setParams] = useUrlParams();
	const choose = ({ id }: Rulebook) => setParams({ rulebook: id });
	const rulebooks = stored.data ?? [];
	return {
		stored,
		chosen:
			rulebooks.find(({ id }) => id === params.rulebook) ??
			getDefaultRulebook(rulebooks),
		choose,
		upload: useRulebookUpload(gameId, choose),
	};
}
