import { createContext, use, type ReactNode } from "react";
import { useIsThemeRestored } from "@/lib/theme";
import { useAppFonts } from "@/lib/use-app-fonts";

const IsReadyContext = createContext(false);

/** Loads the fonts. It renders `children` at once, so that the cache is read meanwhile. */
export function AppearanceProvider({
	children,
}: {
	children: ReactNode;
}): ReactNode {
	const hasFonts = useAppFonts();
	const hasTheme = useIsThemeRestored();
	return (
		<IsReadyContext value={hasFonts && hasTheme}>{children}</IsReadyContext>
	);
}

/** Keeps a screen from being drawn in the wrong font or theme. */
export function AppearanceGuard({
	children,
}: {
	children: ReactNode;
}): ReactNode {
	return use(IsReadyContext) ? children : null;
}
