import { titlesApi } from '@movietv/domain/catalog/titles-api';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/data/queries';
import { FormSkeleton } from '@/panels/editor/form-skeleton';
import { POSTER } from '@/ui/artwork';
import { Loaded } from '@/ui/loading/loaded';
import { Notice } from '@/ui/notice';
import { Header, Screen } from '@/ui/screen';
import { pollWhileEncoding } from '../videos/poll-while-encoding';
import { DeleteTitle } from './delete-title';
import { EpisodesSection } from './episodes-section';
import { StillsSection } from './stills-section';
import { TitleEditor } from './title-editor';
import { TrailerSection } from './trailer-section';

export function TitleScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpoint(
    titlesApi.get,
    { params: { id } },
    {
      refetchInterval: ({ state: { data } }) =>
        pollWhileEncoding(data ? [data.trailer, ...data.episodes] : []),
    },
  );
  // The form goes first, or it would ask about its unsaved changes on the way out.
  const [deleted, setDeleted] = useState(false);
  useEffect(() => {
    if (deleted) router.dismissTo('/editor');
  }, [deleted]);
  if (deleted) return null;

  return (
    <Screen>
      {!query.data && <Header parent="/editor" title={t('editor.titles')} />}
      <Loaded query={query} skeleton={<FormSkeleton width={104} ratio={POSTER} />}>
        {(title) => (
          <TitleEditor key={title.id} title={title}>
            <EpisodesSection title={title} />
            <TrailerSection title={title} />
            <StillsSection title={title} />
            <DeleteTitle title={title} onDeleted={() => setDeleted(true)} />
          </TitleEditor>
        )}
      </Loaded>
    </Screen>
  );
}

export function NewTitleScreen(): ReactNode {
  const { t } = useTranslation();
  const [createdId, setCreatedId] = useState<string>();
  if (createdId) return <Redirect href={`/editor/titles/${createdId}`} />;
  return (
    <Screen>
      <TitleEditor onCreated={setCreatedId}>
        <Notice icon={Info} text={t('catalog.saveFirst')} />
      </TitleEditor>
    </Screen>
  );
}
