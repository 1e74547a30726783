import { useMemo } from "react";
import {
	parseFriendShelfView,
	serializeFriendShelfView,
	type FriendShelfView,
} from "@lidlift/core/friends/friend-shelf-view";
import { useUrlParams } from "@/lib/use-url-params";

export interface FriendShelfViewState {
	view: FriendShelfView;
	updateView: (changes: Partial<FriendShelfView>) => void;
}

export function useFriendShelfView(): FriendShelfViewState {
	const [params, setParams] = useUrlParams();
	const view = useMemo(() => parseFriendShelfView(params), [params]);
	return {
		view,
		updateView: (changes) =>
			setParams(serializeFriendShelfView({ ...view, ...changes })),
	};
}
