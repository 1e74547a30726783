import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import type { z } from "zod";
import { useLibrary } from "./use-library";
import { useReplica } from "./use-replica";

interface DeviceValue<Value> {
	/** Null when there is none, or when what an older app stored no longer fits the shape. */
	value: Value | null;
	loaded: boolean;
	/** Null forgets the value. With storage full it lasts until the app closes. */
	save: (value: Value | null) => Promise<void>;
}

/** A draft or a preference: one person's, on this device only, and wiped when they sign out. */
export function useDeviceValue<Value>(
	name: string,
	shape: z.ZodType<Value>,
): DeviceValue<Value> {
	const { values } = useReplica();
	const profileId = useLibrary(({ account }) => account.profile.id);
	const queryClient = useQueryClient();
	const { data = null, isPending } = useQuery({
		queryKey: ["device-value", profileId, name],
		queryFn: async () => shape.safeParse(await values.read(name)).data ?? null,
		staleTime: Infinity,
		gcTime: Infinity,
	});
	const save = useCallback(
		async (value: Value | null) => {
			const queryKey = ["device-value", profileId, name];
			void queryClient.cancelQueries({ queryKey });
			queryClient.setQueryData(queryKey, value);
			await values.write(name, value).catch(() => undefined);
		},
		[queryClient, values, profileId, name],
	);
	return { value: data, loaded: !isPending, save };
}
