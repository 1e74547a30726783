import { useMemo, useState, type ReactNode } from "react";
import { formatCount } from "@lidlift/core/formats";
import { getPlayerStats } from "@lidlift/core/stats/player-stats";
import {
	getWinRates,
	type WinRate,
	type WinRateDimension,
} from "@lidlift/core/stats/win-rates";
import { describeWinRate } from "@lidlift/core/stats/win-record";
import { plural } from "@lidlift/core/words";
import { OptionSheet } from "@lidlift/ui/option-sheet";
import { TextButton } from "@lidlift/ui/text-button";
import { useBotIds } from "@/features/people/use-bot-ids";
import { describeTurnOrder } from "@/features/plays/filter/describe-filter-value";
import { getHistoryHref } from "@/features/plays/filter/filter-hrefs";
import { useLibrary } from "@/lib/library/use-library";
import { Bar } from "./bar";
import { ChartCard } from "./chart-card";
import type { FigureProps } from "./figure-props";
import { FigureRow } from "./figure-row";
import { Leaderboard } from "./leaderboard";
import { PagedRows } from "./paged-rows";

/** The first view that has data is the default. */
const VIEWS = [
	{ value: "role", label: "By role", title: "Who wins" },
	{ value: "player", label: "By player", title: "Who wins" },
	{ value: "variant", label: "By variant", title: "When you win" },
	{ value: "turnOrder", label: "By turn order", title: "Who wins" },
	{ value: "playerCount", label: "By player count", title: "When you win" },
] as const;

interface WinRateRowProps extends Pick<FigureProps, "filter"> {
	dimension: WinRateDimension;
	rate: WinRate;
}

function getRowName(
	dimension: WinRateDimension,
	{ key, name }: WinRate,
): string {
	if (dimension === "turnOrder") return describeTurnOrder(key);
	return dimension === "playerCount" ? plural(Number(key), "player") : name;
}

function WinRateRow({ dimension, rate, filter }: WinRateRowProps): ReactNode {
	const profileId = useLibrary(({ account }) => account.profile.id);
	const { key, winCount, playCount } = rate;
	const isOwnRate = dimension === "variant" || dimension === "playerCount";
	const percentage = describeWinRate({
		wins: winCount,
		losses: playCount - winCount,
	});
	return (
		<FigureRow
			name={getRowName(dimension, rate)}
			detail={`${formatCount(winCount)} of ${formatCount(playCount)}`}
			value={percentage}
			description={`won ${formatCount(winCount)} of ${plural(playCount, "play")}, ${percentage}`}
			href={getHistoryHref(filter, {
				[dimension]: key,
				player: isOwnRate ? profileId : "",
				subset: "decided",
			})}
		>
			<Bar fraction={winCount / playCount} />
		</FigureRow>
	);
}

/** Win rates in the plays of one game. Offers only the views that have data. */
export function WhoWinsCard({ plays, filter }: FigureProps): ReactNode {
	const profileId = useLibrary(({ account }) => account.profile.id);
	const botIds = useBotIds();
	const [selectedValue, setSelectedValue] = useState<string>();
	const [isChoosing, setChoosing] = useState(false);
	const rates = useMemo(
		() => getWinRates(plays, profileId),
		[plays, profileId],
	);
	const players = getPlayerStats(plays).filter(({ key }) => !botIds.has(key));
	const views = VIEWS.filter(({ value }) =>
		value === "player" ? players.length > 1 : rates[value].length > 0,
	);
	const view = views.find(({ value }) => value === selectedValue) ?? views[0];
	if (!view) return null;

	const dimension = view.value;
	return (
		<ChartCard
			title={view.title}
			aside={view.label.toLowerCase()}
			action={
				views.length > 1 ? (
					<TextButton
						dropdown
						label={view.label}
						className="-my-3"
						onPress={() => setChoosing(true)}
					/>
				) : null
			}
		>
			{dimension === "player" ? (
				<Leaderboard players={players} plays={plays} filter={filter} />
			) : (
				<PagedRows
					key={dimension}
					entries={rates[dimension]}
					renderRow={(rate) => (
						<WinRateRow dimension={dimension} rate={rate} filter={filter} />
					)}
				/>
			)}
			<OptionSheet
				open={isChoosing}
				title="Win rate"
				options={views}
				value={dimension}
				onChange={setSelectedValue}
				onClose={() => setChoosing(false)}
			/>
		</ChartCard>
	);
}
