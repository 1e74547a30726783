// The only module of the app that imports the starter data: Metro would move data that two chunks share into the initial download.
export { findReadySheet } from "@lidlift/core/score-sheets/find-ready-sheet";
export { searchStarterGames } from "@lidlift/core/search/search-starter-games";
export { findStarterGameDetails } from "@lidlift/core/starter/starter-games";
