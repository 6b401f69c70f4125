import type { EditedTitle } from '@movietv/domain/catalog/titles-api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ImageSlot } from '@/panels/uploads/image-slot';
import { POSTER } from '@/ui/artwork';
import { Button } from '@/ui/button';
import { UnsavedGuard } from '@/ui/forms/unsaved-guard';
import { Failure } from '@/ui/notice';
import { Header, ScrollBody } from '@/ui/screen';
import { Column, Row } from '@/ui/stack';
import { Status } from '@/ui/status';
import { space } from '@/ui/tokens';
import { useWide } from '@/ui/use-wide';
import { Clashes } from './clashes';
import { DetailFields } from './detail-fields';
import { LookupSheet } from './lookup-sheet';
import { OfferFields } from './offer-fields';
import { StandingStatus, WhyHidden } from './standing';
import { usePoster } from './use-poster';
import { useTitleForm } from './use-title-form';

interface Props {
  /** Left out for a new title. */
  title?: EditedTitle;
  /** Under the form. */
  children: ReactNode;
}

export function TitleEditor({ title, children }: Props): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const { form, unsaved, saving, error, conflict, save } = useTitleForm(title);
  const poster = usePoster(form);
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
        <Button look="primary" label={t('common.save')} busy={saving} disabled={poster.busy} onPress={save} />
      </Header>
      {!!error && (
        <Column style={styles.underHeader}>
          <Failure error={error} />
        </Column>
      )}
      <ScrollBody wide contentContainerStyle={styles.body}>
        {conflict && <Clashes form={form} {...conflict} />}
        {!wide && standingAndLookup}
        {title && <WhyHidden title={title} />}
        <Failure error={poster.error} />
        <Column gap="sm">
          <DetailFields
            form={form}
            poster={
              <ImageSlot
                label={t('catalog.choosePoster')}
                url={poster.url}
                width={wide ? 112 : 100}
                ratio={POSTER}
                busy={poster.busy}
                onFiles={([file]) => poster.takeFrom({ file })}
              />
            }
          />
          <OfferFields form={form} />
        </Column>
        {children}
      </ScrollBody>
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
  underHeader: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  body: { paddingTop: space.sm },
});
