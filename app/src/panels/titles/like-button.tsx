import type { TitleCard } from '@movietv/domain/library/title-card';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setLiked, useLiked } from '@/data/likes';
import { Button } from '@/ui/button';

export function LikeButton({ title }: { title: TitleCard }): ReactNode {
  const { t } = useTranslation();
  const liked = useLiked(title);
  return (
    <Button
      icon={Heart}
      filled={liked}
      iconColor={liked ? 'accent' : 'text'}
      label={t(liked ? 'browse.liked' : 'browse.like')}
      onPress={() => setLiked(title, !liked)}
    />
  );
}
