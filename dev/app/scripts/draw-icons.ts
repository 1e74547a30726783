import path from "node:path";
import sharp from "sharp";
import { colors, type Scheme } from "@lidlift/ui/lib/colors";
import { MARK_SIDE, markSquares } from "@lidlift/ui/lib/mark-shapes";

interface Picture {
	file: string;
	pixels: number;
	/** How much of the picture's width the mark takes. Launchers crop to a circle. */
	share: number;
	scheme?: Scheme;
	clear?: boolean;
}

const pictures: Picture[] = [
	{ file: "assets/icon.png", pixels: 1024, share: 9 / 16 },
	{ file: "assets/adaptive-icon.png", pixels: 1024, share: 3 / 8, clear: true },
	{ file: "assets/splash-dark.png", pixels: 1024, share: 9 / 16, clear: true },
	{
		file: "assets/splash-light.png",
		pixels: 1024,
		share: 9 / 16,
		clear: true,
		scheme: "light",
	},
	{ file: "assets/favicon.png", pixels: 48, share: 3 / 4 },
	{ file: "web/icon-192.png", pixels: 192, share: 9 / 16 },
	{ file: "web/icon-512.png", pixels: 512, share: 9 / 16 },
];

function drawing({ pixels, share, scheme = "dark", clear }: Picture): string {
	const margin = (pixels * (1 - share)) / 2;
	const squares = markSquares(scheme).map(
		({ x, y, side, fill }) =>
			`<rect x="${x}" y="${y}" width="${side}" height="${side}" fill="${fill}"/>`,
	);
	return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}">
		<rect width="100%" height="100%" fill="${clear ? "none" : colors[scheme].background}"/>
		<g transform="translate(${margin} ${margin}) scale(${(pixels * share) / MARK_SIDE})">${squares.join("")}</g>
	</svg>`;
}

for (const picture of pictures) {
	void sharp(Buffer.from(drawing(picture)))
		.png({ compressionLevel: 9 })
		.toFile(path.join(__dirname, "../../../apps/mobile", picture.file));
}
