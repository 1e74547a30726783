import { useQuery } from "@tanstack/react-query";
import { useCallback, useState, type ReactNode } from "react";
import { COVER_PHOTO_PATH } from "@lidlift/core/games/covers";
import {
	CoverSourceContext,
	type ResolveCoverSource,
} from "@lidlift/ui/lib/cover-source";
import { useReplicaState } from "@/lib/library/use-replica";
import { serverUrl } from "@/lib/server-url";
import { tokenStore } from "@/lib/session/token-store";

/** The data URIs of the photos that the server does not have yet, by cover URL. Other edits keep the map's identity, so that covers do not render again. */
function useQueuedPhotos(): ReadonlyMap<string, string> {
	const waiting = useReplicaState((state) => state.backlog.waiting);
	const current = new Map(
		waiting.flatMap(({ name, input }) =>
			name === "setCoverPhoto"
				? [[COVER_PHOTO_PATH + input.params.photoId, input.photo] as const]
				: [],
		),
	);
	const [photos, setPhotos] = useState(current);
	if ([...photos.keys()].join() !== [...current.keys()].join())
		setPhotos(current);
	return photos;
}

export function CoverSourceProvider({
	children,
}: {
	children: ReactNode;
}): ReactNode {
	const queuedPhotos = useQueuedPhotos();
	// A browser sends its session cookie with an image request. A phone must add the token.
	const { data: token } = useQuery({
		queryKey: ["session-token"],
		queryFn: () => tokenStore?.read() ?? null,
		enabled: tokenStore !== null,
		gcTime: 0,
	});

	const resolveSource = useCallback<ResolveCoverSource>(
		(url) => {
			const uri = queuedPhotos.get(url) ?? url;
			if (!uri.startsWith(COVER_PHOTO_PATH)) return { uri };
			if (!tokenStore) return { uri: serverUrl + uri };
			return token
				? {
						uri: serverUrl + uri,
						headers: { Authorization: `Bearer ${token}` },
					}
				: undefined;
		},
		[queuedPhotos, token],
	);

	return (
		<CoverSourceContext value={resolveSource}>{children}</CoverSourceContext>
	);
}
