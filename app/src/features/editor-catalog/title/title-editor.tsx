import type { EditedTitle } from '@movietv/domain/catalog/titles-api';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Clashes } from '@/panels/editor/clashes';
import { FormBody } from '@/panels/editor/form-body';
import { SaveButton } from '@/panels/editor/header-buttons';
import { PictureField, usePicture } from '@/panels/editor/picture-field';
import { formatWon } from '@/strings/format';
import { POSTER } from '@/ui/artwork';
import { Button } from '@/ui/button';
import { UnsavedGuard } from '@/ui/forms/unsaved-guard';
import { Failure } from '@/ui/notice';
import { Header } from '@/ui/screen';
import { Column, Row } from '@/ui/stack';
import { Status } from '@/ui/status';
import { space } from '@/ui/tokens';
import { useWide } from '@/ui/window-shape';
import { DetailFields } from './detail-fields';
import { LookupSheet } from './lookup-sheet';
import { OfferFields } from './offer-fields';
import { StandingStatus, WhyHidden } from './standing';
import { useTitleForm } from './use-title-form';

const TYPED_FIELDS = ['name', 'kind', 'year', 'rating', 'synopsis', 'posterKey', 'price'] as const;

interface Props {
  /** Left out for a new title. */
  title?: EditedTitle;
  onCreated?: (id: string) => void;
  /** Under the form. */
  children: ReactNode;
}

export function TitleEditor({ title, onCreated, children }: Props): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const { form, unsaved, saving, error, clashes, save } = useTitleForm(title, onCreated);
  const poster = usePicture(useController({ control: form.control, name: 'posterKey' }).field);
  const [lookingUp, setLookingUp] = useState(false);
  const standingAndLookup = (
    <Row wrap gap="md" style={wide ? styles.beforeSave : styles.apart}>
      {unsaved ? (
        <Status color="accent" label={t('catalog.unsaved')} />
      ) : (
        <StandingStatus standing={title?.standing ?? 'draft'} />
      )}
      <Button label={t('catalog.lookUp')} onPress={() => setLookingUp(true)} />
    </Row>
  );
  return (
    <>
      <Header parent="/editor" back={!wide} title={title?.fields.name ?? t('catalog.newTitle')}>
        {wide && standingAndLookup}
        <SaveButton busy={saving || poster.busy} onPress={save} />
      </Header>
      <FormBody error={error}>
        <Clashes
          form={form}
          clashes={clashes}
          labels={Object.fromEntries(TYPED_FIELDS.map((field) => [field, t(`catalog.${field}`)]))}
          inWords={{
            kind: (kind) => t(`kind.${kind}`),
            price: formatWon,
            posterKey: () => t('editor.anotherPicture'),
          }}
        />
        {!wide && standingAndLookup}
        {title && <WhyHidden title={title} />}
        <Failure error={poster.error} />
        <Column gap="md">
          <DetailFields
            form={form}
            poster={
              <PictureField
                picture={poster}
                label={t('catalog.choosePoster')}
                width={wide ? 112 : 100}
                ratio={POSTER}
              />
            }
          />
          <OfferFields form={form} />
        </Column>
        {children}
      </FormBody>
      {lookingUp && (
        <LookupSheet form={form} onPoster={poster.takeFrom} onClose={() => setLookingUp(false)} />
      )}
      <UnsavedGuard unsaved={unsaved} />
    </>
  );
}

const styles = StyleSheet.create({
  beforeSave: { marginRight: space.sm },
  apart: { justifyContent: 'space-between' },
});
