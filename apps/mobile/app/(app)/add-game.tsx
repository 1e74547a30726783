export { AddGameScreen as default } from "@/features/shelf/add/add-game-screen";
