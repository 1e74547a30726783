import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { membershipRoutes } from "@lidlift/core/membership/routes";
import type { Membership } from "@lidlift/core/membership/schemas";
import { api } from "@/lib/api";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { usePull } from "@/lib/library/use-pull";

interface MembershipState {
	/** Without a connection, as last heard. */
	active: boolean;
	/** False on a new device, until it has heard from the server or failed to. */
	ready: boolean;
	details: UseQueryResult<Membership>;
}

const WATCH_MS = 3000;

export function useMembership(): MembershipState {
	const household = useLibrary(({ account }) => account.household);
	const remembered = household?.membershipActive ?? false;
	const focused = useIsFocused();
	const details = useQuery({
		// Whatever a pull brings outdates the last answer.
		queryKey: ["membership", household?.id, remembered],
		queryFn: () => api.call(membershipRoutes.getMembership, {}),
		gcTime: 0,
		// A housemate may be buying at this very moment.
		refetchInterval: focused && household && !remembered ? WATCH_MS : false,
	});
	const active = details.data?.active ?? remembered;

	const pull = usePull();
	useEffect(() => {
		if (active !== remembered) void pull();
	}, [active, remembered, pull]);

	const { ready } = useLoadState("shelf");
	return { active, ready: ready || !details.isPending, details };
}
