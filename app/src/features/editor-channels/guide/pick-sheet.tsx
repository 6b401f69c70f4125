import { looselyHolds } from '@movietv/domain/characters';
import type { GuideChannel } from '@movietv/domain/live/guide-api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '@/strings/format';
import { SearchField } from '@/ui/forms/search-field';
import { LinkRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheets/sheet';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';

const SHOWN = 30;

interface Props {
  choices: GuideChannel[];
  /** Choices with this name come first. */
  likely: string;
  onPick: (id: string) => void;
  onClose: () => void;
}

const named = (choices: GuideChannel[], part: string): GuideChannel[] =>
  choices.filter(({ names }) => looselyHolds(names.join(), part));

export function PickSheet({ choices, likely, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const matches = named(choices, typed);
  const shown = [...new Set([...named(matches, likely), ...matches])].slice(0, SHOWN);
  return (
    <Sheet title={t('channels.whichChannel')} onClose={onClose}>
      <SearchField label={t('channels.searchGuide')} value={typed} onChangeText={setTyped} />
      <Column>
        {shown.map(({ id, names: [name = id, ...others] }) => (
          <LinkRow key={id} label={name} detail={joinFacts(...others)} onPress={() => onPick(id)} />
        ))}
      </Column>
      {matches.length === 0 && <Text color="muted">{t('channels.noMatch')}</Text>}
      {matches.length > SHOWN && (
        <Text color="muted">{t('channels.moreMatches', { count: matches.length - SHOWN })}</Text>
      )}
    </Sheet>
  );
}
