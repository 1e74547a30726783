import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import type { z } from "zod";
import { queryClient } from "../query-client";
import { useLibrary } from "./use-library";
import { useReplica } from "./use-replica";

interface DeviceValue<Value> {
	/** Null when there is none, or when what an older app stored no longer fits the schema. */
	value: Value | null;
	loaded: boolean;
	/** Null forgets the value. With storage full it lasts until the app closes. */
	save: (value: Value | null) => Promise<void>;
}

const QUERY_KEY_PREFIX = "device-value";

export function refetchDeviceValues(): void {
	void queryClient.refetchQueries({ queryKey: [QUERY_KEY_PREFIX] });
}

/** A draft or a preference, stored per profile on this device only, and wiped at sign-out. */
export function useDeviceValue<Value>(
	name: string,
	schema: z.ZodType<Value>,
): DeviceValue<Value> {
	const { values } = useReplica();
	const profileId = useLibrary(({ account }) => account.profile.id);
	const { data = null, isPending } = useQuery({
		queryKey: [QUERY_KEY_PREFIX, profileId, name],
		queryFn: async () => schema.safeParse(await values.read(name)).data ?? null,
		staleTime: Infinity,
		gcTime: Infinity,
	});
	const save = useCallback(
		async (value: Value | null) => {
			const queryKey = [QUERY_KEY_PREFIX, profileId, name];
			void queryClient.cancelQueries({ queryKey });
			queryClient.setQueryData(queryKey, value);
			await values.write(name, value).catch(() => undefined);
		},
		[values, profileId, name],
	);
	return { value: data, loaded: !isPending, save };
}
