export * from "@/features/friends/screens";
export { NightScreen } from "@/features/nights/detail/night-screen";
export { PlanNightScreen } from "@/features/nights/form/plan-night-screen";
export { NightsScreen } from "@/features/nights/nights-screen";
export * from "@/features/shared-pages/screens";
