// The only module of the app that imports the starter data: Metro would move data that two chunks share into the initial download.
export { findReadySheet } from "@lidlift/core/score-sheets/find-ready-sheet";
