import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";

export function useKeepAwakeWhile(isActive: boolean): void {
  const tag = useId();

  useEffect(() => {
    if (!isActive) return;
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void deactivateKeepAwake(tag).catch(console.warn);
  }, [isActive, tag]);
}
