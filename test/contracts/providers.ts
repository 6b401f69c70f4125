import { pathToFileURL } from 'node:url';
import { membershipsStandIn } from '../../dev/stand-ins/memberships';
import { paymentsStandIn } from '../../dev/stand-ins/payments';
import { smsStandIn } from '../../dev/stand-ins/sms';

// Not `PROVIDERS`: `npm test` on a configured server must never send a real text or charge a real card.
const { CONTRACT_PROVIDERS } = process.env;

export const areStandIns = !CONTRACT_PROVIDERS;

export const providers = areStandIns
  ? { sms: smsStandIn(), payments: paymentsStandIn(), memberships: membershipsStandIn }
  : (await import(pathToFileURL(CONTRACT_PROVIDERS).href)).default;

/** A fact that only the operator knows about their providers. */
export function given(name, forStandIns) {
  if (areStandIns) return forStandIns;
  if (!process.env[name]) throw new Error(`${name} must be set. See docs/providers.md.`);
  return process.env[name];
}
