import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyEvent, unjoinedRoom } from './room-state';

const id = fc.integer({ min: 1, max: 100 }).map(String);
const message = fc.record({ id });
const event = fc.oneof(
  fc.record({ type: fc.constant('messages'), messages: fc.array(message) }),
  fc.record({ type: fc.constant('accepted'), message }),
  fc.record({ type: fc.constant('hide'), messageId: id }),
);

test('however events repeat or cross, each message that is not hidden shows once, in order', () => {
  fc.assert(
    fc.property(fc.array(event, { maxLength: 60, size: 'max' }), (events) => {
      const heard = events.flatMap((each) => each.messages ?? each.message ?? []).map((each) => each.id);
      const shown = Array.from({ length: 101 }, (_, number) => String(number)).filter(
        (each) => heard.includes(each) && !events.some(({ messageId }) => messageId === each),
      );
      expect(events.reduce(applyEvent, unjoinedRoom()).messages.map((each) => each.id)).toEqual(shown);
    }),
  );
});
