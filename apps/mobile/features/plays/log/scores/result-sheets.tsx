import type { ReactNode } from "react";
import { View } from "react-native";
import { hasWon, placesOf } from "@lidlift/core/plays/results";
import { sidesOf } from "@lidlift/core/plays/sides";
import { readResult } from "@lidlift/forms/play/read-play";
import { setRanks, setWinners } from "@lidlift/forms/play/result-steps";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";
import { Button } from "@lidlift/ui/button";
import { Checkbox } from "@lidlift/ui/checkbox";
import { Sheet } from "@lidlift/ui/sheet";
import { usePlayerLook } from "@/features/people/use-player-look";
import { OrderSheet } from "../order-sheet";

interface ResultSheetProps {
	form: PlayForm;
	onClose: () => void;
}

interface SideItem {
	seatIds: string[];
	name: string;
	position: number | null;
	isWinner: boolean;
}

function useSideItems({ values }: PlayForm): SideItem[] {
	const getPlayerLook = usePlayerLook();
	const result = readResult(values);
	const positionsById = placesOf(result);
	return sidesOf(result.participants).map((side) => ({
		seatIds: side.seats.map(({ id }) => id),
		name: side.seats.map((seat) => getPlayerLook(seat).name).join(" & "),
		position: positionsById.get(side.seats[0]?.id ?? "") ?? null,
		isWinner: hasWon(side),
	}));
}

export function FinishingOrderSheet({
	form,
	onClose,
}: ResultSheetProps): ReactNode {
	const items = useSideItems(form);
	return (
		<OrderSheet
			allowsTies
			title="Finishing order"
			items={items}
			onChange={(ranksById) => form.change(setRanks(ranksById))}
			onClose={onClose}
		/>
	);
}

export function SharedWinSheet({ form, onClose }: ResultSheetProps): ReactNode {
	const items = useSideItems(form);

	function toggleSide(toggled: SideItem) {
		const winners = items.filter((item) =>
			item === toggled ? !item.isWinner : item.isWinner,
		);
		form.change(setWinners(winners.flatMap(({ seatIds }) => seatIds)));
	}

	return (
		<Sheet
			open
			title="Who shares the win?"
			onClose={onClose}
			footer={
				<Button
					label="Done"
					variant="primary"
					onPress={onClose}
					className="flex-1"
				/>
			}
		>
			<View>
				{items.map((item) => (
					<Checkbox
						key={item.seatIds.join()}
						label={item.name}
						value={item.isWinner}
						onChange={() => toggleSide(item)}
					/>
				))}
			</View>
		</Sheet>
	);
}
