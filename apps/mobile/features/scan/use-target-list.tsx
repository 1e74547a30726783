import type { ReactNode } from "react";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import { viewFromParams } from "@lidlift/core/shelf/shelf-view";
import { Segmented } from "@lidlift/ui/segmented";
import { statusOptions } from "@/features/shelf/statuses";
import { useUrlParams } from "@/lib/use-url-params";

/** Whether scanned games go on the shelf or the wishlist, and the control that chooses. */
export function useTargetList(): { status: ShelfStatus; chooser: ReactNode } {
	const [params, setParams] = useUrlParams();
	const { status } = viewFromParams(params);
	return {
		status,
		chooser: (
			<Segmented<ShelfStatus>
				label="Add to"
				options={statusOptions}
				value={status}
				onChange={(list) => setParams({ list })}
			/>
		),
	};
}
