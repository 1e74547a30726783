import { useState, type ReactNode } from "react";
import type { NameMerge } from "@lidlift/core/imports/mapping-schemas";
import type { PreviewPerson } from "@lidlift/core/imports/preview-schemas";
import { foldName } from "@lidlift/core/names";
import { plural } from "@lidlift/core/words";
import { ListRow } from "@lidlift/ui/list-row";
import { SearchField } from "@lidlift/ui/search-field";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { useGuests } from "@/features/people/use-guests";
import { describePerson } from "./describe-person";

const MAX_VISIBLE_COUNT = 50;
const MIN_SEARCHABLE_COUNT = 8;

interface MergeSheetProps {
	name: string;
	people: PreviewPerson[];
	onMerge: (merge: NameMerge) => void;
	onClose: () => void;
}

/** Picks another of the file's players, or an existing guest, for `name`. Mount it to open it. */
export function MergeSheet({
	name,
	people,
	onMerge,
	onClose,
}: MergeSheetProps): ReactNode {
	const [query, setQuery] = useState("");
	const guests = useGuests();
	const targets = [
		...people
			.filter((person) => person.name !== name)
			.map((person) => ({
				merge: { name, into: person.name },
				hint: `${person.isMe ? "You" : "In this import"} · ${describePerson(person)}`,
			})),
		...guests.map((guest) => ({
			merge: { name, into: guest.name, guestId: guest.id },
			hint: `Your guest · ${plural(guest.playCount, "play")}`,
		})),
	];
	const matches = targets.filter(({ merge }) =>
		foldName(merge.into).includes(foldName(query)),
	);

	return (
		<Sheet open title={`Who is the same person as ${name}?`} onClose={onClose}>
			{targets.length >= MIN_SEARCHABLE_COUNT && (
				<SearchField
					label="Search names"
					value={query}
					onChangeText={setQuery}
				/>
			)}
			{matches.slice(0, MAX_VISIBLE_COUNT).map(({ merge, hint }, index) => (
				<ListRow
					key={index}
					title={merge.into}
					subtitle={hint}
					onPress={() => onMerge(merge)}
				/>
			))}
			{matches.length === 0 && (
				<Text variant="muted">There is nobody to merge with.</Text>
			)}
			{matches.length > MAX_VISIBLE_COUNT && (
				<Text variant="muted">Search to find the others.</Text>
			)}
		</Sheet>
	);
}
