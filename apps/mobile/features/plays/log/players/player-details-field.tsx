import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { ParticipantValues } from "@lidlift/forms/play/play-values";
import { setTurnOrder } from "@lidlift/forms/play/player-steps";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { usePlayerLook } from "@/features/people/use-player-look";
import { OrderSheet } from "../order-sheet";
import type { ScoringProps } from "../scores/use-score-pad";
import { RolesSheet } from "./roles-sheet";

function describeDetails({
	role,
	turnOrder,
	isStartPlayer,
	isNewPlayer,
}: ParticipantValues): string {
	const turn = isStartPlayer ? "started" : turnOrder && `turn ${turnOrder}`;
	return [role.trim(), turn, isNewPlayer && "first play"]
		.filter(Boolean)
		.join(" · ");
}

/** Each player's role, turn and first play. */
export function PlayerDetailsField({ form, pad }: ScoringProps): ReactNode {
	const getPlayerLook = usePlayerLook();
	const [sheet, setSheet] = useState<"roles" | "turnOrder">();
	const { seats } = form.values;
	if (seats.length === 0) return null;

	function openSheet(name: typeof sheet) {
		pad.close();
		setSheet(name);
	}
	const closeSheet = () => setSheet(undefined);

	return (
		<View className="gap-1">
			<SectionLabel>At the table</SectionLabel>
			{seats.filter(describeDetails).map((seat) => (
				<Text key={seat.id} variant="muted" tone="text">
					{`${getPlayerLook(seat).name}: ${describeDetails(seat)}`}
				</Text>
			))}
			<ChipRow>
				<Chip
					label="Roles and first plays"
					icon="drama-masks"
					onPress={() => openSheet("roles")}
				/>
				{seats.length > 1 && (
					<Chip
						label="Turn order"
						icon="format-list-numbered"
						onPress={() => openSheet("turnOrder")}
					/>
				)}
			</ChipRow>
			{sheet === "roles" && <RolesSheet form={form} onClose={closeSheet} />}
			{sheet === "turnOrder" && (
				<OrderSheet
					title="Turn order"
					items={seats.map((seat) => ({
						seatIds: [seat.id],
						name: getPlayerLook(seat).name,
						position: seat.turnOrder,
					}))}
					onChange={(turnsById) => form.change(setTurnOrder(turnsById))}
					onClose={closeSheet}
				/>
			)}
		</View>
	);
}
