import { useState, type ReactElement, type ReactNode } from "react";
import { limits } from "@lidlift/core/limits";
import { suggestByName, type Guest } from "@lidlift/core/plays/guests";
import { profilePlayer, toGuestPlayer } from "@lidlift/core/plays/seats";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { CheckMark } from "@lidlift/ui/check-mark";
import { ListRow } from "@lidlift/ui/list-row";
import { ScreenList } from "@lidlift/ui/screen-list";
import { SearchField } from "@lidlift/ui/search-field";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { PlayerAvatar } from "./player-avatar";

interface PersonPickerSheetProps<Person> {
	title: string;
	searchLabel: string;
	people: readonly Person[];
	/** Shown when `people` is empty. */
	emptyMessage?: string;
	/** Renders a row below the results for the trimmed search text. */
	renderFooter?: (query: string, clearQuery: () => void) => ReactElement | null;
	/** Makes the rows checkboxes, and adds a Done button. */
	isSelected?: (person: Person) => boolean;
	onPick: (person: Person) => void;
	onClose: () => void;
}

function getRowText(person: PublicProfile | Guest) {
	return "handle" in person
		? {
				name: person.displayName,
				detail: `@${person.handle}`,
				player: profilePlayer(person.id),
			}
		: {
				name: person.name,
				detail: `Guest · ${plural(person.playCount, "play")}`,
				player: toGuestPlayer(person),
			};
}

/** A searchable list of friends, guests or both. Mount it to open it. */
export function PersonPickerSheet<Person extends PublicProfile | Guest>({
	title,
	searchLabel,
	people,
	emptyMessage,
	renderFooter,
	isSelected,
	onPick,
	onClose,
}: PersonPickerSheetProps<Person>): ReactNode {
	const [query, setQuery] = useState("");
	const options = people.map((person) => ({ person, ...getRowText(person) }));
	const footer = renderFooter?.(query.trim(), () => setQuery(""));

	return (
		<Sheet
			open
			tall
			title={title}
			onClose={onClose}
			footer={
				isSelected && (
					<Button
						label="Done"
						variant="primary"
						onPress={onClose}
						className="flex-1"
					/>
				)
			}
		>
			<SearchField
				label={searchLabel}
				value={query}
				maxLength={limits.nameLength}
				autoCapitalize="words"
				onChangeText={setQuery}
			/>
			<ScreenList
				data={suggestByName(options, query)}
				renderItem={({ item }) => (
					<ListRow
						title={item.name}
						subtitle={item.detail}
						leading={<PlayerAvatar player={item.player} />}
						{...(isSelected && {
							role: "checkbox",
							"aria-checked": isSelected(item.person),
							trailing: <CheckMark checked={isSelected(item.person)} />,
						})}
						onPress={() => onPick(item.person)}
					/>
				)}
				ListEmptyComponent={
					footer ? null : (
						<Text tone="muted" className="py-8 text-center">
							{people.length === 0 ? emptyMessage : "Nobody has that name."}
						</Text>
					)
				}
				ListFooterComponent={footer}
			/>
		</Sheet>
	);
}
