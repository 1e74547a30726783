export { GameScreen as default } from "@/features/shelf/detail/game-screen";
