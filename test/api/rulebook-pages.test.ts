import { randomBytes } from "node:crypto";
import sharp from "sharp";
import { beforeEach, describe, expect, test } from "vitest";
import { tiers } from "@lidlift/core/limits";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { storageRoutes } from "@lidlift/core/storage/routes";
import { catalogGame, shelve } from "../support/records";
import { drawPdf } from "../support/rulebook-pdf";
import {
	ask,
	ferryman,
	processed,
	readyRulebook,
	uploadRulebook,
} from "../support/rulebooks";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer({ standIns: true });

let ana;
beforeEach(async () => {
	ana = await server.newPerson();
});

function downloadImage({ id }, page = 1) {
	return ana.call(
		rulesRoutes.getRulebookPageImage,
		{ params: { id, page } },
		{ responseType: "arraybuffer" },
	);
}

async function getUsedBytes() {
	return (await ana.call(storageRoutes.getStorageUsage, {})).usedBytes;
}

describe("page images", () => {
	test.each([0, 90, 180, 270])(
		"a highlight covers its sentence on a cropped page that is rotated by %i degrees",
		async (rotation) => {
			const pdf = await drawPdf((document) => {
				const { page } = document
					.addPage()
					.text("The toll is one coin.", 300, 200);
				Object.assign(page.dictionary.data, {
					Rotate: rotation,
					CropBox: [100, 100, 560, 800],
				});
			});
			const rulebook = await processed(ana, await uploadRulebook(ana, pdf));
			const { passages } = await ask(ana, rulebook, "What is the toll?");

			const image = sharp(await downloadImage(rulebook));
			const { width, height } = await image.metadata();
			const { info: ink } = await image
				.trim({ threshold: 60 })
				.toBuffer({ resolveWithObject: true });
			const [highlight] = passages[0].highlights;
			const errors = [
				highlight.x + ink.trimOffsetLeft! / width,
				highlight.y + ink.trimOffsetTop! / height,
				highlight.width - ink.width / width,
				highlight.height - ink.height / height,
			];
			expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.02);
		},
	);

	test("an image counts once in the storage quota", async () => {
		const rulebook = await readyRulebook(ana);
		const usedBytes = await getUsedBytes();
		const [image] = await Promise.all([
			downloadImage(rulebook),
			downloadImage(rulebook),
		]);
		expect(await getUsedBytes()).toBe(usedBytes + image.length);
	});

	test("an image that does not fit in the quota is served but not stored", async () => {
		const rulebook = await readyRulebook(ana);
		const byteCount = tiers.free.storageBytes - 10;
		await server.db.models.Rulebook.update(
			{ byteCount },
			{ where: { id: rulebook.id } },
		);
		expect(await sharp(await downloadImage(rulebook)).metadata()).toMatchObject(
			{ format: "webp" },
		);
		expect(await getUsedBytes()).toBe(byteCount);
	});

	test("returns 404 for a page after the last", async () => {
		await expect(
			downloadImage(await readyRulebook(ana), 4),
		).rejects.toMatchObject({ status: 404 });
	});

	test("a large PDF is rendered before it is opened", async () => {
		const pdf = await drawPdf((document) =>
			document
				.addPage()
				.text("The toll is one coin.")
				.file(randomBytes(2_500_000), { name: "art" }),
		);
		const { id: rulebookId } = await uploadRulebook(ana, pdf);
		await expect
			.poll(
				() =>
					server.db.models.RulebookPageImage.count({ where: { rulebookId } }),
				{ timeout: 60_000 },
			)
			.toBe(1);
	});
});

describe("a game's rulebooks", () => {
	const QUESTION = "Can a kraken swim?";
	const supplement = {
		title: "Deep water",
		pages: ["A kraken swims two landings."],
	};

	async function getCitedIds(rulebook, question = QUESTION) {
		const { passages } = await ask(ana, rulebook, question);
		return passages.map(({ rulebookId }) => rulebookId);
	}

	async function uploadBaseAndExpansion() {
		const expansionGame = await catalogGame(
			ana,
			"Wingspan: European Expansion",
		);
		return {
			base: await readyRulebook(ana, ferryman, expansionGame.expansionOfId!),
			expansion: await readyRulebook(ana, supplement, expansionGame.id),
		};
	}

	test("a question searches the appendix", async () => {
		const base = await readyRulebook(ana);
		const appendix = await readyRulebook(ana, supplement, base.gameId);
		expect(await getCitedIds(base)).toEqual([appendix.id]);
	});

	test("a question searches an expansion only once it is owned", async () => {
		const { base, expansion } = await uploadBaseAndExpansion();
		expect(await getCitedIds(base)).toEqual([]);

		await shelve(ana, { id: expansion.gameId });
		expect(await getCitedIds(base)).toEqual([expansion.id]);
	});

	test("a question about an expansion searches its base game", async () => {
		const { base, expansion } = await uploadBaseAndExpansion();
		expect(await getCitedIds(expansion, "Who wins a tie?")).toContain(base.id);
	});

	test("a question does not search a stranger's rulebook of the same game", async () => {
		const { id: gameId } = await catalogGame(ana, "Azul");
		await readyRulebook(await server.newPerson(), supplement, gameId);
		expect(
			await getCitedIds(await readyRulebook(ana, ferryman, gameId)),
		).toEqual([]);
	});

	test("an earlier question loses the passages of a deleted appendix", async () => {
		const base = await readyRulebook(ana);
		const { id } = await readyRulebook(ana, supplement, base.gameId);
		await ask(ana, base, QUESTION);
		await ana.call(rulesRoutes.deleteRulebook, { params: { id } });
		expect(
			await ana.call(rulesRoutes.listQuestions, { query: {} }),
		).toMatchObject({ questions: [{ passages: [] }] });
	});
});
