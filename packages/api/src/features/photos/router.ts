import { notFound } from "@lidlift/core/http/api-error";
import { photoRoutes } from "@lidlift/core/photos/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { RawReply } from "../../http/raw-reply";
import { requireFile } from "../../http/read-body";
import { removePhoto, setPhoto } from "./change-photo";
import { readPhoto } from "./read-photo";

export const photoRouter: Endpoint[] = [
	handle(photoRoutes.getPlayPhoto, async ({ db, viewer, params }) => {
		const jpeg = await readPhoto(db, viewer.id, params.id);
		if (!jpeg) throw notFound("Photo");
		return new RawReply(jpeg);
	}),
	handle(photoRoutes.setPlayPhoto, ({ edit, params, file }) =>
		setPhoto(edit, params.id, requireFile(file).path),
	),
	handle(photoRoutes.removePlayPhoto, ({ edit, params }) =>
		removePhoto(edit, params.id),
	),
];
