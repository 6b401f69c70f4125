import type { Pass } from '@movietv/domain/billing/api';
import { isUnpaid } from '@movietv/domain/billing/pass';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Callout } from '@/panels/checkout/callout';
import { describePass, explainPass } from '@/strings/describe-pass';

export function PassStanding({ pass }: { pass: Pass }): ReactNode {
  const words = { title: describePass(pass), text: explainPass(pass) };
  if (isUnpaid(pass.state)) return <Callout icon={CircleAlert} color="danger" {...words} />;
  if (pass.state === 'cancelled') return <Callout icon={CalendarX} color="accent" {...words} />;
  return <Callout icon={CircleCheck} color="good" {...words} />;
}
