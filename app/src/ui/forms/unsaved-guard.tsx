import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from '../sheets/confirm';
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
