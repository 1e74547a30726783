import type { ComponentProps, ReactNode } from "react";
import { Text } from "@lidlift/ui/text";

/** White, for the frame's violet ground. It ignores the system's text size, which is the sender's and not the reader's. */
export function PictureText(props: ComponentProps<typeof Text>): ReactNode {
	return <Text tone="white" maxFontSizeMultiplier={1} {...props} />;
}
