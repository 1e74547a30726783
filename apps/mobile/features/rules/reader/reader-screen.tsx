import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { isNotFound } from "@lidlift/core/http/api-error";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import type { Rulebook } from "@lidlift/core/rules/schemas";
import { Screen } from "@lidlift/ui/screen";
import { api } from "@/lib/api";
import { evictRulebooks, useCachedRulebooks } from "../pages/cached-rulebooks";
import { Unloaded } from "../unloaded";
import { Reader } from "./reader";

async function fetchRulebook(id: string): Promise<Rulebook> {
	try {
		return await api.call(rulesRoutes.getRulebook, { params: { id } });
	} catch (error) {
		if (isNotFound(error)) await evictRulebooks((cached) => cached.id === id);
		throw error;
	}
}

/** Opens from the device's copy without waiting for the server. */
export function ReaderScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const query = useQuery({
		queryKey: ["rules", "rulebook", id],
		queryFn: () => fetchRulebook(id),
	});
	const cached = useCachedRulebooks().find((candidate) => candidate.id === id);
	const rulebook = query.data ?? cached;
	if (rulebook && !isNotFound(query.error))
		return <Reader rulebook={rulebook} />;
	return (
		<Screen title="Rulebook" backTo="/rules" scroll>
			<Unloaded sources={[query]} />
		</Screen>
	);
}
