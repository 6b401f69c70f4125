import { useKeyDown } from '@/ui/use-key-down';

export function useShortcuts(actionsByCode: Record<string, () => void>): void {
  useKeyDown((event) => {
    const act = actionsByCode[event.code];
    if (act) event.preventDefault();
    act?.();
  });
}
