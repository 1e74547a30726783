import { rulesRoutes } from "@lidlift/core/routes/rules";
import type { Passage } from "@lidlift/core/shapes/rules";
import { Button } from "@lidlift/ui/button";
import { FieldError } from "@lidlift/ui/field-error";
import { Sheet } from "@lidlift/ui/sheet";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { api } from "@/lib/api";
import { PassageText } from "./passage-text";
import { Unloaded } from "./unloaded";

interface PageSheetProps {
	rulebookId: string;
	page: number;
	/** Shown by themselves at first. With none, the whole page is. */
	cited: Passage[];
	onClose: () => void;
}

export function PageSheet({
	rulebookId,
	page,
	cited,
	onClose,
}: PageSheetProps): ReactNode {
	const whole = useQuery({
		queryKey: ["rulebook-page", rulebookId, page],
		queryFn: () =>
			api.call(rulesRoutes.readRulebookPage, {
				params: { id: rulebookId, page },
			}),
		enabled: cited.length === 0,
		gcTime: 0,
	});
	const shown =
		whole.data?.passages.map(
			(passage) =>
				cited.find(({ position }) => position === passage.position) ?? passage,
		) ?? cited;
	const offersWhole = cited.length > 0 && !whole.data;

	return (
		<Sheet
			open
			title={`Page ${page}`}
			onClose={onClose}
			footer={
				offersWhole && (
					<Button
						label="Read the whole page"
						icon="book-open-page-variant-outline"
						busy={whole.isFetching}
						onPress={() => void whole.refetch()}
						className="flex-1"
					/>
				)
			}
		>
			{shown.length === 0 && <Unloaded sources={[whole]} />}
			{shown.map((passage, index) => (
				<PassageText
					key={passage.position}
					passage={passage}
					cited={cited.includes(passage)}
					hideHeading={passage.heading === shown[index - 1]?.heading}
				/>
			))}
			{offersWhole && <FieldError message={whole.error?.message} />}
		</Sheet>
	);
}
