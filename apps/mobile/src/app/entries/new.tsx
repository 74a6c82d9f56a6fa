import { useLocalSearchParams } from "expo-router";
import {
  AddEntryScreen,
  type AddEntryParams,
} from "@/components/entry/AddEntryScreen";

export default function AddEntryRoute() {
  return <AddEntryScreen {...useLocalSearchParams<AddEntryParams>()} />;
}
