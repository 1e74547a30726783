import { router, usePathname } from "expo-router";
import { use, type ComponentProps, type ReactNode } from "react";
import { Button } from "@lidlift/ui/button";
import { StateHeadingLevelContext } from "@lidlift/ui/empty-state";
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

interface PublicScreenProps extends Pick<
	ComponentProps<typeof Screen>,
	"title" | "scroll" | "footer" | "children"
> {
	/** True if `children` render a level 1 heading. Otherwise their empty state's title is that heading. */
	hasHeading?: boolean;
}

/** The frame of a page that opens without sign-in. Its content can't use the library's hooks. */
export function PublicScreen({
	hasHeading,
	children,
	...screenProps
}: PublicScreenProps): ReactNode {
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
				{...screenProps}
			>
				<StateHeadingLevelContext value={hasHeading ? 2 : 1}>
					{children}
				</StateHeadingLevelContext>
			</Screen>
		</CoverSourceContext>
	);
}
