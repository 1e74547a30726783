import { expect, test } from "vitest";
import { pruneAppliedEdits } from "@lidlift/api/features/edits/prune-applied-edits";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { catalogGame, queued } from "../support/records";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();

/** Applies a queued rating, backdates its record by `ageDays` and prunes. */
async function applyAndPrune(ageDays: number) {
	const ana = await server.newPerson();
	const params = await catalogGame(ana, "Azul");
	const editOptions = queued(ageDays * 24 * 60);
	const rateGame = (rating: number, options?: object) =>
		ana.call(
			collectionRoutes.updatePersonal,
			{ params, body: { rating } },
			options,
		);
	await rateGame(3, editOptions);
	await server.db.query(
		"UPDATE applied_edits SET applied_at = now() - make_interval(days => $ageDays) WHERE profile_id = $id",
		{ ageDays, id: ana.id },
	);
	await pruneAppliedEdits(server.db);
	return { ana, rateGame, editOptions };
}

test.each([
	{ ageDays: 89, expectedCount: 1 },
	{ ageDays: 91, expectedCount: 0 },
])(
	"keeps $expectedCount records of an edit that is $ageDays days old",
	async ({ ageDays, expectedCount }) => {
		const { ana } = await applyAndPrune(ageDays);
		const where = { profileId: ana.id };
		expect(await server.db.models.AppliedEdit.count({ where })).toBe(
			expectedCount,
		);
	},
);

test("a repeat of a pruned edit does not overwrite a later edit", async () => {
	const { rateGame, editOptions } = await applyAndPrune(91);
	await rateGame(9);
	expect(await rateGame(3, editOptions)).toMatchObject({ rating: 9 });
});
