import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { formatDate } from "../formats";
import { ApiError } from "../http/api-error";
import { tiers } from "../limits";
import type { Quota } from "./schemas";

dayjs.extend(utc);

export function startOfQuotaMonth(now: Date): Date {
	return dayjs.utc(now).startOf("month").toDate();
}

export function quotaAfter(
	used: number,
	{ tier, hasEngine }: Pick<Quota, "tier" | "hasEngine">,
	now: Date,
): Quota {
	return {
		tier,
		hasEngine,
		// Someone whose membership lapsed may have used more than the free tier holds.
		remaining: Math.max(0, tiers[tier].questionsPerMonth - used),
		resetsAt: dayjs.utc(startOfQuotaMonth(now)).add(1, "month").toISOString(),
	};
}

export function isSpent({ hasEngine, remaining }: Quota): boolean {
	return hasEngine && remaining === 0;
}

/** "1 February". */
export function describeReset({ resetsAt }: Quota): string {
	return formatDate(dayjs.utc(resetsAt).format("YYYY-MM-DD"), "dayAndMonth");
}

export function requireQuestionLeft(quota: Quota): void {
	if (!isSpent(quota)) return;
	throw new ApiError(
		402,
		"quota_reached",
		`You've used this month's ${tiers[quota.tier].questionsPerMonth} questions. More come on ${describeReset(quota)}.`,
	);
}
