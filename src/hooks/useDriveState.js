import { useStore } from "zustand";
import { useServices } from "../contexts/ServicesContext";

/** Returns `selector(liveState)`, and renders again only when that result changes. */
export const useDriveState = (selector) =>
  useStore(useServices().drive.liveStore, selector);
