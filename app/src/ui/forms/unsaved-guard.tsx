import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../sheets/confirm';
import { Sheet, type SheetProps } from '../sheets/sheet';

interface Props {
  /** Make it false while a save or a deletion is under way, if that goes on to leave. */
  unsaved: boolean;
}

/** Asks before its screen is left, by a link, Back, a swipe or closing the browser's tab. */
export function UnsavedGuard({ unsaved }: Props): ReactNode {
  const [attempt, setAttempt] = useState<{ repeat: () => void }>();
  const [discarded, setDiscarded] = useState(false);
  usePreventRemove(unsaved && !discarded, setAttempt);
  if (!attempt || discarded) return null;
  const discard = (): void => {
    setDiscarded(true);
    attempt.repeat();
  };
  return <DiscardQuestion onDiscard={discard} onKeep={() => setAttempt(undefined)} />;
}

/** A `Sheet` that holds a form, and asks before it is closed. */
export function FormSheet({ unsaved, title, onClose, children }: Props & SheetProps): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <Sheet title={title} onClose={unsaved ? () => setAsking(true) : onClose}>
      {children}
      {asking && <DiscardQuestion onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </Sheet>
  );
}

export function DiscardQuestion({
  onDiscard,
  onKeep,
}: {
  onDiscard: () => void;
  onKeep: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardBody')}
      confirmLabel={t('common.discard')}
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
