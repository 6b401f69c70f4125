import { usePreventRemove } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from '../sheets/confirm';
import { Sheet, type SheetProps } from '../sheets/sheet';

interface Props {
  /** It stays true during a save, which may yet fail. An attempt to leave meanwhile goes on once it is false. */
  unsaved: boolean;
}

/** Asks before its screen is left, by a link, Back, a swipe or closing the browser's tab. */
export function UnsavedGuard({ unsaved }: Props): ReactNode {
  const [attempt, setAttempt] = useState<{ repeat: () => void }>();
  const [discarded, setDiscarded] = useState(false);
  const guarding = unsaved && !discarded;
  usePreventRemove(guarding, setAttempt);
  useEffect(() => {
    if (!guarding) attempt?.repeat();
  }, [attempt, guarding]);
  if (!attempt || !guarding) return null;
  return <DiscardQuestion onDiscard={() => setDiscarded(true)} onKeep={() => setAttempt(undefined)} />;
}

/** A `Sheet` that holds a form, and asks in the form's place before it is closed. */
export function FormSheet({ unsaved, title, onClose, children }: Props & SheetProps): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const toggle = (): void => setAsking(!asking);
  return (
    <Sheet title={asking ? t('common.discardTitle') : title} onClose={unsaved ? toggle : onClose}>
      {asking ? <DiscardChoice onDiscard={onClose} onKeep={toggle} /> : children}
    </Sheet>
  );
}

interface Answers {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardQuestion(answers: Answers): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('common.discardTitle')} onClose={answers.onKeep}>
      <DiscardChoice {...answers} />
    </Sheet>
  );
}

function DiscardChoice({ onDiscard, onKeep }: Answers): ReactNode {
  const { t } = useTranslation();
  return (
    <Confirm
      message={t('common.discardBody')}
      confirmLabel={t('common.discard')}
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
