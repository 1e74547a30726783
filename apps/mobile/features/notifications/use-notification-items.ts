import { useMutation, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { describeMoment, type Day } from "@lidlift/core/days";
import type { Library } from "@lidlift/core/library";
import type { Loan } from "@lidlift/core/loans/collection";
import {
	describeLoanDates,
	getBorrowerName,
} from "@lidlift/core/loans/describe-loan";
import { describeNotification } from "@lidlift/core/notifications/describe-notification";
import { notificationRoutes } from "@lidlift/core/notifications/routes";
import type {
	Notification,
	NotificationKind,
} from "@lidlift/core/notifications/schemas";
import type { IconName } from "@lidlift/ui/icon";
import { api } from "@/lib/api";
import { useLibrary } from "@/lib/library/use-library";
import { usePull } from "@/lib/library/use-pull";
import { useToday } from "@/lib/use-today";
import { useOverdueLoans } from "./use-unread-count";

export interface NotificationItem {
	id: string;
	icon: IconName;
	title: string;
	subtitle: string;
	href: string;
}

interface NotificationItems {
	items: NotificationItem[];
	/** The items that were unread at any time since the screen opened. */
	newIds: ReadonlySet<string>;
	/** False while `items` has only the overdue loans. */
	isLoaded: boolean;
	error: Error | null;
	refetch: () => void;
}

const ICONS: Record<NotificationKind, IconName> = {
	playTag: "dice-5-outline",
	householdRemoval: "home-remove-outline",
	nightInvitation: "calendar-star",
	nightChange: "calendar-edit",
	nightCancellation: "calendar-remove-outline",
};

function toLoanItem(
	loan: Loan,
	library: Library,
	today: Day,
): NotificationItem {
	return {
		id: loan.id,
		icon: "clock-alert-outline",
		title: `${library.games.get(loan.gameId)?.name ?? "A game"} is overdue`,
		subtitle: `Lent to ${getBorrowerName(loan, library)} · ${describeLoanDates(loan, today)}`,
		href: "/copies?view=lent",
	};
}

function toNotificationItem(
	notification: Notification,
	{ plays, games }: Library,
	today: Day,
): NotificationItem {
	const { id, kind, subjectId, createdAt } = notification;
	// A tag has no title, because its play can move to another game.
	const play = plays.find((candidate) => candidate.id === subjectId);
	const title = games.get(play?.gameId ?? "")?.name ?? notification.title;
	const { headline, path } = describeNotification({ ...notification, title });
	const time = describeMoment(Date.parse(createdAt), today);
	return {
		id,
		icon: ICONS[kind],
		title: headline,
		subtitle:
			kind === "householdRemoval"
				? `Your own games are back on your shelf · ${time}`
				: time,
		href: path,
	};
}

/** Overdue loans, then the server's notifications. Marks them read while the screen is focused. */
export function useNotificationItems(): NotificationItems {
	const library = useLibrary();
	const today = useToday();
	const isFocused = useIsFocused();
	const pull = usePull();
	const { overdueLoans, unreadLoans, markLoanRead } = useOverdueLoans();
	const { data, error, refetch } = useQuery({
		queryKey: ["notifications"],
		queryFn: () => api.call(notificationRoutes.listNotifications, {}),
	});
	const { mutate: sendReadIds } = useMutation({
		mutationFn: (ids: string[]) =>
			api.call(notificationRoutes.markNotificationsRead, { body: { ids } }),
		onSuccess: () => pull(),
	});

	const { unreadNotificationCount } = library.account;
	useEffect(() => {
		if (isFocused) void refetch({ cancelRefetch: false });
	}, [isFocused, unreadNotificationCount, refetch]);

	const notifications = data?.notifications ?? [];
	const unreadNotificationIds = notifications
		.filter(({ isRead }) => !isRead)
		.map(({ id }) => id);
	const unreadIds = [
		...unreadLoans.map(({ id }) => id),
		...unreadNotificationIds,
	];
	const [newIds, setNewIds] = useState(new Set(unreadIds));
	if (unreadIds.some((id) => !newIds.has(id)))
		setNewIds(new Set([...newIds, ...unreadIds]));

	const markAllRead = useEffectEvent(() => {
		unreadLoans.forEach(markLoanRead);
		if (unreadNotificationIds.length > 0) sendReadIds(unreadNotificationIds);
	});
	const unreadKey = unreadIds.join();
	useEffect(() => {
		if (isFocused) markAllRead();
	}, [isFocused, unreadKey]);

	return {
		items: [
			...overdueLoans.map((loan) => toLoanItem(loan, library, today)),
			...notifications.map((item) => toNotificationItem(item, library, today)),
		],
		newIds,
		isLoaded: data !== undefined,
		error,
		refetch,
	};
}
