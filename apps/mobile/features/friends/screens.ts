// A single entry point keeps these screens in one web chunk. Metro moves a module that
// several chunks share into the common chunk, which every page load downloads.
export { LinksScreen } from "@/features/links/links-screen";
export { BlockedPeopleScreen } from "@/features/moderation/blocked-people-screen";
export { NotificationsScreen } from "./notifications-screen";
export { ProfileLinkScreen } from "./profile-link-screen";
export { FriendShelfScreen } from "./shelf/friend-shelf-screen";
export { FriendsScreen } from "./tab/friends-screen";
export { TonightScreen } from "./tonight/tonight-screen";
