import type { ReactNode } from "react";
import { Linking, View } from "react-native";
import { legalPages } from "@lidlift/core/account/operator/legal-pages";
import { TextButton } from "@lidlift/ui/text-button";
import { getPublicUrl } from "./public-url";
import { toastFailure } from "./toast-failure";

/** The pages open in the browser, so the screen keeps what was typed. */
export function LegalLinks(): ReactNode {
	return (
		<View className="flex-row flex-wrap justify-center gap-x-5">
			{Object.values(legalPages).map(({ path, title }) => (
				<TextButton
					key={path}
					label={title}
					href={getPublicUrl(path)}
					follow={(url) => void toastFailure(Linking.openURL(url))}
				/>
			))}
		</View>
	);
}
