export { SignedInLayout as default } from "@/features/navigation/signed-in-layout";
