export { resolveGameIds } from "./redirect-repository";
