import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { createRuntime, RuntimeContext } from "@/contexts/runtime-context";
import type { Services } from "@/lib/services";
import { FONT_ASSETS } from "@/lib/theme/font-assets";
import { DeferredContent } from "../DeferredContent";
import { OverlayHost } from "../OverlayHost";
import { InputProviders } from "./InputProviders";
import { RecoveryScreen } from "./RecoveryScreen";
import { ThemeProviders } from "./ThemeProviders";
import { ToastHost } from "./ToastHost";

void SplashScreen.preventAutoHideAsync();

/** Renders `children` once the fonts and the stored collection, with its theme preference, have loaded. */
export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  const [runtime] = useState(() => createRuntime(services));
  const loadStatus = useStore(runtime.collection.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading =
    loadStatus.code === "loading" || !(areFontsLoaded || fontError);

  useEffect(() => {
    void runtime.collection.load();
  }, [runtime]);
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <RuntimeContext value={runtime}>
      <InputProviders>
        <ThemeProviders>
          {loadStatus.code === "ready" ? (
            <OverlayHost>{children}</OverlayHost>
          ) : (
            <RecoveryScreen failure={loadStatus} />
          )}
          <DeferredContent>
            <ToastHost />
          </DeferredContent>
        </ThemeProviders>
      </InputProviders>
    </RuntimeContext>
  );
}
