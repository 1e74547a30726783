import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import {
	describePeriod,
	kindOf,
	type Period,
} from "@lidlift/core/stats/period";
import { computeReview, listReviewPeriods } from "@lidlift/core/stats/review";
import { Chip } from "@lidlift/ui/chip";
import { Icon } from "@lidlift/ui/icon";
import { ListRow } from "@lidlift/ui/list-row";
import { OptionSheet } from "@lidlift/ui/option-sheet";
import { getFirstName } from "@/features/people/first-name";
import { PictureSheet } from "@/features/pictures/picture-sheet";
import { useLibrary } from "@/lib/library/use-library";
import { DaysPicture, GamesPicture, PeoplePicture } from "./review-pictures";

const PICTURES = {
	Games: GamesPicture,
	People: PeoplePicture,
	Days: DaysPicture,
};
type Topic = keyof typeof PICTURES;

interface ReviewSheetProps {
	periods: Period[];
	initialPeriod: Period;
	onClose: () => void;
}

function ReviewSheet({
	periods,
	initialPeriod,
	onClose,
}: ReviewSheetProps): ReactNode {
	const library = useLibrary();
	const [period, setPeriod] = useState(initialPeriod);
	const [selectedTopic, setSelectedTopic] = useState<Topic>("Games");
	const [isChoosingPeriod, setChoosingPeriod] = useState(false);
	const review = useMemo(
		() => computeReview(library, period),
		[library, period],
	);
	const topics: Topic[] =
		review.people.length > 0 ? ["Games", "People", "Days"] : ["Games", "Days"];
	const topic = topics.includes(selectedTopic) ? selectedTopic : "Games";
	const Picture = PICTURES[topic];
	const periodName = describePeriod(period);

	const options = (
		<View className="-mb-2 flex-row flex-wrap justify-between gap-x-1.5">
			<View role="radiogroup" aria-label="Picture" className="flex-row gap-1.5">
				{topics.map((option) => (
					<Chip
						key={option}
						role="radio"
						label={option}
						selected={option === topic}
						onPress={() => setSelectedTopic(option)}
					/>
				))}
			</View>
			<Chip
				dropdown
				label={periodName}
				onPress={() => setChoosingPeriod(true)}
			/>
			<OptionSheet
				open={isChoosingPeriod}
				title="Year or month"
				options={periods.map((value) => ({
					value,
					label: describePeriod(value),
				}))}
				value={period}
				onChange={setPeriod}
				onClose={() => setChoosingPeriod(false)}
			/>
		</View>
	);
	return (
		<PictureSheet
			title={`Your ${periodName}`}
			fileName={`${periodName} in ${topic}`}
			options={options}
			onClose={onClose}
		>
			<Picture
				label={`${getFirstName(library.account.profile)}'s ${periodName} in games`}
				review={review}
				isYear={kindOf(period) === "year"}
			/>
		</PictureSheet>
	);
}

/** Opens the review of `period` if that is a month or year with plays, and otherwise of the latest year with any. */
export function ReviewButton({ period }: { period: Period }): ReactNode {
	const plays = useLibrary((library) => library.plays);
	const periods = useMemo(() => listReviewPeriods(plays), [plays]);
	const [isOpen, setOpen] = useState(false);
	const reviewPeriod = periods.includes(period) ? period : periods[0];
	if (!reviewPeriod) return null;
	return (
		<>
			<ListRow
				title={`${describePeriod(reviewPeriod)} in review`}
				subtitle="Pictures to share"
				leading={<Icon name="image-multiple-outline" tone="accent" size={22} />}
				trailing={<Icon name="share-variant" tone="muted" />}
				onPress={() => setOpen(true)}
				className="border bg-card px-3"
			/>
			{isOpen && (
				<ReviewSheet
					periods={periods}
					initialPeriod={reviewPeriod}
					onClose={() => setOpen(false)}
				/>
			)}
		</>
	);
}
