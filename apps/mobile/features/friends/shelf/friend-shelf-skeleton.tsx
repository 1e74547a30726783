import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonRows } from "@lidlift/ui/skeleton";

export function FriendShelfSkeleton(): ReactNode {
	return (
		<View className="gap-3">
			<View className="flex-row items-center justify-center py-6">
				<Skeleton className="h-44 w-44 rounded-full" />
				<Skeleton className="-ml-16 h-40 w-40 rounded-full" />
			</View>
			<Skeleton className="h-16" />
			<SkeletonRows count={4} />
		</View>
	);
}
