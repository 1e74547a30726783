import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { Screen } from "@lidlift/ui/screen";
import { useHideSplash } from "@/lib/use-hide-splash";

export function NotFoundScreen(): ReactNode {
	useHideSplash();
	return (
		<View role="main" className="flex-1">
			<Screen title="Page not found" width="narrow" scroll>
				<EmptyState
					icon="puzzle-outline"
					title="A piece is missing"
					message="There is no page at this address. The link may be old or mistyped."
				>
					<Button
						label="Go to your shelf"
						variant="primary"
						onPress={() => router.replace("/")}
					/>
				</EmptyState>
			</Screen>
		</View>
	);
}
