// The entry point of one web chunk. Import it only through core-routes.ts.

// Builds the edits' zod shapes during the preload, instead of at the first save.
import "@lidlift/sync/queue/edit-routes";

export { AboutScreen } from "@/features/account/about-screen";
export { SettingsScreen } from "@/features/account/settings-screen";
export { YouScreen } from "@/features/account/you-screen";
export { PlayDetailScreen } from "@/features/plays/detail/play-detail-screen";
export { GuestsScreen } from "@/features/plays/guests/guests-screen";
export { LogPlayScreen } from "@/features/plays/log/log-play-screen";
export { PlaysScreen } from "@/features/plays/plays-screen";
export { AddGameScreen } from "@/features/shelf/add/add-game-screen";
export { GameScreen } from "@/features/shelf/detail/game-screen";
export { SyncScreen } from "@/features/sync/sync-screen";
