import { metadataApi, type MetadataMatch } from '@movietv/domain/catalog/metadata-api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/data/queries';
import { formatRating } from '@/panels/titles/title-text';
import { joinFacts } from '@/strings/format';
import { SearchField } from '@/ui/forms/search-field';
import { useSettled } from '@/ui/forms/use-settled';
import { LinkRow } from '@/ui/list-row';
import { Loaded } from '@/ui/loading/loaded';
import { Spinner } from '@/ui/loading/spinner';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheets/sheet';
import { Text } from '@/ui/text';
import { setKind } from './kind-field';
import type { TitleForm } from './use-title-form';

interface Props {
  form: TitleForm;
  onPoster: (record: { externalId: string }) => void;
  onClose: () => void;
}

export function LookupSheet({ form, onPoster, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(() => form.getValues('name'));
  const q = useSettled(typed).trim();
  const matches = useEndpoint(metadataApi.lookUp, { query: { q } });

  function choose(match: MetadataMatch): void {
    fill(form, match);
    if (match.hasPoster) onPoster({ externalId: match.externalId });
    onClose();
  }

  return (
    <Sheet title={t('catalog.lookUp')} onClose={onClose}>
      <SearchField autoFocus label={t('catalog.lookUpBy')} value={typed} onChangeText={setTyped} />
      {!q && <Text color="muted">{t('catalog.lookUpHint')}</Text>}
      <Loaded query={matches} skeleton={<Spinner />}>
        {(found) =>
          q && found.length === 0 ? (
            <Notice text={t('catalog.noMatch')} />
          ) : (
            found.map((match) => (
              <LinkRow
                key={match.externalId}
                label={joinFacts(
                  match.name,
                  match.year,
                  match.kind && t(`kind.${match.kind}`),
                  formatRating(match.rating),
                )}
                detail={match.synopsis ?? undefined}
                onPress={() => choose(match)}
              />
            ))
          )
        }
      </Loaded>
    </Sheet>
  );
}

/** What a record does not know stays as it was typed, unless it came from another record. */
function fill(form: TitleForm, { externalId, name, kind, year, synopsis, rating }: MetadataMatch): void {
  const typed = form.getValues();
  const fromAnother = typed.externalId && typed.externalId !== externalId;
  const kept = fromAnother ? { year: null, synopsis: '', rating: null, posterKey: null } : typed;
  // Records call a show or a league a series too, so those kinds stay.
  const sameKind = !kind || (kind === 'movie') === (typed.kind === 'movie');
  form.reset(
    {
      ...typed,
      externalId,
      name,
      year: year ?? kept.year,
      synopsis: synopsis ?? kept.synopsis,
      rating: rating ?? kept.rating,
      posterKey: kept.posterKey,
    },
    { keepDefaultValues: true },
  );
  if (!sameKind) setKind(form, kind);
}
