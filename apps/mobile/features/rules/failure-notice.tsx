import type { ReactNode } from "react";
import { ApiError } from "@lidlift/core/http/api-error";
import { Button } from "@lidlift/ui/button";
import { Notice } from "@lidlift/ui/notice";

/** Offers the membership where that would lift the page limit. */
export function FailureNotice({ error }: { error: Error }): ReactNode {
	const needsMembership =
		error instanceof ApiError &&
		error.code === "too_many_pages" &&
		error.status === 402;
	return (
		<Notice tone="danger" message={error.message}>
			{needsMembership && (
				<Button
					label="See membership"
					size="small"
					href="/membership?feature=rulebooks"
				/>
			)}
		</Notice>
	);
}
