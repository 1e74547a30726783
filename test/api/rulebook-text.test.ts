import { beforeAll, describe, expect, test, vi } from "vitest";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { makeMember } from "../support/make-member";
import { drawPdf, rulebookPdf } from "../support/rulebook-pdf";
import {
	ferryman,
	processed,
	scannedPdf,
	uploadRulebook,
} from "../support/rulebooks";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer({ standIns: true });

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
	"reads %i hyphenated columns in order",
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

const RULE =
	"Shuffle the travellers and deal four of them to each landing on the river.";

function drawBesideRule(draw: (document: PDFKit.PDFDocument) => void) {
	return drawPdf((document) =>
		draw(document.addPage().fontSize(11).text(PROSE, 60, 100)),
	);
}

test.each<[string, (document: PDFKit.PDFDocument) => void]>([
	["tiny card text", (document) => document.fontSize(4).text(RULE, 60, 400)],
	["tilted card text", (document) => document.rotate(12).text(RULE, 160, 400)],
	[
		"text outside its picture's frame",
		(document) => document.rect(60, 600, 50, 50).clip().text(RULE, 60, 400),
	],
	[
		"a print mark beyond the page's edge",
		(document) => document.text("Rules reprint, page 2", 60, -40),
	],
	[
		"a layout file's name",
		(document) => document.text("Cards_r20.indd 166", 60, 400),
	],
	[
		"a large label that heads no text",
		(document) => document.fontSize(16).text("Grey Heron", 60, 400),
	],
])("drops %s", async (_, draw) => {
	const passages = await extractPassages(await drawBesideRule(draw));
	expect(passages.map(({ heading, text }) => heading + text).join(" ")).toBe(
		PROSE,
	);
});

test("drops the glyphs of an icon font", async () => {
	const pdf = await drawPdf((document) =>
		document
			.addPage()
			.text("Deal four cards ", 60, 100, { continued: true })
			.font("ZapfDingbats")
			.text("u", { continued: true })
			.font("Helvetica")
			.text(" to each player."),
	);
	expect(await extractText(pdf)).toBe("Deal four cards to each player.");
});

test.each([
	["in capitals", "Helvetica", "PREPARATION"],
	["in bold", "Helvetica-Bold", "Preparation"],
])("recognizes a run-in heading %s", async (_, font, heading) => {
	const pdf = await drawPdf((document) =>
		document
			.addPage()
			.font(font)
			.text(`${heading}: `, 60, 100, { continued: true })
			.font("Helvetica")
			.text(RULE),
	);
	expect(await extractPassages(pdf)).toMatchObject([{ heading, text: RULE }]);
});

test("recognizes a run-in heading directly below a full line", async () => {
	const pdf = await drawPdf((document) =>
		document
			.addPage()
			.text(RULE, 60, 100)
			.font("Helvetica-Bold")
			.text("Weir: ", { continued: true })
			.font("Helvetica")
			.text(RULE),
	);
	expect(await extractPassages(pdf)).toMatchObject([
		{ heading: "", text: RULE },
		{ heading: "Weir", text: RULE },
	]);
});

test.each([
	["in the font of its text", "Helvetica", 60],
	["whose text a picture indents", "Helvetica-Bold", 120],
])("recognizes a heading %s", async (_, font, textLeft) => {
	const pdf = await drawPdf((document) =>
		document
			.addPage()
			.font(font)
			.text("Setup", 60, 100)
			.font("Helvetica")
			.text(RULE, textLeft, 115),
	);
	expect(await extractPassages(pdf)).toMatchObject([
		{ heading: "Setup", text: RULE },
	]);
});

test("keeps a bold heading that is only a little larger than its text", async () => {
	const pdf = await drawPdf((document) =>
		document
			.addPage()
			.font("Helvetica-Bold", 9)
			.text("Setup", 60, 100)
			.font("Helvetica", 8)
			.text(RULE),
	);
	expect(await extractPassages(pdf)).toMatchObject([
		{ heading: "Setup", text: RULE },
	]);
});

test("puts a heading that is drawn last before the text below it", async () => {
	const pdf = await drawPdf((document) =>
		document.addPage().text(RULE, 60, 130).fontSize(24).text("Setup", 250, 90),
	);
	expect(await extractPassages(pdf)).toMatchObject([
		{ heading: "Setup", text: RULE },
	]);
});

// \256 is "fi" in the standard encoding, \037 has no character, and 278 is the width of a space.
test.each([
	["before a space of no width", "[(Roll \\256 ) 278 (ve dice.)]"],
	["that its font maps to no letters", "[(Roll \\037ve dice.)]"],
])("reads a ligature %s", async (_, glyphs) => {
	const pdf = await drawPdf((document) => {
		const font = document.ref({
			Type: "Font",
			Subtype: "Type1",
			BaseFont: "Helvetica",
		});
		font.end(undefined);
		document.addPage().page.fonts.Standard = font;
		document.addContent(
			`BT /Standard 12 Tf 1 0 0 -1 60 100 Tm ${glyphs} TJ ET`,
		);
	});
	expect(await extractText(pdf)).toBe("Roll five dice.");
});

test("reads a font that uses a predefined CJK character map", async () => {
	const text = "手札は五枚までです。山札からカードを引きます。";
	const pdf = await drawPdf((document) => {
		const font = document.ref({
			Type: "Font",
			Subtype: "Type0",
			BaseFont: "HeiseiMin-W3",
			Encoding: "UniJIS-UCS2-H",
			DescendantFonts: [
				{
					Type: "Font",
					Subtype: "CIDFontType0",
					BaseFont: "HeiseiMin-W3",
					// PDFKit writes a String object as a PDF string, and a primitive as a name.
					CIDSystemInfo: {
						Registry: Object("Adobe"),
						Ordering: Object("Japan1"),
						Supplement: 2,
					},
				},
			],
		});
		font.end(undefined);
		document.addPage().page.fonts.Mincho = font;
		const codes = Buffer.from(text, "utf16le").swap16().toString("hex");
		document.addContent(`BT /Mincho 12 Tf 1 0 0 -1 60 100 Tm <${codes}> Tj ET`);
	});
	expect(await extractText(pdf)).toBe(text);
});

describe("a scanned rulebook", () => {
	let member, params;
	const reportedProgress = new Set();

	beforeAll(async () => {
		member = await server.newPerson();
		await makeMember(member);
		const pdf = await scannedPdf([
			[
				"PREPARATION: Lay the river on the table and give",
				"each player a ferry and three coins.",
			],
			[
				"THE PLAY: Roll the die and move your ferry",
				"downstream by that many landings.",
			],
		]);
		params = { id: (await uploadRulebook(member, pdf)).id };
		await vi.waitUntil(
			async () => {
				const { status, progress } = await member.call(
					rulesRoutes.getRulebook,
					{ params },
				);
				if (progress)
					reportedProgress.add(
						`${progress.pagesRead} of ${progress.pageCount}`,
					);
				return status !== "processing";
			},
			{ timeout: 170_000 },
		);
	}, 180_000);

	test("has the text of its pictures", async () => {
		expect(
			await member.call(rulesRoutes.readRulebookPage, {
				params: { ...params, page: 2 },
			}),
		).toMatchObject({
			passages: [
				{
					heading: "THE PLAY",
					text: "Roll the die and move your ferry downstream by that many landings.",
				},
			],
		});
	});

	test("reports its progress page by page", () => {
		expect([...reportedProgress]).toEqual(["0 of 2", "1 of 2"]);
	});

	test("has a guide that shows the page instead of the recognized text", async () => {
		const { parts } = await member.call(rulesRoutes.getGuide, { params });
		expect(parts[1].steps).toMatchObject([{ page: 1, isTextExact: false }]);
	});
});
