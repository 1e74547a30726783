import { notFound } from "@lidlift/core/http/api-error";
import { photoRoutes } from "@lidlift/core/photos/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { handlePreparedEdit } from "../../http/prepared-edit";
import { RawReply } from "../../http/raw-reply";
import { requireFile } from "../../http/read-body";
import { readCoverPhoto } from "../games/cover-repository";
import { isMember } from "../membership/is-member";
import { setCoverPhoto } from "./cover-photos";
import { readPhoto } from "./repository";
import { runPhotoTask } from "./run-photo-task";
import { removePhoto, setPhoto } from "./service";

export const photoRouter: Endpoint[] = [
	handle(photoRoutes.getCoverPhoto, async ({ db, viewer, params }) => {
		const jpeg = await readCoverPhoto(db, viewer, params.id);
		if (!jpeg) throw notFound("Photo");
		return new RawReply(jpeg);
	}),
	handlePreparedEdit(
		photoRoutes.setCoverPhoto,
		({ context, file }) =>
			runPhotoTask(context, "encodeCoverPhoto", requireFile(file).path),
		({ edit, params }, jpeg) => setCoverPhoto(edit, params, jpeg),
	),
	handle(photoRoutes.getPlayPhoto, async ({ db, viewer, params }) => {
		const jpeg = await readPhoto(db, viewer.id, params.id);
		if (!jpeg) throw notFound("Photo");
		return new RawReply(jpeg);
	}),
	handlePreparedEdit(
		photoRoutes.setPlayPhoto,
		async ({ context, db, viewer, file }) => {
			const { path } = requireFile(file);
			return (await isMember(db, viewer))
				? runPhotoTask(context, "encodePhoto", path)
				: null;
		},
		({ edit, params }, jpeg) => setPhoto(edit, params.id, jpeg),
	),
	handle(photoRoutes.removePlayPhoto, ({ edit, params }) =>
		removePhoto(edit, params.id),
	),
];
