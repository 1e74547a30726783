import type { ReactNode } from "react";
import { View } from "react-native";
import { Notice } from "@lidlift/ui/notice";
import { Switch } from "@lidlift/ui/switch";
import { describePerson } from "./describe-person";
import type { PeopleProps } from "./mapping-props";
import { SelectRow } from "./select-row";

const QUESTION = "Which player are you?";

export function MeQuestion({
	preview: { people, problem, sheet },
	choices,
	onChange,
}: PeopleProps): ReactNode {
	if (people.length === 0) return null;
	const isRequired = problem?.code === "unknown_player";
	const myName = people.find(({ isMe }) => isMe)?.name ?? null;
	const isInEveryPlay = sheet?.mapping.isMeInEveryPlay ?? null;
	return (
		<View>
			{isRequired && (
				<Notice
					tone="accent"
					message="Nothing here says which player you are. Choose, so that your wins are right."
				/>
			)}
			<SelectRow<string | null | undefined>
				title={QUESTION}
				caption="For your wins and bests"
				question={QUESTION}
				options={[
					{ value: null, label: "None" },
					...people.map((person) => ({
						value: person.name,
						label: person.name,
						hint: describePerson(person),
					})),
				]}
				value={isRequired ? undefined : myName}
				onChange={(me) => onChange({ me })}
			/>
			{isInEveryPlay !== null && (
				<Switch
					label="I took part in all these plays"
					hint="The file names only the winners"
					value={choices.isMeInEveryPlay ?? isInEveryPlay}
					onChange={(isMeInEveryPlay) => onChange({ isMeInEveryPlay })}
					className="border-b border-line py-2"
				/>
			)}
		</View>
	);
}
