import {
	memo,
	useCallback,
	useLayoutEffect,
	useRef,
	type ReactNode,
} from "react";

/**
 * `memo` for a button whose callers pass an inline `onPress`. A new handler alone does not render
 * `Control` again, and a press calls the latest one.
 */
export function memoizeControl<Props extends { onPress?: () => void }>(
	Control: (props: Props) => ReactNode,
): (props: Props) => ReactNode {
	const MemoizedControl = memo(Control);
	return function ControlWithLatestHandler(props) {
		const handlerRef = useRef(props.onPress);
		useLayoutEffect(() => {
			handlerRef.current = props.onPress;
		});
		const callHandler = useCallback(() => handlerRef.current?.(), []);
		return (
			<MemoizedControl {...props} onPress={props.onPress && callHandler} />
		);
	};
}
