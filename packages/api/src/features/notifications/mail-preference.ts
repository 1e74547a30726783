import { timingSafeEqual } from "node:crypto";
import { notFound } from "@lidlift/core/http/api-error";
import type { Database } from "@lidlift/db/database";
import type { Settings } from "@lidlift/env/settings";
import type { Context } from "../../context";
import { keyedHash } from "../../keyed-hash";
import { findProfile } from "../profile/repository";

const UUID_LENGTH = 36;

/** The profile id, followed by its signature. It can only unsubscribe, so it does not expire. */
export function createUnsubscribeToken(
	settings: Settings,
	profileId: string,
): string {
	return profileId + keyedHash(settings, `unsubscribe:${profileId}`);
}

export async function setMailEnabled(
	{ models }: Database,
	profileId: string,
	isMailEnabled: boolean,
): Promise<void> {
	if (isMailEnabled) await models.MailOptOut.destroy({ where: { profileId } });
	else
		await models.MailOptOut.bulkCreate([{ profileId }], {
			ignoreDuplicates: true,
		});
}

export async function unsubscribeFromMail(
	{ db, settings }: Context,
	token: string,
): Promise<void> {
	const profileId = token.slice(0, UUID_LENGTH);
	const actual = Buffer.from(token);
	const expected = Buffer.from(createUnsubscribeToken(settings, profileId));
	const isValid =
		actual.length === expected.length && timingSafeEqual(actual, expected);
	if (!isValid || !(await findProfile(db, profileId))) throw notFound("Link");
	await setMailEnabled(db, profileId, false);
}
