import { useCallback, useMemo } from "react";
import { listShelfGames } from "@lidlift/core/shelf/shelf-games";
import {
	buildShelfLists,
	SHELF_LISTS_FORMAT,
	truncateShelfLists,
	type ShelfLists,
} from "@lidlift/core/shelf/shelf-lists";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { useReplica, useReplicaState } from "@/lib/library/use-replica";
import { useIdleTask } from "@/lib/use-idle-task";

interface ShelfPreview {
	format: number;
	lists: ShelfLists;
}

/** Five lines of the widest grid. */
const PREVIEW_GAME_COUNT = 45;

/** The start of the shelf as it was last shown. Undefined once the cached shelf has been read. */
export function useShelfPreview(): ShelfLists | undefined {
	const preview = useReplicaState(
		(state) => state.shelfPreview as ShelfPreview | undefined,
	);
	return preview?.format === SHELF_LISTS_FORMAT ? preview.lists : undefined;
}

/** Also stores the preview for the next launch. */
export function useShelfLists(): ShelfLists {
	const { shelf, games, personal, copies, loans, wishes, people, guests } =
		useLibrary();
	const lists = useMemo(
		() =>
			buildShelfLists(
				listShelfGames({
					shelf,
					games,
					personal,
					copies,
					loans,
					wishes,
					people,
					guests,
				}),
			),
		[shelf, games, personal, copies, loans, wishes, people, guests],
	);

	const replica = useReplica();
	const storePreview = useCallback(
		() =>
			replica.storeShelfPreview({
				format: SHELF_LISTS_FORMAT,
				lists: truncateShelfLists(lists, PREVIEW_GAME_COUNT),
			} satisfies ShelfPreview),
		[replica, lists],
	);
	useIdleTask(storePreview, useLoadState("shelf").ready);

	return useShelfPreview() ?? lists;
}
