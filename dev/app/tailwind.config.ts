export { default } from "@lidlift/mobile/tailwind.config";
