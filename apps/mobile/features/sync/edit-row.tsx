import type { ReactNode } from "react";
import { View } from "react-native";
import { describeMoment } from "@lidlift/core/days";
import { describeEdit, gameOf } from "@lidlift/sync/queue/describe-edit";
import type { QueuedEdit } from "@lidlift/sync/queue/queued-edit";
import { Cover } from "@lidlift/ui/cover";
import { Icon } from "@lidlift/ui/icon";
import { ListRow } from "@lidlift/ui/list-row";
import { useToday } from "@/lib/use-today";

export function EditRow({
	edit,
	hideTime = false,
	className,
}: {
	edit: QueuedEdit;
	hideTime?: boolean;
	className?: string;
}): ReactNode {
	const today = useToday();
	const game = gameOf(edit);
	return (
		<ListRow
			title={describeEdit(edit)}
			subtitle={hideTime ? undefined : describeMoment(edit.stamp, today)}
			className={className}
			leading={
				game ? (
					<Cover name={game.name} url={game.coverUrl} size={44} />
				) : (
					<View className="h-11 w-11 items-center justify-center bg-raised">
						<Icon name="pencil-outline" tone="muted" />
					</View>
				)
			}
		/>
	);
}
