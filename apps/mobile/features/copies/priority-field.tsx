import type { ReactNode } from "react";
import { View } from "react-native";
import { PRIORITY_LABELS } from "@lidlift/core/copies/wishes";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";

export function PriorityField({ gameId }: { gameId: string }): ReactNode {
	const edit = useEdit();
	const priority = useLibrary(({ wishes }) => wishes.get(gameId)?.priority);

	function togglePriority(value: number) {
		const body = { priority: value === priority ? null : value };
		void toastFailure(edit("updateWish", { params: { id: gameId }, body }));
	}

	return (
		<View className="gap-1">
			<SectionLabel>Wishlist priority</SectionLabel>
			<ChipRow>
				{PRIORITY_LABELS.map((label, index) => (
					<Chip
						key={label}
						label={label}
						selected={priority === index + 1}
						onPress={() => togglePriority(index + 1)}
					/>
				))}
			</ChipRow>
		</View>
	);
}
