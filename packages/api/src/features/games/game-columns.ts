export { GAME_COLUMNS } from "./repository";
