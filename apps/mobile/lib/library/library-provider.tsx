import { useEffect, useLayoutEffect, useState, type ReactNode } from "react";
import type { Profile } from "@lidlift/core/profile/schemas";
import { keepSynced } from "@lidlift/sync/keep-synced";
import { createReplica, type Replica } from "@lidlift/sync/replica";
import { api } from "../api";
import { batchNotifications } from "./batch-notifications";
import { newId } from "./new-id";
import { openPlatform } from "./platform";
import { reportConnection, surroundings } from "./surroundings";
import { refetchDeviceValues } from "./use-device-value";
import { ReplicaContext } from "./use-replica";

interface LibraryProviderProps {
	profile: Profile;
	children: ReactNode;
}

function openReplica(profile: Profile): Replica {
	const replica = createReplica(profile, {
		...openPlatform(profile.id),
		api,
		newId,
		now: () => Date.now(),
		onValuesChange: refetchDeviceValues,
	});
	return { ...replica, subscribe: batchNotifications(replica.subscribe) };
}

function ReplicaProvider({
	profile,
	children,
}: LibraryProviderProps): ReactNode {
	const [replica] = useState(() => openReplica(profile));
	// Before the first paint, so that storage is read while the screen is being drawn.
	useLayoutEffect(() => keepSynced(replica, surroundings), [replica]);
	useEffect(() => reportConnection(replica), [replica]);
	return <ReplicaContext value={replica}>{children}</ReplicaContext>;
}

/** Holds one person's library and keeps it synced. Nothing below it outlives a change of person. */
export function LibraryProvider(props: LibraryProviderProps): ReactNode {
	return <ReplicaProvider key={props.profile.id} {...props} />;
}
