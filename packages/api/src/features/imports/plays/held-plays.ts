export { lockPlays, type StoredPlay as HeldPlay } from "../../plays/repository";
