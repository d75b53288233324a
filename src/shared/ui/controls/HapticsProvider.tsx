import {createContext, useContext, type ReactNode} from 'react';
import type {HapticEffect} from '../../platform';

type TriggerHaptic = (effect: HapticEffect) => void;

const HapticsContext = createContext<TriggerHaptic>(() => {});

export function HapticsProvider({
  trigger,
  children,
}: {
  trigger: TriggerHaptic;
  children: ReactNode;
}) {
  return <HapticsContext value={trigger}>{children}</HapticsContext>;
}

export function useHaptics(): TriggerHaptic {
  return useContext(HapticsContext);
}
