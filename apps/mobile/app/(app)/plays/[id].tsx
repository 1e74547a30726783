export { PlayDetailScreen as default } from "@/features/plays/detail/play-detail-screen";
