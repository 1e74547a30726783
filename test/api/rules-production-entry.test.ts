import fc from "fast-check";
import { expect, test } from "vitest";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { rulebookPdf } from "../support/rulebook-pdf";
import {
	ask,
	ferryman,
	processed,
	readyRulebook,
	uploadRulebook,
} from "../support/rulebooks";
import { useServerProcess } from "../support/use-server-process";

const server = useServerProcess();

test("returns passages and their pages when there is no engine", async () => {
	const ana = await server.newPerson();
	const { answer, citedPages, passages } = await ask(
		ana,
		await readyRulebook(ana),
	);
	expect(answer).toBeNull();
	expect(citedPages[0]).toBe(3);
	expect(passages[0]).toMatchObject({
		page: 3,
		text: expect.stringContaining("furthest upstream"),
	});
});

test("counts no question when there is no engine", async () => {
	const ana = await server.newPerson();
	const rulebook = await readyRulebook(ana);
	for (let count = 0; count < 6; count++) await ask(ana, rulebook);
	expect(await ana.call(rulesRoutes.getQuota, {})).toMatchObject({
		hasEngine: false,
		remaining: 5,
	});
});

test(
	"keeps running through PDFs with overwritten bytes",
	{ timeout: 300_000 },
	async () => {
		const ana = await server.newPerson();
		const pdf = await rulebookPdf(ferryman);
		const offsets = fc.sample(fc.noBias(fc.nat(pdf.length - 40)), {
			seed: 7,
			numRuns: 20,
		});

		const outcomes = await Promise.all(
			offsets.map((offset) =>
				uploadRulebook(
					ana,
					Buffer.from(pdf).fill("(", offset, offset + 40),
				).then(
					async (rulebook) => (await processed(ana, rulebook)).status,
					(error) => error.code,
				),
			),
		);

		for (const outcome of outcomes)
			expect(outcome).toBeOneOf(["ready", "failed", "pdf_damaged"]);
		expect(await readyRulebook(ana)).toMatchObject({ status: "ready" });
	},
);
