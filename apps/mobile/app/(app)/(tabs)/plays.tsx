export { PlaysScreen as default } from "@/features/plays/plays-screen";
