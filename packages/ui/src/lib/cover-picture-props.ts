import type { CoverArt } from "./cover-art";
import type { CoverSource } from "./cover-source";

export interface CoverPictureProps {
	art: CoverArt;
	size?: number;
	title?: { text: string; fontSize: number; padding: number };
	/** Exposes the title as text. Otherwise the name is shown beside the cover, and the title is only part of the picture. */
	isLabel: boolean;
	source?: CoverSource;
	onError: () => void;
}
