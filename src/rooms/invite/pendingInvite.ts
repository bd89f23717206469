import { create } from "zustand";

/** The code of an opened invite link, until the user accepts or declines it. It outlasts signing in. */
export const usePendingInvite = create<{ joinCode: string | null }>(() => ({ joinCode: null }));

export function clearPendingInvite(): void {
  usePendingInvite.setState({ joinCode: null });
}
