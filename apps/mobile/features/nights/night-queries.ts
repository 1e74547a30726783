import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useMemo } from "react";
import { isFinalApiError } from "@lidlift/core/http/api-error";
import type { NightPlan } from "@lidlift/core/nights/collection";
import {
	buildLocalNight,
	mergeLocalShortlist,
	toNightDetails,
} from "@lidlift/core/nights/local-night";
import { nightRoutes } from "@lidlift/core/nights/routes";
import {
	invitation,
	night as nightSchema,
	type Invitation,
	type Night,
} from "@lidlift/core/nights/schemas";
import { api } from "@/lib/api";
import { useDeviceValue } from "@/lib/library/use-device-value";
import { useLibrary } from "@/lib/library/use-library";
import { useOnline } from "@/lib/library/use-online";
import { useSyncStatus } from "@/lib/library/use-sync-status";

export const REFETCH_INTERVAL_MS = 30_000;

interface StoredQuery<Value> {
	data: Value | undefined;
	error: Error | null;
	refetch: () => void;
	/** For a value that a mutation returned. */
	setData: (value: Value) => Promise<void>;
}

const parseNight = (stored: unknown) => nightSchema.safeParse(stored).data;
const parseInvitations = (stored: unknown) =>
	invitation.array().safeParse(stored).data;

/** A query whose last response stays on the device for offline use, until the server rejects the request. */
function useStoredQuery<Value>(
	name: string,
	parse: (stored: unknown) => Value | undefined,
	fetchValue: () => Promise<Value>,
): StoredQuery<Value> {
	const queryClient = useQueryClient();
	const isFocused = useIsFocused();
	const isQueueEmpty = useSyncStatus().waiting === 0;
	const { value: storedValue, update } = useDeviceValue(name, parse);
	const { data, error, refetch } = useQuery({
		queryKey: [name],
		queryFn: fetchValue,
		refetchInterval: isFocused && REFETCH_INTERVAL_MS,
	});
	const isRejected = isFinalApiError(error);

	// A request in flight may predate the edits that were just sent, so it is replaced.
	useEffect(() => {
		if (isFocused && isQueueEmpty)
			void queryClient
				.cancelQueries({ queryKey: [name] })
				.then(() => refetch());
	}, [isFocused, isQueueEmpty, queryClient, name, refetch]);

	useEffect(() => {
		if (isRejected) update(() => null);
		else if (data) update(() => data);
	}, [data, isRejected, update]);

	return {
		data: isRejected ? undefined : (data ?? storedValue ?? undefined),
		error,
		refetch: () => void refetch(),
		async setData(value) {
			await queryClient.cancelQueries({ queryKey: [name] });
			queryClient.setQueryData([name], value);
		},
	};
}

export function useInvitations(): StoredQuery<Invitation[]> {
	return useStoredQuery(
		"invitations",
		parseInvitations,
		async () => (await api.call(nightRoutes.listInvitations, {})).invitations,
	);
}

/** `plan` is defined for the host, whose unsent edits of the details show at once. */
export function useNight(
	id: string,
): StoredQuery<Night> & { plan: NightPlan | undefined } {
	const library = useLibrary();
	const isOnline = useOnline();
	const plan = library.gameNights.get(id);
	const query = useStoredQuery(`night-${id}`, parseNight, () =>
		api.call(nightRoutes.getNight, { params: { id } }),
	);
	const fetched = query.data;
	const data = useMemo(() => {
		if (!plan) return fetched;
		if (!fetched) return buildLocalNight(plan, library);
		const shortlist = isOnline
			? fetched.shortlist
			: mergeLocalShortlist(fetched, plan, library);
		return { ...fetched, ...toNightDetails(plan), shortlist };
	}, [fetched, plan, library, isOnline]);
	return { ...query, data, plan };
}
