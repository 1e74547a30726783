import { randomUUID } from "node:crypto";
import { updateRecord } from "@lidlift/api/features/collections/service";
import { lockOwnPlay } from "@lidlift/api/features/plays/service";
import { covers } from "@lidlift/core/games/covers";
import { ApiError } from "@lidlift/core/http/api-error";
import { photoRoutes } from "@lidlift/core/photos/routes";
import { handle, type Call } from "../handle";
import { savePlay } from "../world";
import { getTier } from "./households";

async function setPhotoUrl(
	call: Call,
	playId: string,
	photoUrl: string | null,
) {
	await lockOwnPlay(call.edit, playId);
	const { value } = call.world.plays.get(playId)!;
	savePlay(call.world, { ...value, photoUrl }, "photo", call.edit.stamp);
}

export const photoEndpoints = [
	handle(photoRoutes.setCoverPhoto, async ({ edit, params }) => {
		await updateRecord(edit, covers, {
			params,
			body: { photoId: params.photoId },
		});
	}),
	handle(photoRoutes.setPlayPhoto, async ({ params, ...call }) => {
		await lockOwnPlay(call.edit, params.id);
		if (getTier(call) === "free")
			throw new ApiError(402, "members_only", "Score photos are for members");
		await setPhotoUrl(
			call,
			params.id,
			`/api/plays/${params.id}/photo?v=${randomUUID()}`,
		);
	}),
	handle(photoRoutes.removePlayPhoto, ({ params, ...call }) =>
		setPhotoUrl(call, params.id, null),
	),
];
