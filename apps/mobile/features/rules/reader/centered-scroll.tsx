import { useRef, type ReactNode } from "react";
import { ScrollView } from "react-native";

interface CenteredScrollProps {
	axis: "x" | "y";
	/** The fraction of the content that starts in the center of the viewport. */
	initialCenter: number;
	viewportSize: number;
	contentSize: number;
	children: ReactNode;
}

/** A scroll view that keeps the same fraction of its content in the center when the content is resized. */
export function CenteredScroll({
	axis,
	initialCenter,
	viewportSize,
	contentSize,
	children,
}: CenteredScrollProps): ReactNode {
	const scrollRef = useRef<ScrollView>(null);
	const center = useRef(initialCenter);
	const restored = useRef({ offset: 0, contentSize });

	function restoreCenter() {
		const offset = Math.max(
			0,
			Math.min(
				center.current * contentSize - viewportSize / 2,
				contentSize - viewportSize,
			),
		);
		restored.current = { offset, contentSize };
		scrollRef.current?.scrollTo({ [axis]: offset, animated: false });
	}

	function trackCenter(offset: number) {
		// A resize and restoreCenter also cause scroll events, which must not move the center.
		const isUserScroll =
			restored.current.contentSize === contentSize &&
			Math.abs(offset - restored.current.offset) > 1;
		if (isUserScroll)
			center.current = (offset + viewportSize / 2) / contentSize;
	}

	return (
		<ScrollView
			ref={scrollRef}
			horizontal={axis === "x"}
			tabIndex={0}
			scrollEventThrottle={16}
			onScroll={({ nativeEvent }) =>
				trackCenter(nativeEvent.contentOffset[axis])
			}
			onContentSizeChange={restoreCenter}
			contentContainerClassName={
				axis === "x" ? "grow items-center justify-center" : "grow"
			}
		>
			{children}
		</ScrollView>
	);
}
