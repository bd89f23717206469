import { PortalProvider } from "@gorhom/portal";
import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { queryClient } from "../api/queryClient";
import { ClipRecorderProvider } from "../audio/ClipRecorderProvider";
import { useIsModalOpen } from "../ui/ModalLayer";
import { ToastHost } from "../ui/ToastHost";
import { createThemedStyles, useColorScheme } from "../ui/useTheme";

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const colorScheme = useColorScheme();
  const isModalOpen = useIsModalOpen();

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <PortalProvider>
            <View aria-hidden={isModalOpen} collapsable={false} style={styles.root}>
              <ClipRecorderProvider>{children}</ClipRecorderProvider>
            </View>
          </PortalProvider>
        </QueryClientProvider>
      </KeyboardProvider>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({ root: { flex: 1, backgroundColor: colors.background } }));
