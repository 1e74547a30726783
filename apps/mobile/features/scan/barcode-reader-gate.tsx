import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Button } from "@lidlift/ui/button";
import { Notice } from "@lidlift/ui/notice";
import { Skeleton } from "@lidlift/ui/skeleton";
import { prepareBarcodeReader } from "./prepare-barcode-reader";

/** Renders `children` once the barcode reader has loaded. A failed load is retried on reconnect. */
export function BarcodeReaderGate({
	skeletonClassName,
	children,
}: {
	skeletonClassName: string;
	children: ReactNode;
}): ReactNode {
	const reader = useQuery({
		queryKey: ["barcode-reader"],
		queryFn: () => prepareBarcodeReader().then(() => true),
		staleTime: Infinity,
		gcTime: Infinity,
	});
	if (reader.isSuccess) return children;
	if (reader.isPending) return <Skeleton className={skeletonClassName} />;
	return (
		<Notice
			icon="cloud-off-outline"
			title="The barcode reader couldn't load"
			message="It tries again when you reconnect. Until then, type the digits below."
		>
			<Button label="Try again" size="small" onPress={reader.refetch} />
		</Notice>
	);
}
