// The web chunk of the screens that must open instantly, but that the shelf's first paint does not need.
export { AboutScreen } from "@/features/account/about-screen";
export { SettingsScreen } from "@/features/account/settings-screen";
export { YouScreen } from "@/features/account/you-screen";
export { CampaignScreen } from "@/features/campaigns/campaign-screen";
export { CampaignsScreen } from "@/features/campaigns/campaigns-screen";
export { PlayDetailScreen } from "@/features/plays/detail/play-detail-screen";
export { GroupsScreen } from "@/features/guests/groups-screen";
export { GuestsScreen } from "@/features/guests/guests-screen";
export { LogPlayScreen } from "@/features/plays/log/log-play-screen";
export { PlaysScreen } from "@/features/plays-tab/plays-screen";
export { AddGameScreen } from "@/features/shelf/add/add-game-screen";
export { GameScreen } from "@/features/game-detail/game-screen";
export { SyncScreen } from "@/features/sync/sync-screen";
export { CopiesScreen } from "@/features/copies/copies-screen";
