import { act, fireEvent, screen } from '@testing-library/react-native';

import { createObservation } from '../support/factories';
import { renderApp } from '../support/renderApp';

const pressFirstDeleteButton = (timeStamp) =>
  act(async () => fireEvent.press(screen.getAllByRole('button', { name: /^Delete observation/ })[0], { timeStamp }));

it.each([
  ['one observation on a double tap', 200, 1],
  ['two observations on two separate taps', 900, 0],
])('deletes %s', async (_case, intervalMs, expectedRemainingCount) => {
  const { getRecords } = await renderApp('/history', { observations: [createObservation(), createObservation()] });

  await pressFirstDeleteButton(1000);
  await pressFirstDeleteButton(1000 + intervalMs);

  expect(getRecords().observations).toHaveLength(expectedRemainingCount);
});
