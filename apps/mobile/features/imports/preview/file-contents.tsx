import type { ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import type { ImportPreview } from "@lidlift/core/imports/preview-schemas";
import { SectionLabel } from "@lidlift/ui/section-label";
import { StatCells } from "@lidlift/ui/stat-cells";
import { PreviewGameRow, PreviewPlayRow } from "./preview-rows";

export function FileContents({
	preview,
}: {
	preview: ImportPreview;
}): ReactNode {
	const { counts, games, plays } = preview;
	const cells = Object.entries(counts)
		.filter(([, count]) => count > 0)
		.map(([label, count]) => ({ label, value: formatCount(count) }));
	return (
		<>
			{cells.length > 1 && (
				<StatCells cells={cells} columns={cells.length === 3 ? 3 : 2} />
			)}
			{games.length > 0 && (
				<View>
					<SectionLabel>Preview · first games</SectionLabel>
					{games.map((game, index) => (
						<PreviewGameRow key={index} game={game} />
					))}
				</View>
			)}
			{plays.length > 0 && (
				<View>
					<SectionLabel>Preview · first plays</SectionLabel>
					{plays.map((play, index) => (
						<PreviewPlayRow key={index} play={play} />
					))}
				</View>
			)}
		</>
	);
}
