// Nights share much code with both Friends and the shared pages. As separate web chunks,
// Metro would move that code into the common chunk, which every page load downloads.
export * from "@/features/friends/screens";
export { NightScreen } from "@/features/nights/detail/night-screen";
export { PlanNightScreen } from "@/features/nights/form/plan-night-screen";
export { NightsScreen } from "@/features/nights/nights-screen";
export * from "@/features/shared-pages/screens";
