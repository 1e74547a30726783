import { useState, type ReactNode } from "react";
import { View } from "react-native";
import {
	CHALLENGE_KINDS,
	challenges,
	type ChallengeKind,
} from "@lidlift/core/challenges/collection";
import { ListRow } from "@lidlift/ui/list-row";
import { Sheet } from "@lidlift/ui/sheet";
import { useToday } from "@/lib/use-today";
import { KIND_DETAILS } from "../challenge-kinds";
import { ChallengeSheet } from "./challenge-sheet";
import { getCalendarPeriod } from "./period-field";

const DEFAULT_TOTAL_PLAY_COUNT = 100;

export function NewChallengeFlow({
	onClose,
}: {
	onClose: () => void;
}): ReactNode {
	const today = useToday();
	const [kind, setKind] = useState<ChallengeKind>();
	if (kind)
		return (
			<ChallengeSheet
				initialFields={{
					...challenges.defaults,
					...getCalendarPeriod(today, "year"),
					...(kind === "plays" && { playCount: DEFAULT_TOTAL_PLAY_COUNT }),
					kind,
					name: "",
				}}
				onClose={onClose}
			/>
		);
	return (
		<Sheet open title="New challenge" onClose={onClose}>
			<View className="border-t border-line">
				{CHALLENGE_KINDS.map((option) => {
					const { label, hint, icon } = KIND_DETAILS[option];
					return (
						<ListRow
							key={option}
							title={label}
							subtitle={hint}
							icon={icon}
							onPress={() => setKind(option)}
						/>
					);
				})}
			</View>
		</Sheet>
	);
}
