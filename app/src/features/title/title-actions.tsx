import { MEMBERSHIP_DISCOUNT_PERCENT } from '@movietv/domain/billing/price';
import type { TitleSummary } from '@movietv/domain/browse/api';
import { isUnderWay } from '@movietv/domain/library/progress';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LikeButton } from '@/panels/titles/like-button';
import { PlayButton } from '@/panels/titles/play-button';
import { describeProgress, progressBarOf } from '@/panels/titles/title-text';
import { joinFacts } from '@/strings/format';
import { Button } from '@/ui/button';
import { ProgressBar } from '@/ui/progress-bar';
import { Column, Row, Words } from '@/ui/stack';
import { Text } from '@/ui/text';

export function TitleActions({ title }: { title: TitleSummary }): ReactNode {
  const { t } = useTranslation();
  const { upNext } = title;
  return (
    <Column gap="sm">
      <PlayButton title={title} />
      {upNext && isUnderWay(upNext) && (
        <Row gap="md">
          <Column fill>
            <ProgressBar {...progressBarOf(upNext)} />
          </Column>
          <Text variant="caption" color="muted">
            {describeProgress(upNext)}
          </Text>
        </Row>
      )}
      {title.access !== 'allowed' && (
        <Text variant="caption" color="muted" centered>
          {termsOf(t, title)}
        </Text>
      )}
      <Row wrap gap="sm">
        {title.hasTrailer && (
          <Words least={80}>
            <Button
              icon={Clapperboard}
              label={t('browse.trailer')}
              onPress={() => router.navigate(`/trailer/${title.id}`)}
            />
          </Words>
        )}
        <Words least={80}>
          <LikeButton title={title} />
        </Words>
      </Row>
    </Column>
  );
}

function termsOf(t: TFunction, { access, price, fullPrice }: TitleSummary): string {
  if (access === 'pass_required') return t('browse.needsPass');
  const discount = price !== fullPrice && t('browse.discount', { percent: MEMBERSHIP_DISCOUNT_PERCENT });
  return joinFacts(discount, t('browse.yoursToKeep'));
}
