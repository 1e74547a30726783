import { invalid, notFound } from "@lidlift/core/http/api-error";
import {
	REPORT_REASON_LABELS,
	type ReportInput,
} from "@lidlift/core/moderation/schemas";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import { getOperatorEmail } from "@lidlift/env/settings";
import type { Context } from "../../context";
import { enqueue, type Job } from "../../jobs/define-job";
import { sendMail } from "../../mail/send-mail";
import { rateLimit } from "../../rate-limits/rate-limit";
import { toSingleLine } from "../../to-single-line";
import { readNightState } from "../nights/read-night";
import { requireVisibleNight } from "../nights/stored-night";
import { findProfile } from "../profile/repository";
import { findVisiblePlay } from "./repository";

/** The lines of a report, by label. Empty values are omitted. */
type ReportFields = Record<string, string | null | undefined>;

const MAX_REPORTS_PER_HOUR = 10;
const DELIVERY_BATCH_SIZE = 100;

const reportRateLimit = rateLimit({
	name: "reports",
	times: MAX_REPORTS_PER_HOUR,
	perMinutes: 60,
	excess: `You can send at most ${MAX_REPORTS_PER_HOUR} reports an hour`,
});

/** Deletes a report only after the SMTP server has accepted it. The schedule retries without limit. */
export const deliverReportsJob: Job<object> = {
	name: "deliver-reports",
	schedule: "*/5 * * * *",
	// One active run across all processes, so that no report is sent twice.
	queue: { policy: "stately", retryLimit: 0 },
	async run(context) {
		const reports = await context.db.models.PendingReport.findAll({
			// Newest first, so that a report that the SMTP server always rejects blocks no later one.
			order: [["createdAt", "DESC"]],
			limit: DELIVERY_BATCH_SIZE,
		});
		const address = getOperatorEmail(context.settings);
		for (const report of reports) {
			const { id, subject, text } = report;
			try {
				await sendMail(context, address, { subject, text });
				await report.destroy();
			} catch (error) {
				context.log.warn({ err: error, reportId: id }, "report still pending");
			}
		}
	},
};

function describePerson({ id, handle, displayName }: PublicProfile): string {
	return `@${handle} (${id}), named ${displayName}`;
}

/** Copies the content, since its author can edit or delete it before the operator reads the report. */
async function readReportedContent(
	db: Database,
	reporterId: string,
	{ profileId, subject }: ReportInput,
): Promise<ReportFields> {
	switch (subject.kind) {
		case "profile":
		case "request":
			return {};
		case "night": {
			const night = await requireVisibleNight(db, reporterId, subject.id);
			const { attendees, shortlist } = await readNightState(db, night);
			if (!attendees.some(({ profile }) => profile?.id === profileId))
				throw notFound("Game night");
			return {
				"Game night id": night.plan.id,
				Host: describePerson(night.host),
				Title: night.plan.title,
				Place: night.plan.place,
				Replies: attendees.map(({ name }) => name).join(", "),
				Shortlist: shortlist.map(({ game }) => game.name).join(", "),
			};
		}
		case "play": {
			const play = await findVisiblePlay(db, reporterId, subject.id);
			if (play?.createdBy !== profileId) throw notFound("Play");
			return {
				"Play id": play.id,
				Game: play.gameName,
				Place: play.place,
				Guests: play.participants
					.flatMap(({ guestName }) => guestName ?? [])
					.join(", "),
				Notes: play.notes,
				Photo: play.photoUrl,
			};
		}
	}
}

export async function createReport(
	context: Context,
	reporter: PublicProfile & { email: string },
	input: ReportInput,
): Promise<void> {
	const { db } = context;
	if (input.profileId === reporter.id)
		throw invalid("You can't report yourself");
	const reported = await findProfile(db, input.profileId);
	if (!reported) throw notFound("Person");
	const reason = REPORT_REASON_LABELS[input.reason];
	const fields: ReportFields = {
		Reported: describePerson(reported),
		Reporter: describePerson(reporter),
		"Reporter's email": reporter.email,
		Time: new Date().toISOString(),
		Reason: reason,
		Details: input.details,
		"Reported from": input.subject.kind,
		...(await readReportedContent(db, reporter.id, input)),
	};

	await reportRateLimit.spend(context, reporter.id);
	await db.models.PendingReport.create({
		subject: `Lidlift report about @${reported.handle}: ${reason}`,
		text: Object.entries(fields)
			.flatMap(([label, value]) =>
				value ? `${label}: ${toSingleLine(value)}\n` : [],
			)
			.join(""),
	});
	await enqueue(context, deliverReportsJob, {});
}
