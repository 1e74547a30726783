import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "../lib/cn";

export function Skeleton({ className }: { className?: string }): ReactNode {
	return (
		<View
			aria-hidden
			className={cn("h-4 bg-raised web:motion-safe:animate-pulse", className)}
		/>
	);
}

export function SkeletonRows({ count = 6 }: { count?: number }): ReactNode {
	return (
		<View
			accessible
			role="progressbar"
			aria-label="Loading"
			className="shrink overflow-hidden"
		>
			{Array.from({ length: count }, (_, row) => (
				<View
					key={row}
					className="flex-row items-center gap-3 border-b border-line py-[9px]"
				>
					<Skeleton className="h-14 w-14" />
					<View className="flex-1 gap-2">
						<Skeleton className={row % 2 ? "w-2/5" : "w-3/5"} />
						<Skeleton className="h-3 w-1/2" />
					</View>
				</View>
			))}
		</View>
	);
}
