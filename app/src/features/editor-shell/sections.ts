import Film from 'lucide-react-native/icons/film';
import Flag from 'lucide-react-native/icons/flag';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Ticket from 'lucide-react-native/icons/ticket';
import Tv from 'lucide-react-native/icons/tv';
import UserX from 'lucide-react-native/icons/user-x';

export const SECTIONS = [
  { name: 'titles', path: '/editor', icon: Film },
  { name: 'channels', path: '/editor/channels', icon: Tv },
  { name: 'ads', path: '/editor/ads', icon: Megaphone },
  { name: 'pass', path: '/editor/pass', icon: Ticket },
  { name: 'moderation', path: '/editor/moderation', icon: Flag },
  { name: 'deletions', path: '/editor/deletions', icon: UserX },
] as const;

export type Section = (typeof SECTIONS)[number];
