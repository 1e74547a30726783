import sharp from "sharp";

export function toBlob(bytes: Buffer) {
	return new Blob([new Uint8Array(bytes)]);
}

export function createBlankImage(width: number, height: number) {
	return sharp({ create: { width, height, channels: 3, background: "teal" } });
}

/** A JPEG of a rotated box lid with one title line for each entry of `titleLines`. */
export function renderBoxPhoto(...titleLines: string[]) {
	const title = titleLines.map(
		(line, index) => `<text x="450" y="${450 + index * 130}">${line}</text>`,
	);
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
		<rect width="900" height="1200" fill="#a67c52"/>
		<g transform="rotate(-6 450 600)">
			<rect x="60" y="210" width="780" height="780" fill="#17335c"/>
			<circle cx="320" cy="820" r="130" fill="#e0533d"/>
			<g font-family="sans-serif" font-weight="bold" font-size="105" text-anchor="middle" fill="#ffe9a8">${title.join("")}</g>
		</g>
	</svg>`;
	return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
