import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { limits } from "@lidlift/core/limits";
import type { ParticipantValues } from "@lidlift/forms/play/play-values";
import {
	setStartPlayer,
	updateParticipant,
} from "@lidlift/forms/play/player-steps";
import { findLastRole, suggestRoles } from "@lidlift/forms/play/suggestions";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";
import { Button } from "@lidlift/ui/button";
import { Chip } from "@lidlift/ui/chip";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { PlayerAvatar } from "@/features/people/player-avatar";
import { usePlayerLook } from "@/features/people/use-player-look";
import { SuggestionField, type Suggestion } from "../suggestion-field";
import { useGamePlays } from "../use-game-plays";
import { useReadySheet } from "../use-ready-sheet";

interface RolesSheetProps {
	form: PlayForm;
	onClose: () => void;
}

const MAX_SUGGESTION_COUNT = 8;

export function RolesSheet({ form, onClose }: RolesSheetProps): ReactNode {
	const { values, change } = form;
	const getPlayerLook = usePlayerLook();
	const gamePlays = useGamePlays(values.game.id);
	const readyRoles = useReadySheet(values)?.roles;
	const roles = useMemo(
		() => suggestRoles(gamePlays, readyRoles),
		[gamePlays, readyRoles],
	);
	const freeRoles = roles.filter(
		(role) => !values.seats.some((seat) => seat.role === role),
	);

	function getSuggestions(seat: ParticipantValues): Suggestion[] {
		const lastRole = findLastRole(gamePlays, seat);
		const others = freeRoles
			.filter((name) => name !== lastRole)
			.map((name) => ({ name }));
		return lastRole
			? [
					{ name: lastRole, label: `Last time: ${lastRole}`, icon: "history" },
					...others,
				]
			: others;
	}

	return (
		<Sheet
			open
			title="Roles and first plays"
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
			{values.seats.map((seat) => {
				const { name } = getPlayerLook(seat);
				return (
					<View key={seat.id} role="group" aria-label={name} className="gap-1">
						<View className="flex-row flex-wrap items-center gap-x-2">
							<PlayerAvatar player={seat} size={26} />
							<Text
								variant="strong"
								numberOfLines={1}
								className="min-w-16 flex-1"
							>
								{name}
							</Text>
							<Chip
								label="Started"
								aria-label={`Started: ${name}`}
								selected={seat.isStartPlayer}
								onPress={() =>
									change(setStartPlayer(seat.isStartPlayer ? null : seat.id))
								}
							/>
							<Chip
								label="First play"
								aria-label={`First play: ${name}`}
								selected={seat.isNewPlayer}
								onPress={() =>
									change(
										updateParticipant(seat.id, {
											isNewPlayer: !seat.isNewPlayer,
										}),
									)
								}
							/>
						</View>
						<SuggestionField
							label={`Role for ${name}`}
							hideLabel
							placeholder="Role or faction"
							maxLength={limits.nameLength}
							value={seat.role}
							suggestions={getSuggestions(seat)}
							maxSuggestionCount={MAX_SUGGESTION_COUNT}
							onChangeText={(role) =>
								change(updateParticipant(seat.id, { role }))
							}
						/>
					</View>
				);
			})}
			{Boolean(readyRoles?.length) && (
				<Text variant="muted" className="text-[13px]">
					The game’s usual roles are model-compiled.
				</Text>
			)}
		</Sheet>
	);
}
