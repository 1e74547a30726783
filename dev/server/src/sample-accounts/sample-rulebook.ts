import { arrayBuffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { gameRoutes } from "@lidlift/core/games/routes";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import type { ApiClient } from "@lidlift/sync/api-client";
import { saltmarshGuild } from "./saltmarsh-guild";

function getFontSize(paragraph: string): number {
	if (paragraph.startsWith("# ")) return 18;
	return paragraph.startsWith("## ") ? 14 : 11;
}

function renderPdf(pages: string[]): Promise<ArrayBuffer> {
	const pdf = new PDFDocument({ autoFirstPage: false });
	for (const page of pages) {
		pdf.addPage();
		for (const paragraph of page.split("\n"))
			pdf
				.fontSize(getFontSize(paragraph))
				.text(paragraph.replace(/^#+ /, ""), { paragraphGap: 8 });
	}
	pdf.end();
	return arrayBuffer(pdf);
}

/** Uploads the rulebook of an invented game, so that the assistant can be tried without a PDF. */
export async function seedSampleRulebook(person: ApiClient): Promise<void> {
	const { title, pages } = saltmarshGuild;
	const game = await person.call(gameRoutes.createGame, {
		body: { name: title, minPlayers: 1, maxPlayers: 4, playMinutes: 90 },
	});
	await person.call(rulesRoutes.uploadRulebook, {
		body: { gameId: game.id },
		file: new File([await renderPdf(pages)], "Rulebook.pdf"),
	});
}
