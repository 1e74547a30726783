import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { guestKey } from "@lidlift/core/guests/guest-index";
import { suggestByName, type Guest } from "@lidlift/core/plays/guests";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { showToast } from "@lidlift/ui/lib/toast";
import { Notice } from "@lidlift/ui/notice";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Sheet } from "@lidlift/ui/sheet";
import { TextField } from "@lidlift/ui/text-field";
import { useEdit } from "@/lib/library/use-edit";

interface RenameGuestSheetProps {
	guest: Guest;
	guests: Guest[];
	onClose: () => void;
}

const MAX_SUGGESTIONS = 8;

/** Giving a guest another guest's name merges the two. */
export function RenameGuestSheet({
	guest,
	guests,
	onClose,
}: RenameGuestSheetProps): ReactNode {
	const edit = useEdit();
	const [name, setName] = useState(guest.name);
	const [selected, setSelected] = useState<Guest>();
	const others = guests.filter(({ key }) => key !== guest.key);
	const mergeTarget =
		selected ??
		(name === guest.name
			? undefined
			: others.find((other) => guestKey(other.name) === guestKey(name)));
	const suggestions =
		name === guest.name
			? [...new Set([...suggestByName(others, name.slice(0, 2)), ...others])]
			: suggestByName(others, name);

	const rename = useMutation({
		async mutationFn() {
			const to = mergeTarget?.name ?? name.trim();
			await edit("renameGuest", {
				body: { from: guest.name, fromId: guest.id, to, toId: mergeTarget?.id },
			});
			onClose();
			showToast(mergeTarget ? `Merged into ${to}` : `Renamed to ${to}`);
		},
	});

	function changeName(text: string, target?: Guest) {
		setSelected(target);
		setName(text);
		rename.reset();
	}

	return (
		<Sheet
			open
			title={`Rename ${guest.name}`}
			onClose={onClose}
			footer={
				<Button
					label={mergeTarget ? "Merge" : "Rename"}
					variant="primary"
					busy={rename.isPending}
					onPress={() => rename.mutate()}
					className="flex-1"
				/>
			}
		>
			<TextField
				label="Name"
				hint={`Changes it in ${plural(guest.playCount, "play")}.`}
				autoFocus
				selectTextOnFocus
				autoCapitalize="words"
				autoComplete="off"
				value={name}
				error={rename.error && errorMessage(rename.error)}
				onChangeText={changeName}
				onSubmitEditing={mergeTarget ? undefined : () => rename.mutate()}
			/>
			{suggestions.length > 0 && (
				<View className="gap-1">
					<SectionLabel>Or merge into</SectionLabel>
					<ChipRow>
						{suggestions.slice(0, MAX_SUGGESTIONS).map((other) => (
							<Chip
								key={other.key}
								label={other.name}
								selected={other.key === mergeTarget?.key}
								onPress={() =>
									other.key === mergeTarget?.key
										? changeName(guest.name)
										: changeName(other.name, other)
								}
							/>
						))}
					</ChipRow>
				</View>
			)}
			{mergeTarget && !rename.error && (
				<Notice
					icon="call-merge"
					tone="accent"
					message={`${guest.name} and ${mergeTarget.name} become one guest with ${plural(guest.playCount + mergeTarget.playCount, "play")}. This can't be undone.`}
				/>
			)}
		</Sheet>
	);
}
