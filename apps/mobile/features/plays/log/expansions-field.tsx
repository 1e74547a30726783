import { memo, useMemo, useState } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { expansionName } from "@lidlift/core/shelf/expansion-name";
import { byName } from "@lidlift/core/shelf/sorting";
import { setExpansions } from "@lidlift/forms/play/score-steps";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import { useGame } from "@/features/games/use-game";
import { useStarterCatalog } from "@/features/games/use-starter-catalog";
import { useLibrary } from "@/lib/library/use-library";

interface ExpansionsFieldProps {
	game: Game;
	used: Game[];
	change: PlayForm["change"];
}

/** The person's own expansions are at hand offline too. The catalog's others are one tap further. */
export const ExpansionsField = memo(function ExpansionsField({
	game,
	used,
	change,
}: ExpansionsFieldProps) {
	const games = useLibrary((library) => library.games);
	const catalog = useStarterCatalog().data;
	const getExpansionRows = (expansions: Game[]) =>
		catalog?.findReadySheet(game, expansions)?.expansionCategories ?? [];
	const [showsAll, setShowsAll] = useState(false);
	const listed = useGame(game.id).relatives?.expansions ?? [];
	const familiar = useMemo(
		() =>
			[...games.values()]
				.filter(({ baseGameIds }) => baseGameIds.includes(game.id))
				.sort(byName),
		[games, game.id],
	);

	const offered = new Map(
		[...familiar, ...(showsAll ? listed : []), ...used].map((one) => [
			one.id,
			one,
		]),
	);
	const hidden = listed.filter(({ id }) => !offered.has(id)).length;
	if (offered.size + hidden === 0) return null;

	return (
		<View className="gap-1">
			<SectionLabel>Expansions used</SectionLabel>
			<ChipRow>
				{[...offered.values()].map((expansion) => {
					const others = used.filter(({ id }) => id !== expansion.id);
					const isUsed = others.length < used.length;
					return (
						<Chip
							key={expansion.id}
							label={expansionName(expansion.name, game.name)}
							selected={isUsed}
							onPress={() =>
								change(
									setExpansions(
										isUsed ? others : [...used, expansion],
										getExpansionRows,
									),
								)
							}
						/>
					);
				})}
				{hidden > 0 && (
					<Chip
						label={offered.size > 0 ? `${hidden} more` : "Choose"}
						dropdown
						onPress={() => setShowsAll(true)}
					/>
				)}
			</ChipRow>
		</View>
	);
});
