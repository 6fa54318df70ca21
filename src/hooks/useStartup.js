import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { useCallback, useEffect, useState } from "react";
import { FONT_ASSETS } from "../constants/typography";
import { getAppServices } from "../services/appServices";

/** Loads the fonts and starts the services of `platform`, then hides the splash screen. */
export const useStartup = (platform) => {
  const [areFontsLoaded, fontError] = useFonts({
    ...FONT_ASSETS,
    ...MaterialCommunityIcons.font,
  });
  const [result, setResult] = useState(null);
  const isSettled = result !== null && (areFontsLoaded || fontError !== null);

  const startServices = useCallback(() => {
    getAppServices(platform).then(
      (services) => setResult({ services }),
      (error) => setResult({ error }),
    );
  }, [platform]);

  useEffect(startServices, [startServices]);

  useEffect(() => {
    if (isSettled) platform.hideSplashScreen();
  }, [isSettled, platform]);

  return { ...result, isSettled, retryStartup: startServices };
};
