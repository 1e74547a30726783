import type { Membership } from "@lidlift/core/shapes/membership";
import type { Profile } from "@lidlift/core/shapes/profile";
import type { Context } from "../../context";

export async function readMembership(
	{ db, purchaseVerifier }: Context,
	{ id, householdId }: Pick<Profile, "id" | "householdId">,
): Promise<Membership> {
	const [household] = await db.query<{ renewsAt: Date | null; pays: boolean }>(
		`SELECT membership_renews_at AS "renewsAt", EXISTS (
			SELECT FROM purchases WHERE household_id = h.id AND buyer_id = $id AND renews_at > now()
		) AS pays
		FROM households h WHERE id = $householdId`,
		{ id, householdId },
	);
	const active = Number(household?.renewsAt) > Date.now();
	return {
		active,
		renewsAt: household?.renewsAt?.toISOString() ?? null,
		householdId,
		boughtByYou: active && household?.pays === true,
		onSale: purchaseVerifier !== undefined,
	};
}
