import { titlesApi, type EditedTitle } from '@movietv/domain/catalog/titles-api';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { call } from '@/data/call';
import { queryClient } from '@/data/query-client';
import { DeleteButton } from '@/panels/editor/delete-button';
import { callWithFile } from '@/panels/uploads/call-with-file';
import { ImageSlot } from '@/panels/uploads/image-slot';
import type { PickedFile } from '@/platform/picked-file';
import { describeError } from '@/strings/describe-error';
import { joinFacts } from '@/strings/format';
import { Artwork, WIDESCREEN } from '@/ui/artwork';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Row } from '@/ui/stack';
import { colors, space } from '@/ui/tokens';

const SIZE = { width: 172, ratio: WIDESCREEN };

export function StillsSection({ title: { id, stills } }: { title: EditedTitle }): ReactNode {
  const { t } = useTranslation();
  const add = useMutation({
    async mutationFn(files: PickedFile[]) {
      const refusals: string[] = [];
      for (const file of files) {
        await callWithFile(titlesApi.addStill, { params: { id }, file }).catch((error) =>
          refusals.push(joinFacts(file.name, describeError(error))),
        );
        await queryClient.invalidateQueries();
      }
      return refusals;
    },
  });
  return (
    <Section title={t('catalog.stills')}>
      <Row wrap gap="md">
        {stills.map((still, index) => (
          <Artwork key={still.id} url={still.url} {...SIZE}>
            <DeleteButton
              iconOnly
              label={t('catalog.deleteStill', { number: index + 1 })}
              style={styles.corner}
              onDelete={() => call(titlesApi.removeStill, { params: { id: still.id } })}
            />
          </Artwork>
        ))}
        <ImageSlot
          multiple
          label={t('catalog.addStills')}
          url={null}
          {...SIZE}
          busy={add.isPending}
          onFiles={add.mutate}
        />
      </Row>
      {add.data?.map((refusal) => (
        <Notice key={refusal} color="danger" text={refusal} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space.xs, right: space.xs, backgroundColor: colors.scrim },
});
