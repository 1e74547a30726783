export { requireVisibleGame } from "./repository";
