import { useFocusEffect } from "@react-navigation/native";
import { useStore } from "zustand";

import type { LocationState } from "@/services/location-tracker";

import { useServices } from "./use-services";

/** Tracks the user's position while the calling screen is focused. Never prompts for permission. */
export function useLocation(): LocationState {
  const { locationStore, trackLocation } = useServices();
  useFocusEffect(trackLocation);
  return useStore(locationStore);
}
