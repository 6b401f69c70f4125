// A PROVIDERS module for the production entry. It reaches the stand-ins over HTTP, as it would real providers.

const remote = (provider, methods) =>
  Object.fromEntries(methods.map((method) => [method, (...values) => call(provider, method, values)]));

async function call(provider, method, values) {
  const response = await fetch(`${process.env.STAND_INS_URL}/${provider}/${method}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(values),
  });
  const { result, message } = await response.json();
  if (!response.ok) throw new Error(message);
  return result;
}

export default {
  sms: remote('sms', ['send']),
  payments: remote('payments', [
    'startCheckout',
    'readNotification',
    'resolve',
    'renew',
    'stopRenewal',
    'refund',
  ]),
  memberships: remote('memberships', ['confirm']),
};
