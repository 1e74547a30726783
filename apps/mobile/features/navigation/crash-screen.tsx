import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CrashState } from "@lidlift/ui/crash-state";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
	return (
		<View role="main" className="flex-1 bg-background p-4">
			<CrashState onRetry={retry} />
		</View>
	);
}
