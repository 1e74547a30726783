import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { queryClient } from "../query-client";
import { useLibrary } from "./use-library";
import { useReplica } from "./use-replica";

interface DeviceValue<Value> {
	/** Null when there is none, or when `parse` rejects what an older app stored. */
	value: Value | null;
	loaded: boolean;
	/**
	 * `getNext` must be pure: it is applied to the shown value, and again to the stored one, which another tab
	 * may have changed. A result of null deletes the value. With storage full it lasts until the app closes.
	 */
	update: (getNext: (current: Value | null) => Value | null) => void;
}

const QUERY_KEY_PREFIX = "device-value";

export function refetchDeviceValues(): void {
	void queryClient.refetchQueries({ queryKey: [QUERY_KEY_PREFIX] });
}

/** A draft or a preference, stored per profile on this device only, and wiped at sign-out. */
export function useDeviceValue<Value>(
	name: string,
	parse: (stored: unknown) => Value | undefined,
): DeviceValue<Value> {
	const { values } = useReplica();
	const profileId = useLibrary(({ account }) => account.profile.id);
	const { data = null, isPending } = useQuery({
		queryKey: [QUERY_KEY_PREFIX, profileId, name],
		queryFn: async () => parse(await values.read(name)) ?? null,
		staleTime: Infinity,
		gcTime: Infinity,
	});
	const update = useCallback<DeviceValue<Value>["update"]>(
		(getNext) => {
			const queryKey = [QUERY_KEY_PREFIX, profileId, name];
			void queryClient.cancelQueries({ queryKey });
			queryClient.setQueryData<Value | null>(queryKey, (shown) =>
				getNext(shown ?? null),
			);
			values
				.update(name, (stored) => getNext(parse(stored) ?? null))
				.catch(() => undefined);
		},
		[values, profileId, name, parse],
	);
	return { value: data, loaded: !isPending, update };
}
