export { PickBottleScreen as default } from "@/components/tasting/PickBottleScreen";
