import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import { addMerge } from "@lidlift/core/imports/add-merge";
import type { NameMerge } from "@lidlift/core/imports/mapping-schemas";
import { plural } from "@lidlift/core/words";
import { Badge } from "@lidlift/ui/badge";
import { ListRow } from "@lidlift/ui/list-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import { TextButton } from "@lidlift/ui/text-button";
import { describePerson } from "./describe-person";
import type { PeopleProps } from "./mapping-props";
import { MergeSheet } from "./merge-sheet";

const COLLAPSED_COUNT = 8;

/** The people found, with their plays and wins: a misread file shows here as a stranger or a wrong count. */
export function PeopleList({
	preview: { people },
	choices,
	onChange,
}: PeopleProps): ReactNode {
	const [isExpanded, setIsExpanded] = useState(false);
	const [mergingName, setMergingName] = useState<string | null>(null);
	if (people.length === 0) return null;
	const { merges = [] } = choices;
	const visiblePeople = isExpanded ? people : people.slice(0, COLLAPSED_COUNT);

	function handleMerge(merge: NameMerge): void {
		setMergingName(null);
		const isIntoMe =
			!merge.guestId &&
			people.some(({ name, isMe }) => isMe && name === merge.into);
		onChange({
			merges: addMerge(merges, merge),
			...(isIntoMe && { me: merge.into }),
		});
	}

	return (
		<View>
			<SectionLabel>Players · {formatCount(people.length)}</SectionLabel>
			{visiblePeople.map((person, index) => (
				<ListRow
					key={index}
					title={person.name}
					subtitle={describePerson(person)}
					trailing={person.isMe && <Badge label="You" tone="accent" />}
					actions={
						!person.isMe && (
							<TextButton
								label="Merge"
								aria-label={`Merge ${person.name}`}
								onPress={() => setMergingName(person.name)}
							/>
						)
					}
				/>
			))}
			{visiblePeople.length < people.length && (
				<TextButton
					label={`Show all ${plural(people.length, "player")}`}
					onPress={() => setIsExpanded(true)}
				/>
			)}
			{merges.map((merge) => (
				<ListRow
					key={merge.name}
					tone="muted"
					title={merge.name}
					subtitle={`Merged with ${merge.guestId ? "your guest " : ""}${merge.into}`}
					actions={
						<TextButton
							label="Undo"
							aria-label={`Undo merging ${merge.name}`}
							onPress={() =>
								onChange({ merges: merges.filter((other) => other !== merge) })
							}
						/>
					}
				/>
			))}
			{mergingName !== null && (
				<MergeSheet
					name={mergingName}
					people={people}
					onMerge={handleMerge}
					onClose={() => setMergingName(null)}
				/>
			)}
		</View>
	);
}
