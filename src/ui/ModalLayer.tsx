import { Portal } from "@gorhom/portal";
import { type ReactNode, useEffect, useEffectEvent, useId } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { create } from "zustand";

/** The open layers, bottom to top. */
const useModalLayers = create<{ layerIds: string[] }>(() => ({ layerIds: [] }));

export function useIsModalOpen(): boolean {
  return useModalLayers(({ layerIds }) => layerIds.length > 0);
}

type Props = { label: string; onDismiss: () => void; children: ReactNode };

/** Covers the app. Screen readers reach only the top layer, and the back button or escape gesture dismisses it. */
export function ModalLayer({ label, onDismiss, children }: Props): ReactNode {
  const layerId = useId();
  const isTopLayer = useModalLayers(({ layerIds }) => layerIds.at(-1) === layerId);
  const handleBackPress = useEffectEvent(onDismiss);

  useEffect(() => {
    Keyboard.dismiss();
    useModalLayers.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBackPress();
      return true;
    });
    return () => {
      subscription.remove();
      useModalLayers.setState(({ layerIds }) => ({ layerIds: layerIds.filter((id) => id !== layerId) }));
    };
  }, [layerId]);

  return (
    <Portal>
      <View
        key={layerId}
        role="dialog"
        aria-label={label}
        aria-hidden={!isTopLayer}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
