/* global document */

const SHOWN = 10;
const next = document.getElementById('next');
const drawn = {};

const get = async (path) => (await fetch(`/dev/${path}`)).json();

async function post(path, body = {}) {
  await fetch(`/dev/${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  await refresh();
}

/** A list is redrawn only when it has changed, so that a code stays selected while it is copied. */
function draw(id, items, describe) {
  const state = JSON.stringify(items);
  if (drawn[id] === state) return;
  drawn[id] = state;
  const lines = items.slice(0, SHOWN).map((item) => {
    const line = document.createElement('li');
    line.append(...describe(item));
    return line;
  });
  document.getElementById(id).replaceChildren(...lines);
}

function describePayment({ orderId, name, amount, status }) {
  const [textContent, path] =
    { pending: ['Approve all waiting', 'approve-waiting'], paid: ['Refund', `${orderId}/refund`] }[status] ??
    [];
  const button = Object.assign(document.createElement('button'), {
    textContent,
    onclick: () => post(`payments/${path}`),
  });
  return [`${name} · ₩${amount.toLocaleString('en')} · ${status}`, path ? button : ''];
}

async function refresh() {
  const [texts, gateway] = await Promise.all([get('sms'), get('payments')]);
  draw('texts', texts, ({ to, text }) => [`${to} · ${text}`]);
  draw('payments', gateway.payments, describePayment);
  next.outcome.value = gateway.next;
}

next.onchange = () => post('payments/next', { outcome: next.outcome.value });
draw('accounts', await get('accounts'), ({ phone, nickname, about }) => [
  `${phone} · ${nickname} · ${about}`,
]);
await refresh();
setInterval(refresh, 1000);
