import { registerRootComponent } from "expo";
import { useReducer } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { App } from "../src/App";
import { createDevPlatform } from "./devPlatform";
import { DevPanel } from "./panel/DevPanel";
import { createSimulation } from "./panel/simulation";

const simulation = createSimulation();
const platform = createDevPlatform(simulation);

const DevRoot = () => {
  const [appKey, remountApp] = useReducer((key) => key + 1, 0);
  return (
    <SafeAreaProvider>
      <App key={appKey} platform={platform} />
      <DevPanel
        platform={platform}
        simulation={simulation}
        onRemountApp={remountApp}
      />
    </SafeAreaProvider>
  );
};

registerRootComponent(DevRoot);
