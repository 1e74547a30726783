import type { ReactNode } from "react";
import { View } from "react-native";
import { placesOf } from "@lidlift/core/plays/results";
import { readResult } from "@lidlift/forms/play/read-play";
import { hasTeams } from "@lidlift/forms/play/team-steps";
import { Avatar } from "@lidlift/ui/avatar";
import { Text } from "@lidlift/ui/text";
import { usePlayerLook } from "@/features/people/use-player-look";
import { Crown, type SeatControlProps } from "./crown";
import { ScoreCell } from "./score-cell";
import { TeamButton } from "./team-button";
import type { ScoringProps } from "./use-score-pad";

interface Column {
	title: string;
	width: number;
	cell: (control: SeatControlProps) => ReactNode;
}

/** With one score or none, each player gets a row, so any table fits a phone. */
export function ScoreList({ form, pad }: ScoringProps): ReactNode {
	const lookOf = usePlayerLook();
	const { values, change } = form;
	const result = readResult(values);
	const { participants } = result;
	const ranksById = participants.some(({ rank }) => rank !== null)
		? placesOf(result)
		: null;
	const hasPoints = values.rule !== "noPoints";
	const offered: (Column | false)[] = [
		hasTeams(participants) && {
			title: "Team",
			width: 62,
			cell: (control) => <TeamButton {...control} />,
		},
		hasPoints && {
			title: "Score",
			width: hasTeams(participants) ? 64 : 92,
			cell: ({ seat, name }) => (
				<ScoreCell
					form={form}
					pad={pad}
					seatId={seat.id}
					row={0}
					label={`Score for ${name}`}
				/>
			),
		},
		values.rule !== "cooperative" && {
			title: "Winner",
			width: 60,
			cell: (control) => <Crown {...control} />,
		},
	];
	const columns = offered.filter((column) => column !== false);

	return (
		<View className="border border-line bg-card">
			<View aria-hidden className="flex-row justify-end">
				{columns.map(({ title, width }) => (
					<View
						key={title}
						style={{ width }}
						className="border-l border-line py-1.5"
					>
						<Text
							variant="muted"
							numberOfLines={1}
							className="text-center text-[13px]"
						>
							{title}
						</Text>
					</View>
				))}
			</View>
			{participants.map((seat) => {
				const { name, initials, color } = lookOf(seat);
				return (
					<View key={seat.id} className="flex-row border-t border-line">
						<View className="flex-1 flex-row items-center gap-2 px-3">
							{ranksById && (
								<Text tone="muted" className="min-w-4 font-mono">
									{ranksById.get(seat.id) ?? "–"}
								</Text>
							)}
							{columns.length < 3 && (
								<Avatar initials={initials} color={color} size={26} />
							)}
							<Text
								tone={seat.isWinner ? "win" : "text"}
								numberOfLines={1}
								className="flex-1 font-semibold"
							>
								{name}
							</Text>
						</View>
						{columns.map(({ title, width, cell }) => (
							<View
								key={title}
								style={{ width }}
								className="justify-center border-l border-line"
							>
								{cell({ seat, name, change })}
							</View>
						))}
					</View>
				);
			})}
		</View>
	);
}
