import { useMemo } from "react";
import { getBotIds } from "@lidlift/core/people/bots";
import { useLibrary } from "@/lib/library/use-library";

/** The player keys to exclude from statistics about people. */
export function useBotIds(): ReadonlySet<string> {
	const account = useLibrary((library) => library.account);
	const guests = useLibrary((library) => library.guests);
	return useMemo(() => getBotIds({ account, guests }), [account, guests]);
}
