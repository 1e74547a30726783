import { router } from "expo-router";

/** After a deep link there is nothing behind the screen, so Back leads to `fallback`. */
export function goBack(fallback = "/"): void {
	if (router.canGoBack()) router.back();
	else router.replace(fallback);
}
