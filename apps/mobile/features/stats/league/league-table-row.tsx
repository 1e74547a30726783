import type { ReactNode } from "react";
import { View } from "react-native";
import { formatCount, formatDecimal } from "@lidlift/core/formats";
import type { LeagueRow } from "@lidlift/core/stats/league-table";
import { Avatar } from "@lidlift/ui/avatar";
import { playerColors } from "@lidlift/ui/lib/colors";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { usePlayerLook } from "@/features/people/use-player-look";

interface LeagueTableRowProps {
	row: LeagueRow;
	/** The absolute margin that fills half of the bar. */
	maxMargin: number;
	href: string;
}

function formatMargin(margin: number): string {
	const digits = formatDecimal(Math.abs(margin), 1);
	if (margin === 0) return digits;
	return margin > 0 ? `+${digits}` : `−${digits}`;
}

export function LeagueTableRow({
	row,
	maxMargin,
	href,
}: LeagueTableRowProps): ReactNode {
	const { name, initials, color } = usePlayerLook()(row.player);
	const isLeader = row.rank === 1 && row.margin > 0;
	const barPercent = (50 * Math.abs(row.margin)) / maxMargin;
	const record = `won ${formatCount(row.winCount)} of ${formatCount(row.playCount)} · ${formatDecimal(row.expectedWinCount, 1)} expected`;
	return (
		<Touchable
			href={href}
			aria-label={`${row.rank}. ${name}: ${formatMargin(row.margin)}, ${record}`}
			className="flex-row items-center gap-3 border-t border-line py-3 web:hover:opacity-80"
		>
			<Text
				tone={isLeader ? "win" : "muted"}
				className="min-w-3 font-mono-bold"
			>
				{row.rank}
			</Text>
			<Avatar initials={initials} color={color} size={40} />
			<View className="flex-1 gap-1">
				<View className="flex-row items-center gap-3">
					<Text variant="strong" numberOfLines={1} className="flex-1">
						{name}
					</Text>
					<Text
						tone={isLeader ? "win" : "text"}
						className="font-mono-bold text-[17px]"
					>
						{formatMargin(row.margin)}
					</Text>
				</View>
				<View className="h-1.5 bg-raised">
					<View
						className="absolute h-full"
						style={{
							left: `${row.margin < 0 ? 50 - barPercent : 50}%`,
							width: `${barPercent}%`,
							backgroundColor: playerColors[color],
						}}
					/>
					<View className="absolute -top-0.5 left-1/2 h-2.5 w-px bg-muted" />
				</View>
				<Text variant="mono">{record}</Text>
			</View>
		</Touchable>
	);
}
