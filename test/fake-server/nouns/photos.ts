import { randomUUID } from "node:crypto";
import { ApiError } from "@lidlift/core/http/api-error";
import { photoRoutes } from "@lidlift/core/photos/routes";
import { handle, type Call } from "../handle";
import { restamp } from "../restamp";
import { requireOwnPlay } from "./plays";

function setPhotoUrl(call: Call, playId: string, photoUrl: string | null) {
	const changed = restamp(
		requireOwnPlay(call, playId),
		call.stamp,
		(play, ledger) => (ledger.claim("photo") ? { ...play, photoUrl } : play),
	);
	call.world.plays.set(playId, changed);
}

export const photoEndpoints = [
	handle(photoRoutes.setPlayPhoto, ({ params, ...call }) => {
		requireOwnPlay(call, params.id);
		if (
			!call.world.households.get(call.viewer.householdId ?? "")
				?.membershipActive
		)
			throw new ApiError(402, "members_only", "Score photos are for members");
		setPhotoUrl(
			call,
			params.id,
			`/api/plays/${params.id}/photo?v=${randomUUID()}`,
		);
	}),
	handle(photoRoutes.removePlayPhoto, ({ params, ...call }) =>
		setPhotoUrl(call, params.id, null),
	),
];
