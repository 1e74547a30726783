export { LogPlayScreen as default } from "@/features/plays/log/log-play-screen";
