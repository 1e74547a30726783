export { recountVotes as countVotes } from "../../games/barcode-repository";
