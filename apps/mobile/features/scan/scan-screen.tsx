import type { BarcodeSettings } from "expo-camera";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { Screen } from "@lidlift/ui/screen";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { GameRow } from "@/features/games/game-row";
import { NamesakeNotice } from "@/features/games/namesake-notice";
import { useAddGame } from "@/features/shelf/use-add-game";
import { useLibrary } from "@/lib/library/use-library";
import { BarcodeReaderGate } from "./barcode-reader-gate";
import { NoCamera } from "./no-camera";
import { ScannedGame } from "./scanned-game";
import { TypedBarcode } from "./typed-barcode";
import { useBarcodeSightings } from "./use-barcode-sightings";
import { useCameraAccess } from "./use-camera-access";
import { useTargetList } from "./use-target-list";
import { Viewfinder } from "./viewfinder";

const MAX_LISTED_GAMES = 20;
const VIEWFINDER_HEIGHT = "h-52 sm:h-80";
const RETAIL_CODES: BarcodeSettings = { barcodeTypes: ["ean13", "upc_a"] };

/** The camera stays on, so a whole shelf is one tap a box. */
export function ScanScreen(): ReactNode {
	const camera = useCameraAccess();
	const { status, chooser } = useTargetList();
	const addGame = useAddGame();
	const shelf = useLibrary((library) => library.shelf);
	const [code, setCode] = useState<string>();
	const [scanned, setScanned] = useState<Game[]>([]);
	const onBarcodeScanned = useBarcodeSightings(setCode);
	const added = scanned.filter(({ id }) => shelf.has(id));

	async function addScannedGame(game: Game) {
		if (!(await addGame(game, status))) return;
		setScanned((earlier) => [
			game,
			...earlier.filter(({ id }) => id !== game.id),
		]);
		setCode((latest) => (latest === code ? undefined : latest));
	}

	return (
		<Screen
			title="Scan a barcode"
			width="narrow"
			scroll
			refreshable={false}
			footer={<TypedBarcode onCode={setCode} />}
		>
			{chooser}
			{camera.state === "unavailable" ? (
				<NoCamera status={status} onRetry={camera.retry} />
			) : (
				<BarcodeReaderGate skeletonClassName={VIEWFINDER_HEIGHT}>
					<Viewfinder
						allowed={camera.state === "allowed"}
						hint={
							added.length > 0
								? "Ready for the next box"
								: "Hold the barcode inside the frame"
						}
						className={VIEWFINDER_HEIGHT}
						frameClassName="h-28 w-56"
						barcodeScannerSettings={RETAIL_CODES}
						onBarcodeScanned={onBarcodeScanned}
						onMountError={camera.onMountError}
					/>
				</BarcodeReaderGate>
			)}
			{code && (
				<ScannedGame code={code} status={status} onAdd={addScannedGame} />
			)}
			{added.length > 0 && (
				<View>
					<SectionLabel trailing={<Text variant="mono">{added.length}</Text>}>
						Added
					</SectionLabel>
					{added.slice(0, MAX_LISTED_GAMES).map((game) => (
						<View key={game.id}>
							<GameRow game={game} />
							<NamesakeNotice game={game} className="my-2" />
						</View>
					))}
				</View>
			)}
		</Screen>
	);
}
