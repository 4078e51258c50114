import "@/global.css";

import { QueryClientProvider } from "@tanstack/react-query";
import { hide as hideSplash } from "expo-splash-screen";
import { type ComponentType, type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { FeedbackHost } from "@/components/ui/FeedbackHost";
import { PlaybackContext } from "@/context/PlaybackContext";
import { ServicesContext } from "@/context/ServicesContext";
import { WebFrameContext, type WebFrameProps } from "@/context/WebFrameContext";
import { useStartup } from "@/hooks/app/useStartup";
import { useLiveQueryClient } from "@/hooks/data/useLiveQueryClient";
import { useNewPlayback } from "@/hooks/playback/useNewPlayback";
import type { Device } from "@/services/seams";
import type { Services } from "@/services/services";

import { RootNavigator } from "./navigation/RootNavigator";
import { ChosenAppearance } from "./shell/ChosenAppearance";
import { ErrorBoundary } from "./shell/ErrorBoundary";
import { PrivacyCover } from "./shell/PrivacyCover";
import { TroubleScreen } from "./shell/TroubleScreen";

interface Props {
  device: Device;
  WebFrame: ComponentType<WebFrameProps>;
}

/** The whole app. Its entry point hands in everything that only a device has. */
export function App({ device, WebFrame }: Props): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <WebFrameContext value={WebFrame}>
            <Startup device={device} />
          </WebFrameContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Startup({ device }: { device: Device }) {
  const startup = useStartup(device);

  useEffect(() => {
    if (startup.state !== "starting") hideSplash();
  }, [startup.state]);

  if (startup.state === "starting") return null;
  if (startup.state === "failed") {
    return (
      <TroubleScreen
        title="Your library didn't open"
        error={startup.error}
        onRetry={startup.retry}
      />
    );
  }
  return (
    <StoreProvider store={startup.store}>
      <ErrorBoundary>
        <Running services={startup.services} />
      </ErrorBoundary>
    </StoreProvider>
  );
}

function Running({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={useLiveQueryClient(services.library)}>
        <ChosenAppearance>
          <FeedbackHost>
            <PlaybackContext value={useNewPlayback(services)}>
              <RootNavigator />
            </PlaybackContext>
          </FeedbackHost>
          <PrivacyCover />
        </ChosenAppearance>
      </QueryClientProvider>
    </ServicesContext>
  );
}
