import { randomUUID } from 'node:crypto';
import { MESSAGE_WAIT_SEC } from '@movietv/domain/chat/rules';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { ownServer } from '../support/api-test';
import { insertRoom, joinRoom } from '../support/chat';
import { LIVE_ENV } from '../support/live';
import { damagedCopies, toJson, withForgedCursors } from './damage';
import { requestsFor } from './requests';
import { fill, send } from './send';
import { prepareSubjects } from './subjects';

const GENERATED = 24;
const NO_LIMITS = { REQUESTS_PER_ADDRESS: '1000000', CODES_PER_ADDRESS: '1000000' };

const fieldCount = ({ query, json }) => Object.keys({ ...query, ...json }).length;

/** With one connection left, a transaction that waits for a second one fails. */
async function leaveOneConnection({ pool }) {
  const held = await Promise.all(Array.from({ length: pool.options.max - 1 }, () => pool.connect()));
  onTestFinished(() => held.forEach((client) => client.release()));
}

/** Sends generated requests, and then damaged copies of the fullest one that was accepted. */
async function tryOperation(server, operation, freshSubjects) {
  let subjects = freshSubjects();
  const answers = [];
  async function accepts(request) {
    const answer = await send(server, operation, request, subjects);
    answers.push(answer);
    if (answer.status < 400 && operation.method !== 'get') subjects = freshSubjects();
    return answer.status < 400;
  }

  const generated = fc.sample(requestsFor(operation), GENERATED);
  const accepted = [];
  for (const request of new Map(generated.map((each) => [JSON.stringify(each), each])).values())
    if (await accepts(request)) accepted.push(request);
  if (accepted.length === 0) return [`never accepted: ${answers[0].line}`];

  const [fullest] = accepted.toSorted((a, b) => fieldCount(b) - fieldCount(a));
  const paged = operation.parameters?.some(({ name }) => name === 'cursor');
  const oneOfEachOrder = [...new Map(accepted.map((each) => [each.query.order, each])).values()];
  for (const request of [
    ...damagedCopies(fullest),
    ...(paged ? oneOfEachOrder.flatMap(withForgedCursors) : []),
  ])
    await accepts(request);
  return answers.filter(({ status }) => status >= 500).map(({ line }) => line);
}

test('every operation accepts a request made from its schema, and answers no damaged one with 5xx', async () => {
  const server = await ownServer({ env: { ...LIVE_ENV, ...NO_LIMITS } });
  const freshSubjects = await prepareSubjects(server);
  await leaveOneConnection(server.services);

  const { paths } = (await server.http.inject('/openapi.json')).json();
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ ...operation, method, path })),
  );
  expect(operations.length).toBeGreaterThan(server.http.endpoints.length);

  const failures = [];
  for (const operation of operations)
    failures.push(...(await tryOperation(server, operation, freshSubjects)));
  expect(failures).toEqual([]);
}, 240_000);

test('the chat socket answers every damaged frame, and none with a server error', async () => {
  const server = await ownServer();
  const { socket, events, heard } = await joinRoom(server, await insertRoom(server));
  const outcomes = new Set();
  for (const { json } of await fill(damagedCopies({ json: { key: () => randomUUID(), text: 'Hello' } }))) {
    const frame = toJson(json) ?? '';
    const earlier = events.length;
    server.clock.advance(MESSAGE_WAIT_SEC);
    // A longer one would close the socket.
    socket.send(frame.slice(0, 5000));
    const answer = await heard(
      ({ type }, index) => index >= earlier && ['accepted', 'refused'].includes(type),
    );
    outcomes.add(answer.code ?? answer.type);
  }
  expect([...outcomes].sort()).toEqual(['accepted', 'invalid_input', 'message_length']);
});
