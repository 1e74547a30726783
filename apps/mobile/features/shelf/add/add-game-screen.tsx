import type { ShelfStatus } from "@lidlift/core/shapes/shelf";
import { viewFromParams } from "@lidlift/core/shelf/shelf-view";
import { goBack } from "@lidlift/ui/lib/go-back";
import { useDocumentTitle } from "@lidlift/ui/lib/use-document-title";
import { ListRow } from "@lidlift/ui/list-row";
import { Segmented } from "@lidlift/ui/segmented";
import { Sheet } from "@lidlift/ui/sheet";
import { useState, type ReactNode } from "react";
import { useUrlParams } from "@/lib/use-url-params";
import { GameFormSheet } from "../game-form-sheet";
import { GameSearch } from "../game-search";
import { statusOptions } from "../statuses";
import { AddRow } from "./add-row";
import { useAddByHand } from "./use-add-by-hand";

export function AddGameScreen(): ReactNode {
	useDocumentTitle("Add game");
	const [params, setParams] = useUrlParams();
	const { status, query } = viewFromParams(params);
	const [nameByHand, setNameByHand] = useState<string>();
	const addByHand = useAddByHand();

	function byHandRow(name: string, hint: string) {
		return (
			<ListRow
				icon="pencil-outline"
				title="Enter it by hand"
				subtitle={hint}
				onPress={() => setNameByHand(name)}
			/>
		);
	}

	return (
		<Sheet open tall title="Add game" onClose={() => goBack()}>
			<Segmented<ShelfStatus>
				label="Add to"
				options={statusOptions}
				value={status}
				onChange={(list) => setParams({ list })}
			/>
			<GameSearch
				initialQuery={query}
				renderGame={(game) => <AddRow game={game} status={status} />}
				footer={(typed) =>
					byHandRow(typed, "Not in the list? A name is all it takes.")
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
						{byHandRow("", "For a prototype, or a game too rare to find.")}
						<ListRow
							icon="tray-arrow-down"
							title="Import a collection"
							subtitle="From BoardGameGeek, BG Stats or a CSV file."
							href="/import"
						/>
					</>
				}
			/>
			{nameByHand !== undefined && (
				<GameFormSheet
					title="Enter a game"
					saveLabel={status === "owned" ? "Add to shelf" : "Add to wishlist"}
					initial={{ name: nameByHand }}
					onSave={(facts) => addByHand(facts, status)}
					onClose={() => setNameByHand(undefined)}
				/>
			)}
		</Sheet>
	);
}
