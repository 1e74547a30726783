import { covers } from "@lidlift/core/games/covers";
import type { Reducers } from "./local-library";
import { applyRecordEdit } from "./record-edits";

export const coverEdits: Reducers<"setCoverPhoto"> = {
	setCoverPhoto: (library, { input: { params }, shelfId }) =>
		applyRecordEdit(
			library,
			{
				collection: covers,
				action: "update",
				key: params.id,
				fields: { photoId: params.photoId },
			},
			shelfId,
		),
};
