import { expect, test } from "vitest";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { drawPdf, rulebookPdf } from "../support/rulebook-pdf";
import { ferryman, processed, uploadRulebook } from "../support/rulebooks";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();

const PROSE = [
	"northern",
	"eastern",
	"southern",
	"western",
	"central",
	"hidden",
]
	.map(
		(landing) =>
			`Travellers waiting at the ${landing} landing board the ferry immediately, provided that its owner has announced a destination downstream.`,
	)
	.join(" ");

async function extractPassages(pdf: Buffer, page = 1) {
	const person = await server.newPerson();
	const { id } = await processed(person, await uploadRulebook(person, pdf));
	return (
		await person.call(rulesRoutes.readRulebookPage, { params: { id, page } })
	).passages;
}

async function extractText(pdf: Buffer, page = 1) {
	const passages = await extractPassages(pdf, page);
	return passages.flatMap(({ text }) => text.split("\n")).join(" ");
}

test.each([1, 2, 3])(
	"restores the reading order of %i hyphenated columns that are drawn row by row",
	async (columns) => {
		const pdf = await rulebookPdf({
			title: "Ferryman",
			columns,
			pages: [PROSE, PROSE],
		});
		expect(await extractText(pdf)).toBe(PROSE);
	},
);

test("keeps full-width paragraphs above and below two justified columns in order", async () => {
	const fullWidth =
		"This paragraph runs across the whole width of the page, over both of the columns.";
	const pdf = await drawPdf((document) => {
		document.addPage().fontSize(11).text(fullWidth, 40, 90, { width: 515 });
		document.text(PROSE, 40, 130, {
			width: 515,
			height: 130,
			columns: 2,
			align: "justify",
		});
		document.text(fullWidth, 40, 300, { width: 515 });
	});
	expect(await extractText(pdf)).toBe(`${fullWidth} ${PROSE} ${fullWidth}`);
});

test("reads a table row by row", async () => {
	const rows = [
		["Players", "Coins"],
		["2", "8"],
		["3", "6"],
	];
	const pdf = await drawPdf((document) => {
		document.addPage();
		rows.forEach((cells, row) =>
			cells.forEach((cell, column) =>
				document.text(cell, 60 + 120 * column, 100 + 16 * row),
			),
		);
	});
	expect(await extractPassages(pdf)).toMatchObject([
		{ text: "Players | Coins\n2 | 8\n3 | 6" },
	]);
});

test("reads shadowed text once", async () => {
	const pdf = await drawPdf((document) =>
		document
			.addPage()
			.text("Roll the die.", 60, 100)
			.text("Roll the die.", 61, 101),
	);
	expect(await extractText(pdf)).toBe("Roll the die.");
});

test("drops the running header and the page number", async () => {
	const text = await extractText(await rulebookPdf(ferryman), 3);
	expect(text).toMatch(/^The game ends .* upstream wins\.$/);
});

test("gives a subsection's passage both of its headings", async () => {
	const passages = await extractPassages(await rulebookPdf(ferryman), 2);
	expect(passages.map(({ heading }) => heading)).toEqual([
		"How to play",
		"How to play › Board",
		"How to play › Cross",
	]);
});
