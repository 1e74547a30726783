import { randomUUID } from "node:crypto";
import type { NewNotification } from "@lidlift/api/features/notifications/repository";
import { notFound } from "@lidlift/core/http/api-error";
import { getLinkPath } from "@lidlift/core/links/link-path";
import { linkRoutes } from "@lidlift/core/links/routes";
import type { PersonalLinkKind, ShareLink } from "@lidlift/core/links/schemas";
import { moderationRoutes } from "@lidlift/core/moderation/routes";
import { notificationRoutes } from "@lidlift/core/notifications/routes";
import type { Notification } from "@lidlift/core/notifications/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { sharedPageRoutes } from "@lidlift/core/shared-pages/routes";
import { handle, type Caller } from "../handle";
import { getShelfGame, publicProfileOf } from "../visibility";
import { perWorld, type World } from "../world";

// The fake sends no mail, and its block only ends the friendship. test/api covers the rest.
const getState = perWorld(() => ({
	links: [] as {
		ownerId: string;
		link: ShareLink & { kind: PersonalLinkKind };
	}[],
	notifications: [] as { recipientId: string; notification: Notification }[],
	blocks: [] as { blockerId: string; blockedId: string }[],
	mailPreferences: new Map<string, boolean>(),
}));

function listNotifications({ world, viewer }: Caller) {
	return getState(world)
		.notifications.filter(({ recipientId }) => recipientId === viewer.id)
		.map(({ notification }) => notification);
}

export function insertNotifications(world: World, input: NewNotification) {
	const actor = world.profiles.get(input.actorId ?? "");
	return input.recipientIds.map((recipientId) => {
		const notification = {
			id: randomUUID(),
			kind: input.kind,
			actor: actor ? publicProfileOf({ world, viewer: actor }, actor.id) : null,
			subjectId: input.subjectId ?? null,
			title: input.title ?? null,
			createdAt: new Date(world.now()).toISOString(),
			isRead: false,
		};
		getState(world).notifications.unshift({ recipientId, notification });
		return notification.id;
	});
}

export function getAccountNotificationFields(caller: Caller) {
	return {
		unreadNotificationCount: listNotifications(caller).filter(
			({ isRead }) => !isRead,
		).length,
		isMailEnabled:
			getState(caller.world).mailPreferences.get(caller.viewer.id) ?? true,
	};
}

export const sharingEndpoints = [
	handle(linkRoutes.listShareLinks, ({ world, viewer }) => ({
		links: getState(world)
			.links.filter(({ ownerId }) => ownerId === viewer.id)
			.map(({ link }) => link),
	})),
	handle(linkRoutes.createShareLink, ({ world, viewer, body: { kind } }) => {
		const token = randomUUID().replaceAll("-", "");
		const link = {
			id: randomUUID(),
			kind,
			token,
			url: `https://games.example${getLinkPath({ kind, token }, viewer.handle)}`,
			title: null,
			createdAt: new Date(world.now()).toISOString(),
			expiresAt: null,
		};
		getState(world).links.unshift({ ownerId: viewer.id, link });
		return link;
	}),
	handle(linkRoutes.revokeShareLink, ({ world, viewer, params }) => {
		const { links } = getState(world);
		const index = links.findIndex(
			({ ownerId, link }) => ownerId === viewer.id && link.id === params.id,
		);
		if (index === -1) throw notFound("Link");
		links.splice(index, 1);
	}),
	handle(sharedPageRoutes.getSharedContent, ({ world, params }) => {
		const row = getState(world).links.find(
			({ link }) => link.token === params.token,
		);
		const owner = row && world.profiles.get(row.ownerId);
		if (!row || !owner) throw notFound("Link");
		const { kind } = row.link;
		const caller = { world, viewer: owner };
		const publicOwner = publicProfileOf(caller, owner.id);
		if (kind === "friend") return { kind, owner: publicOwner };

		const shelfId = getShelfId(owner);
		const status = kind === "shelf" ? "owned" : "wishlist";
		const items = [...world.shelves.of(shelfId).values()]
			.filter(({ value }) => value.status === status && !value.removed)
			.map(({ value }) => ({
				game: getShelfGame(caller, shelfId, value.gameId),
				tags: kind === "shelf" ? value.tags : [],
			}));
		return { kind, owner: publicOwner, items };
	}),

	handle(notificationRoutes.listNotifications, (call) => ({
		notifications: listNotifications(call),
	})),
	handle(notificationRoutes.markNotificationsRead, (call) => {
		for (const notification of listNotifications(call))
			if (call.body.ids.includes(notification.id)) notification.isRead = true;
	}),
	handle(notificationRoutes.setMailPreference, ({ world, viewer, body }) => {
		getState(world).mailPreferences.set(viewer.id, body.isMailEnabled);
	}),

	handle(moderationRoutes.listBlockedPeople, (call) => ({
		people: getState(call.world)
			.blocks.filter(({ blockerId }) => blockerId === call.viewer.id)
			.map(({ blockedId }) => publicProfileOf(call, blockedId)),
	})),
	handle(moderationRoutes.blockPerson, ({ world, viewer, params }) => {
		getState(world).blocks.push({ blockerId: viewer.id, blockedId: params.id });
		const pair = [viewer.id, params.id];
		for (const { id, requesterId, addresseeId } of world.friendships.values())
			if (pair.includes(requesterId) && pair.includes(addresseeId))
				world.friendships.delete(id);
	}),
	handle(moderationRoutes.unblockPerson, ({ world, viewer, params }) => {
		const state = getState(world);
		state.blocks = state.blocks.filter(
			({ blockerId, blockedId }) =>
				blockerId !== viewer.id || blockedId !== params.id,
		);
	}),
	handle(moderationRoutes.createReport, () => undefined),
];
