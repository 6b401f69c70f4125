import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Modal } from './modal';

const Modals = ({ names }) =>
  names.map((name) => (
    <Modal key={name} label={name} onClose={() => {}}>
      <Text>{name}</Text>
    </Modal>
  ));

test('a modal that opens over another waits until that has gone', async () => {
  jest.useFakeTimers();
  await render(<Modals names={['Options']} />);
  await screen.rerender(<Modals names={['Options', 'Renewal failed']} />);
  expect(screen.getByText('Options')).toBeVisible();

  await screen.rerender(<Modals names={['Renewal failed']} />);
  expect(screen.queryByText('Renewal failed')).toBeNull();
  expect(await screen.findByText('Renewal failed')).toBeVisible();
});
