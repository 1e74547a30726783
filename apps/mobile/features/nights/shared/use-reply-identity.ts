import { useQuery, useQueryClient } from "@tanstack/react-query";
import { z } from "zod";
import { id } from "@lidlift/core/field-schemas";
import { newId } from "@/lib/library/new-id";
import { readStoredJson, writeStoredJson } from "@/lib/stored-json";

const replyIdentity = z.object({
	replyKey: id,
	attendeeId: id.nullable(),
	name: z.string(),
});
export type ReplyIdentity = z.infer<typeof replyIdentity>;

/** What lets this device change its reply later. It is stored by night, so it outlives a renewed link. Undefined while loading. */
export function useReplyIdentity(
	nightId: string,
): [ReplyIdentity | undefined, (identity: ReplyIdentity) => void] {
	const queryClient = useQueryClient();
	const storageKey = `night-reply:${nightId}`;
	const { data } = useQuery({
		queryKey: [storageKey],
		queryFn: async () =>
			(await readStoredJson(storageKey, replyIdentity)) ?? {
				replyKey: newId(),
				attendeeId: null,
				name: "",
			},
	});

	function saveIdentity(identity: ReplyIdentity) {
		queryClient.setQueryData([storageKey], identity);
		writeStoredJson(storageKey, identity);
	}

	return [data, saveIdentity];
}
