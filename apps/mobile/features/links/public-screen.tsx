import { router, usePathname } from "expo-router";
import { use, type ComponentProps, type ReactNode } from "react";
import { Button } from "@lidlift/ui/button";
import {
	CoverSourceContext,
	type CoverSource,
} from "@lidlift/ui/lib/cover-source";
import { Mark } from "@lidlift/ui/mark";
import { Screen } from "@lidlift/ui/screen";
import { Text } from "@lidlift/ui/text";
import { serverUrl } from "@/lib/server-url";
import { SessionContext } from "@/lib/session";

/** A shared cover photo's path holds the link's token, so it needs no session. */
function resolveCoverSource(url: string): CoverSource {
	return { uri: url.startsWith("/") ? serverUrl + url : url };
}

/** The URL of the sign-in screen, which returns to the current page afterwards. */
export function useSignInHref(): string {
	return `/sign-in?next=${encodeURIComponent(usePathname())}`;
}

/** The frame of a page that opens without sign-in. Its content draws the heading, and can't use the library's hooks. */
export function PublicScreen(
	props: Pick<
		ComponentProps<typeof Screen>,
		"title" | "scroll" | "footer" | "children"
	>,
): ReactNode {
	const isSignedIn = use(SessionContext) !== null;
	return (
		<CoverSourceContext value={resolveCoverSource}>
			<Screen
				nav="tab"
				hideTitle
				width="narrow"
				leading={<Mark named />}
				actions={
					isSignedIn ? (
						<Button
							label="My shelf"
							size="small"
							href="/"
							follow={router.replace}
						/>
					) : (
						<Text variant="muted">No account needed</Text>
					)
				}
				{...props}
			/>
		</CoverSourceContext>
	);
}
