import {
	PREFERENCE_RECORDS,
	type ExportedRecord,
} from "@lidlift/core/export/format";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";

/** The profile's blocks and mail opt-out. */
export async function readPreferenceRecords(
	{ models }: Database,
	profileId: string,
): Promise<ExportedRecord[]> {
	const blocks = await models.Block.findAll({
		where: { blockerId: profileId },
		include: ["blocked"],
	});
	const records: ExportedRecord[] = blocks.map((block) => ({
		collection: PREFERENCE_RECORDS.block,
		fields: { handle: (block.get("blocked") as PublicProfile).handle },
		games: {},
	}));
	if (await models.MailOptOut.findByPk(profileId))
		records.push({
			collection: PREFERENCE_RECORDS.mailOptOut,
			fields: {},
			games: {},
		});
	return records;
}
