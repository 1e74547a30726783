import { useState, type ReactNode } from "react";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import { viewFromParams } from "@lidlift/core/shelf/shelf-view";
import { ListRow } from "@lidlift/ui/list-row";
import { Segmented } from "@lidlift/ui/segmented";
import { SheetScreen } from "@lidlift/ui/sheet-screen";
import { GameFormSheet } from "@/features/games/game-form-sheet";
import { GameSearch } from "@/features/games/game-search";
import { useUrlParams } from "@/lib/use-url-params";
import { statusOptions } from "../statuses";
import { AddRow } from "./add-row";
import { useAddByHand } from "./use-add-by-hand";

export function AddGameScreen(): ReactNode {
	const [params, setParams] = useUrlParams();
	const { status, query } = viewFromParams(params);
	const [manualName, setManualName] = useState<string>();
	const addByHand = useAddByHand();

	function renderManualEntryRow(name: string, hint: string) {
		return (
			<ListRow
				icon="pencil-outline"
				title="Enter it by hand"
				subtitle={hint}
				onPress={() => setManualName(name)}
			/>
		);
	}

	return (
		<SheetScreen title="Add game">
			<Segmented<ShelfStatus>
				label="Add to"
				options={statusOptions}
				value={status}
				onChange={(list) => setParams({ list })}
			/>
			<GameSearch
				initialQuery={query}
				onQueryChange={(q) => setParams({ q: q || undefined })}
				renderGame={(game) => <AddRow game={game} status={status} />}
				footer={(typed) =>
					renderManualEntryRow(
						typed,
						"Not in the list? A name is all it takes.",
					)
				}
				idle={
					<>
						<ListRow
							icon="barcode-scan"
							title="Scan a barcode"
							subtitle="Point the camera at the back of the box."
							href={`/scan?list=${status}`}
						/>
						<ListRow
							icon="cube-scan"
							title="Scan a box"
							subtitle="Members can photograph the lid instead."
							href={`/box-scan?list=${status}`}
						/>
						{renderManualEntryRow(
							"",
							"For a prototype, or a game too rare to find.",
						)}
						<ListRow
							icon="tray-arrow-down"
							title="Import a collection"
							subtitle="From BoardGameGeek, BG Stats or a CSV file."
							href="/import"
						/>
					</>
				}
			/>
			{manualName !== undefined && (
				<GameFormSheet
					title="Enter a game"
					saveLabel={status === "owned" ? "Add to shelf" : "Add to wishlist"}
					initial={{ name: manualName }}
					onSave={(facts) => addByHand(facts, status)}
					onClose={() => setManualName(undefined)}
				/>
			)}
		</SheetScreen>
	);
}
