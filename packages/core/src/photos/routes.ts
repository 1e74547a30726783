import { z } from "zod";
import { id, idParams, nothing } from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { limits } from "../limits";

/** The longest side of a stored photo, in pixels: enough to read a score sheet. */
export const PHOTO_SIDE = 1600;

export const photoRoutes = {
	getCoverPhoto: defineRoute({
		method: "get",
		path: "/cover-photos/:id",
		summary: "A cover photo, for those who see its game on that shelf",
		params: idParams,
		download: "image/jpeg",
		response: z.unknown(),
	}),
	setCoverPhoto: defineRoute({
		method: "put",
		path: "/games/:id/cover-photos/:photoId",
		summary: "Upload a photo under a new id, as the game's cover on your shelf",
		edit: true,
		params: idParams.extend({ photoId: id }),
		file: { label: "A photo", maxBytes: limits.photoBytes },
		response: nothing,
	}),
	getPlayPhoto: defineRoute({
		method: "get",
		path: "/plays/:id/photo",
		summary: "A play's score photo, for the play's people",
		params: idParams,
		download: "image/jpeg",
		response: z.unknown(),
	}),
	setPlayPhoto: defineRoute({
		method: "put",
		path: "/plays/:id/photo",
		summary: "Attach a score photo to a play that you logged (members)",
		edit: true,
		params: idParams,
		file: { label: "A photo", maxBytes: limits.photoBytes },
		response: nothing,
	}),
	removePlayPhoto: defineRoute({
		method: "delete",
		path: "/plays/:id/photo",
		summary: "Remove a play's score photo",
		edit: true,
		params: idParams,
		response: nothing,
	}),
};
