import { setTimeout as pause } from "node:timers/promises";
import sharp from "sharp";
import { gameRoutes } from "@lidlift/core/games/routes";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import type { Rulebook } from "@lidlift/core/rules/schemas";
import type { ApiClient } from "@lidlift/sync/api-client";
import { drawPdf, rulebookPdf, type Manuscript } from "./rulebook-pdf";

const POLL_MS = 50;

export const ferryman: Manuscript = {
	title: "Ferryman",
	pages: [
		`# Goal of the game
Carry travellers across the river and earn their fares. The richest ferryman at nightfall wins.
# Setup
1. Lay the river and its markers on the table.
2. Give each player a ferry and 3 coins.
3. Shuffle the travellers and deal four to each landing.`,
		`# How to play
On your turn, take one of the two actions below. Play then passes to the left.
## Board
Take up to two travellers from the landing where your ferry lies. A ferry holds at most four travellers.
## Cross
Roll the current die and move your ferry downstream by that many landings. Travellers who reach their landing pay their fare.`,
		`# End of the game
The game ends when the traveller deck is empty. Finish the round, so that everybody has had the same number of turns.
# Final scoring
Each coin is worth 1 point. Lose 2 points for each traveller still aboard. In a tie, the player furthest upstream wins.`,
	],
};

export function pdfOfLength(pages: number) {
	return rulebookPdf({
		title: "Long",
		pages: Array.from(
			{ length: pages },
			(_, index) => `Landing ${index + 1} charges a toll of one coin.`,
		),
	});
}

/** Uploads a PDF, for a new manual game unless one is given. */
export async function uploadRulebook(
	person: ApiClient,
	pdf: Buffer,
	gameId?: string,
) {
	gameId ??= (
		await person.call(gameRoutes.createGame, { body: { name: ferryman.title } })
	).id;
	return person.call(rulesRoutes.uploadRulebook, {
		body: { gameId },
		file: new File([new Uint8Array(pdf)], "Ferryman_rules.pdf"),
	});
}

export async function processed(
	person: ApiClient,
	{ id }: { id: string },
): Promise<Rulebook> {
	for (;;) {
		const rulebook = await person.call(rulesRoutes.getRulebook, {
			params: { id },
		});
		if (rulebook.status !== "processing") return rulebook;
		await pause(POLL_MS);
	}
}

export async function readyRulebook(
	person: ApiClient,
	manuscript = ferryman,
	gameId?: string,
) {
	return processed(
		person,
		await uploadRulebook(person, await rulebookPdf(manuscript), gameId),
	);
}

export function ask(
	person: ApiClient,
	{ id, gameId }: Pick<Rulebook, "id" | "gameId">,
	question = "Who wins a tie?",
) {
	return person.call(rulesRoutes.askQuestion, {
		body: { gameId, rulebookId: id, question },
	});
}

function renderScan(lines: string[]) {
	const texts = lines.map(
		(line, index) => `<text x="100" y="${240 + index * 44}">${line}</text>`,
	);
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1240" height="1754" font-family="sans-serif" font-size="32">
		<rect width="1240" height="1754" fill="#f4f0e6"/>${texts.join("")}
	</svg>`;
	return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Each entry of `pages` is the lines of one page's picture. The default is one empty page, without a picture. */
export async function scannedPdf(pages: string[][] = []) {
	const scans = await Promise.all(pages.map(renderScan));
	return drawPdf((pdf) => {
		if (scans.length === 0) pdf.addPage();
		for (const scan of scans) {
			pdf.addPage().image(scan, 0, 0, { width: 595 });
			if (scans.length > 1)
				pdf.text("Scanned with a phone", 400, 810, { lineBreak: false });
		}
	});
}
