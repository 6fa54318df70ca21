import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { App } from "./src/App";
import { createPhonePlatform } from "./src/platform/phonePlatform";

preventAutoHideAsync();

const platform = createPhonePlatform();
const Root = () => <App platform={platform} />;

registerRootComponent(Root);
