import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { renderApp, renderWithProviders } from '../../../test/render-app';
import { COLOR_SETTINGS } from './color-store';
import { ColorTableEditor } from './editor/color-table-editor';

const KNOTS = { symbol: 'kt', factor: 3600 / 1852 };
const TABLE = {
  stops: [
    { value: -100 / KNOTS.factor, color: '#00FF00FF' },
    { value: 0, color: '#808080FF' },
    { value: 100 / KNOTS.factor, color: '#FF0000FF' },
  ],
  extendsBelow: true,
  rangeFoldedColor: '#800080FF',
};

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const enterText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

describe('the editor', () => {
  const onChange = jest.fn();
  const getStops = () => onChange.mock.lastCall[0].stops;

  function Editor() {
    const [table, setTable] = useState(TABLE);
    const handleChange = (newTable) => {
      onChange(newTable);
      setTable(newTable);
    };
    return <ColorTableEditor table={table} unit={KNOTS} onChange={handleChange} />;
  }

  beforeEach(async () => {
    onChange.mockClear();
    await renderWithProviders(<Editor />);
  });

  test('stores a value typed in knots as m/s', async () => {
    await enterText('Value (kt)', '-45,0');
    expect(getStops()[1].value).toBeCloseTo(-23.15);
  });

  test('explains an invalid value and does not apply it', async () => {
    await enterText('From (kt)', '200');
    expect(screen.getByText('Must be below 100')).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  });

  test('does not read a thousands separator as a decimal comma', async () => {
    await enterText('To (kt)', '9,000');
    expect(screen.getByText('Use a point or no comma')).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  });

  test('moves a stop with a screen reader', async () => {
    const track = screen.getByRole('slider', { name: 'Stop 2 of 3' });
    await fireEvent(track, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(screen.getByLabelText('Value (kt)')).toHaveDisplayValue('1');
  });

  test('changes opacity without changing the colour', async () => {
    await fireEvent(screen.getByLabelText('Opacity'), 'valueChange', 20);
    expect(getStops()[1].color).toBe('#80808033');
  });

  test('undoes all the moves of one slider together', async () => {
    await fireEvent(screen.getByLabelText('Brightness'), 'valueChange', 20);
    await fireEvent(screen.getByLabelText('Brightness'), 'valueChange', 10);
    await pressButton('Undo');
    expect(getStops()).toEqual(TABLE.stops);
  });

  test('keeps at least two stops', async () => {
    await pressButton('Delete stop');
    expect(screen.getByRole('button', { name: 'Delete stop' })).toBeDisabled();
  });
});

describe('offline and without a radar', () => {
  async function openColors(options?) {
    const services = await renderApp({ isOnline: false, ...options });
    await pressButton('Close');
    await userEvent.press(await screen.findByText('Settings'));
    await pressButton(/^Color schemes/);
    return services;
  }

  test('a picked file is reviewed, then saved for the suggested product', async () => {
    const bytes = new TextEncoder().encode('Units: dBZ\nColor: 20 1 2 3\nColor: 30 1 2');
    const { keyValueStore } = await openColors({
      pickFile: async () => ({
        fileName: 'Storm_Team.pal',
        byteCount: bytes.length,
        readBytes: async () => bytes,
        releaseFile() {},
      }),
    });
    await pressButton('Import');
    await pressButton('Choose a file');
    expect(await screen.findByText(/Line 3: expected 3 or 6 numbers/)).toBeOnTheScreen();
    expect(screen.getByText('No radar to preview on')).toBeOnTheScreen();

    await pressButton('Save');

    expect(await screen.findByTestId('saved-table')).toHaveTextContent(/Storm Team/);
    expect(keyValueStore.getValue(COLOR_SETTINGS).colorTableByProduct).toHaveProperty('REF');
  });

  test('after a failed save, leaving still asks about the changes', async () => {
    const { storage } = await openColors();
    await pressButton(/^Hydrometeor/);
    await pressButton('Customize a copy');
    await pressButton('Red');
    await storage
      .getDatabase({ feature: 'test', migrations: [] })
      .runStatement('PRAGMA query_only = ON');

    await pressButton('Save');
    expect(await screen.findByText(/isn’t saved yet/)).toBeOnTheScreen();
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
