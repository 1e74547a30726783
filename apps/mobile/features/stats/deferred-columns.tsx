import { useDeferredValue, type ComponentProps, type ReactNode } from "react";
import { Columns } from "@lidlift/ui/columns";
import { useWide } from "@lidlift/ui/lib/use-wide";

/** On a phone, `right` usually starts below the viewport, so it renders after `left` has been painted. */
export function DeferredColumns({
	left,
	right,
}: ComponentProps<typeof Columns>): ReactNode {
	const isWide = useWide();
	const deferredRight = useDeferredValue(isWide ? null : right, null);
	return <Columns left={left} right={isWide ? right : deferredRight} />;
}
