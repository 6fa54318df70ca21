import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./components/common/ErrorBoundary";
import { StartupGate } from "./components/common/StartupGate";
import { ToastHost } from "./components/common/ToastHost";
import { PaletteProvider } from "./contexts/PaletteContext";
import { RootNavigator } from "./navigation/RootNavigator";

export const App = ({ platform }) => (
  <SafeAreaProvider>
    <PaletteProvider>
      <StatusBar style="auto" />
      <StartupGate platform={platform}>
        <ErrorBoundary>
          <ToastHost>
            <RootNavigator />
          </ToastHost>
        </ErrorBoundary>
      </StartupGate>
    </PaletteProvider>
  </SafeAreaProvider>
);
