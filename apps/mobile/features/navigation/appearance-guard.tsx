import {
	createContext,
	use,
	useLayoutEffect,
	useState,
	type ReactNode,
} from "react";
import { applySystemFormats } from "@/lib/system-formats";
import { restoreTheme } from "@/lib/theme";
import { useAppFonts } from "@/lib/use-app-fonts";

const IsReadyContext = createContext(false);

/** Loads the fonts, theme and formats. It renders `children` at once, so that the session and cache are read meanwhile. */
export function AppearanceProvider({
	children,
}: {
	children: ReactNode;
}): ReactNode {
	const hasFonts = useAppFonts();
	const [hasTheme, setHasTheme] = useState(false);
	useLayoutEffect(() => {
		applySystemFormats();
		void restoreTheme().then(() => setHasTheme(true));
	}, []);
	return (
		<IsReadyContext value={hasFonts && hasTheme}>{children}</IsReadyContext>
	);
}

/** Keeps a screen from being drawn in the wrong font, theme or formats. */
export function AppearanceGuard({
	children,
}: {
	children: ReactNode;
}): ReactNode {
	return use(IsReadyContext) ? children : null;
}
