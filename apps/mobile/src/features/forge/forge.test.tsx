import { act, fireEvent, screen } from '@testing-library/react-native';
import { encodePatch } from '@tornado/model/patch';
import { useState } from 'react';
import { Dimensions, Platform } from 'react-native';

import { renderApp, renderWithProviders } from '../../../test/render-app';
import { pressButton } from '../rotation/test/render-viewer';
import {
  createPatch,
  createScanDetails,
  FIRST_SCAN_TIME_MS,
} from '../viewer/test/manual-frame-source';
import { FormulaEditor } from './editor/formula-editor';
import { createProductStore } from './product-store';
import { DEFAULT_COLOR_TABLE } from './starters';

const PRODUCT = {
  id: '7b0f3c1e-5a0d-4c56-9a53-0d1f6f2f7a11',
  name: 'Mine',
  expression: 'REF * CC',
  colorTable: DEFAULT_COLOR_TABLE,
};

async function renderRadar(tier = 'ultra') {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  const details = createScanDetails(1, { tiltsDeg: [0.5] });
  async function handleRequest(path: string) {
    await new Promise((resolve) => setImmediate(resolve));
    const [, root, , , scanId, , , cutIndex, product, region] = path.split('?')[0].split('/');
    if (root !== 'sites') return undefined;
    if (!scanId)
      return { serverTimeMs: FIRST_SCAN_TIME_MS, scans: [{ ...details[0], detail: details[0] }] };
    if (product === 'formula-summary') {
      return { ranges: { full: { min: 1, max: 9000 }, withoutOutliers: { min: 1, max: 58 } } };
    }
    const address = { scanId, cutIndex, product: 'REF', region: 'overview' };
    return region && encodePatch(createPatch(details, address));
  }
  const position = { lat: 35.34, lon: -97.49 };
  const services = await renderApp({ tier, position, timeMs: FIRST_SCAN_TIME_MS, handleRequest });
  await screen.findByTestId('sweep-time');
  return services;
}

async function openNewProduct() {
  await pressButton('Product: Reflectivity');
  await pressButton(/^New custom product/);
}

async function renderSelectedProduct() {
  const services = await renderRadar();
  await act(() => createProductStore(services.keyValueStore).saveProduct(PRODUCT));
  await pressButton('Product: Reflectivity');
  await fireEvent.press(await screen.findByRole('radio', { name: /^Mine/ }));
  await screen.findByTestId('sweep-time');
  return services;
}

test('a tier below Ultra gets the Paywall in place of the editor', async () => {
  await renderRadar('pro');
  await openNewProduct();
  expect(await screen.findByRole('radio', { name: /^Ultra/ })).toBeChecked();
});

test('saving an unknown token names and underlines it', async () => {
  await renderRadar();
  await openNewProduct();
  await fireEvent.changeText(await screen.findByPlaceholderText(/^For example/), 'CC*foo');
  await pressButton('Save');
  expect(screen.getByText('Unknown token: foo')).toBeOnTheScreen();
  expect(screen.getByTestId('underlined-token')).toHaveTextContent('foo');
});

test('a formula from the keys is saved, selected and coloured to fit its values', async () => {
  await renderRadar();
  await openNewProduct();
  for (const key of [/^REF,/, 'Times', /^CC,/]) await pressButton(key);
  await screen.findByText('Values from 1 to 9,000');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'Product: Custom 1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Legend: 0 to 60')).toBeOnTheScreen();
  await screen.findByTestId('sweep-time');
});

test('a key moves the cursor, except on Android, whose input moves it by itself', async () => {
  function Editor() {
    const [expression, setExpression] = useState('');
    return <FormulaEditor expression={expression} onChange={setExpression} />;
  }
  await renderWithProviders(<Editor />);
  await pressButton('Open bracket');
  const expectedSelection = Platform.OS === 'android' ? undefined : { start: 1, end: 1 };
  expect(screen.getByPlaceholderText(/^For example/).props.selection).toEqual(expectedSelection);
});

test('an edit reaches the map while the product is selected', async () => {
  const { keyValueStore } = await renderSelectedProduct();
  await act(() => createProductStore(keyValueStore).saveProduct({ ...PRODUCT, name: 'Renamed' }));
  expect(await screen.findByLabelText('Product: Renamed')).toBeOnTheScreen();
});

test('live radar returns to reflectivity when the tier lapses, and the product is kept', async () => {
  const { session } = await renderSelectedProduct();
  await act(() => session.setTier('free'));
  await pressButton('Product: Reflectivity');
  expect(await screen.findByRole('button', { name: /^Mine/ })).toBeOnTheScreen();
});
