export { GuestsScreen as default } from "@/features/plays/guests/guests-screen";
