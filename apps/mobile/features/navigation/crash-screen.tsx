import { ErrorState } from "@lidlift/ui/error-state";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
	return (
		<View role="main" className="flex-1 bg-background p-4">
			<ErrorState
				title="Something went wrong"
				cause="Lidlift couldn't draw this screen. Everything you saved is still here."
				onRetry={retry}
			/>
		</View>
	);
}
