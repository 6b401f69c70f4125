import { useEffect, useId, useState, type ReactNode } from 'react';
import { Modal as NativeModal, Platform } from 'react-native';
import { create } from 'zustand';
import { afterDismissal } from '@/platform/after-dismissal';
import { useBrowserBack } from '@/platform/use-browser-back';

const useQueue = create<string[]>(() => []);

/** iOS shows one modal at a time. A second would stay unseen, and take every touch once the first had gone. */
function useTurn(): boolean {
  const id = useId();
  const [due, setDue] = useState(() => Platform.OS !== 'ios' || useQueue.getState().length === 0);
  useEffect(() => {
    useQueue.setState((ids) => [...ids, id], true);
    return () => useQueue.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);

  const next = useQueue(([first]) => !due && first === id);
  useEffect(() => {
    if (next) void afterDismissal().then(() => setDue(true));
  }, [next]);
  return due;
}

interface Props {
  label: string;
  transparent?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole window, in any orientation, and closes with Back. */
export function Modal({ label, onClose, ...props }: Props): ReactNode {
  useBrowserBack(onClose);
  return (
    <NativeModal
      visible={useTurn()}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
      {...props}
    />
  );
}
