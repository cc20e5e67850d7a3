import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { MapPointSheet } from '@/components/explore/MapPointSheet';
import { AppProviders } from '@/components/root/AppProviders';

import { installFakeApi } from '../support/fakeApi';
import { createTestAdapters } from '../support/testAdapters';
import { getMap } from './support';

const SAFE_AREA = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } };

async function renderSheet() {
  installFakeApi({});
  const onSelect = jest.fn();
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA}>
      <AppProviders adapters={createTestAdapters()}>
        <MapPointSheet isVisible title="Drop a point" initialPosition={null} onSelect={onSelect} onClose={jest.fn()} />
      </AppProviders>
    </SafeAreaProvider>,
  );
  return {
    onSelect,
    confirmButton: await screen.findByRole('button', { name: 'Use this point' }, { timeout: 30_000 }),
  };
}

beforeEach(() => jest.useFakeTimers());

it('cannot be confirmed before a point is dropped', async () => {
  const { confirmButton } = await renderSheet();

  expect(confirmButton).toBeDisabled();
});

it('returns the point that was pressed on the map', async () => {
  const { onSelect, confirmButton } = await renderSheet();
  fireEvent.press(getMap(), { lat: 56.2, lng: 16.4 });

  fireEvent.press(confirmButton);

  expect(onSelect).toHaveBeenCalledWith({ lat: 56.2, lng: 16.4 });
});

it('drops the point on a searched place', async () => {
  const { onSelect, confirmButton } = await renderSheet();
  fireEvent.changeText(screen.getByLabelText('Search for a site or town'), 'malmo');
  fireEvent.press(screen.getAllByRole('button', { name: /Malmö/ })[0]);

  fireEvent.press(confirmButton);

  expect(onSelect).toHaveBeenCalledWith({ lat: 55.60587, lng: 13.00073 });
});
