import { registerRootComponent } from "expo";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { App } from "../src/App";
import { createDevPlatform } from "./devPlatform";
import { DevPanel } from "./panel/DevPanel";
import { createSimulation } from "./panel/simulation";

const simulation = createSimulation();
const platform = createDevPlatform(simulation);

const DevRoot = () => (
  <SafeAreaProvider>
    <App platform={platform} />
    <DevPanel platform={platform} simulation={simulation} />
  </SafeAreaProvider>
);

registerRootComponent(DevRoot);
