import sharp from "sharp";
import { rulebookPdf } from "../../support/rulebook-pdf";
import { ferryman } from "../../support/rulebooks";
import { MARKERS } from "./scenario";

export async function createPhotoFile(width = 64, height = 64): Promise<File> {
	const png = await sharp({
		create: { width, height, channels: 3, background: "white" },
	})
		.png()
		.toBuffer();
	return new File([new Uint8Array(png)], "scores.png");
}

export async function createRulebookFile(): Promise<File> {
	const pdf = await rulebookPdf(ferryman);
	return new File([new Uint8Array(pdf)], `${MARKERS.rulebook}.pdf`);
}

export function createCsvFile(name = MARKERS.importFile): File {
	return new File(["Name,Rating\nAzul,8\nUnlisted Game,5\n"], `${name}.csv`);
}
