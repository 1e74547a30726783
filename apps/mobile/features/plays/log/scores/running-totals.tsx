import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { PlayValues } from "@lidlift/forms/play/play-values";
import { readSeats } from "@lidlift/forms/play/read-play";
import { PlayerAvatar } from "@/features/people/player-avatar";
import { Total } from "../../sheet-grid";

/** Keeps the players and totals in view while a long sheet scrolls. Screen readers get them from the sheet. */
export function RunningTotals({ values }: { values: PlayValues }): ReactNode {
	return (
		<ScrollView
			horizontal
			aria-hidden
			testID="running-totals"
			keyboardShouldPersistTaps="always"
			showsHorizontalScrollIndicator={false}
			className="grow-0 border-b border-line"
			contentContainerClassName="grow gap-2 pb-1"
		>
			{readSeats(values).map((seat) => (
				<View key={seat.id} className="min-w-9 grow items-center">
					<PlayerAvatar player={seat} size={24} />
					<Total seat={seat} />
				</View>
			))}
		</ScrollView>
	);
}
