import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { isNotFound } from "@lidlift/core/http/api-error";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { OfflineState } from "@lidlift/ui/offline-state";
import { Unloaded } from "@/features/rules/unloaded";
import { useOnline } from "@/lib/library/use-online";

interface ImportFallbackProps {
	query: UseQueryResult;
	notFoundTitle: string;
}

/** The offline, not-found, error and loading states of an upload or a job. */
export function ImportFallback({
	query,
	notFoundTitle,
}: ImportFallbackProps): ReactNode {
	const isOnline = useOnline();
	if (!isOnline) return <OfflineState />;
	if (!isNotFound(query.error)) return <Unloaded sources={[query]} />;
	return (
		<EmptyState icon="file-question-outline" tone="muted" title={notFoundTitle}>
			<Button
				label="Start a new import"
				variant="primary"
				href="/import"
				follow={router.dismissTo}
			/>
		</EmptyState>
	);
}
