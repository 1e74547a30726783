import type { ReactNode } from "react";
import { View } from "react-native";
import { id as idSchema } from "@lidlift/core/field-schemas";
import type { Night } from "@lidlift/core/nights/schemas";
import { listPackedGames } from "@lidlift/core/nights/shortlist";
import { Checkbox } from "@lidlift/ui/checkbox";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { useDeviceValue } from "@/lib/library/use-device-value";

const parseIds = (stored: unknown) => idSchema.array().safeParse(stored).data;

/** The viewer's boxes as a checklist, and what the others bring. */
export function PackingList({ night }: { night: Night }): ReactNode {
	const { value: packedIds, update } = useDeviceValue(
		`packed-${night.id}`,
		parseIds,
	);
	const ownGames = listPackedGames(night, night.viewerAttendeeId ?? "");
	const others = night.attendees
		.filter(({ id }) => id !== night.viewerAttendeeId)
		.map(({ id, name }) => ({ id, name, games: listPackedGames(night, id) }))
		.filter(({ games }) => games.length > 0);

	function setPacked(gameId: string, isPacked: boolean) {
		update((ids) => {
			const otherIds = (ids ?? []).filter((id) => id !== gameId);
			return isPacked ? [...otherIds, gameId] : otherIds;
		});
	}

	return (
		<View className="gap-1">
			<SectionLabel>Your packing list</SectionLabel>
			{ownGames.length === 0 && <Text>Nothing to bring.</Text>}
			<View>
				{ownGames.map(({ id, name }) => (
					<Checkbox
						key={id}
						label={name}
						value={packedIds?.includes(id) ?? false}
						onChange={(isPacked) => setPacked(id, isPacked)}
					/>
				))}
			</View>
			{others.map(({ id, name, games }) => (
				<Text
					key={id}
					variant="muted"
				>{`${name}: ${games.map((game) => game.name).join(", ")}`}</Text>
			))}
		</View>
	);
}
