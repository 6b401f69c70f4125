import MessageSquare from 'lucide-react-native/icons/message-square';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/button';

export function ChatToggle({
  shown,
  onToggle,
}: {
  shown: boolean;
  onToggle: (shown: boolean) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={shown ? MessageSquareOff : MessageSquare}
      label={t(shown ? 'player.hideChat' : 'player.showChat')}
      onPress={() => onToggle(!shown)}
    />
  );
}
