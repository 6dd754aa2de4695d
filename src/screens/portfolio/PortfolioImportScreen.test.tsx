import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/fakeApi';
import { createTransaction } from '../../../test/fakePortfolio';
import { pressButton } from '../../../test/interactions';
import { setUpDevice } from '../../../test/portfolioScreens';
import { renderScreen } from '../../../test/renderScreen';
import { PortfolioImportScreen } from './PortfolioImportScreen';

describe('Import CSV', () => {
  it('refuses a file over 25 MB without reading it', async () => {
    const { device } = await setUpDevice();
    const readBase64 = jest.fn();
    device.services.documentPicker.pickCsvDocument.mockResolvedValue({
      name: 'large.csv',
      sizeBytes: 27e6,
      readBase64,
    });
    await renderScreen(PortfolioImportScreen, { device });
    await pressButton('Choose file');
    expect(screen.getByTestId('import-error')).toHaveTextContent(/25 MB/);
    expect(readBase64).not.toHaveBeenCalled();
  });

  const missingPrice = { coinId: 'ethereum', date: '2021-03-10' };

  const preview = {
    format: 'binance',
    dateQuestion: null,
    numberQuestion: null,
    coinQuestions: [],
    addedRows: [],
    existingRows: [],
    skippedRows: [{ line: 2, reason: 'no_stored_price', text: 'ETH', missingPrice }],
    shortenedNoteCount: 0,
  };

  async function typeMissingPrice() {
    const { device } = await setUpDevice();
    device.api.on('POST /v1/portfolio/import-previews', preview);
    device.services.documentPicker.pickCsvDocument.mockResolvedValue({
      name: 'trades.csv',
      readBase64: async () => '',
    });
    await renderScreen(PortfolioImportScreen, { device });
    await pressButton('Choose file');
    await pressButton(/Enter price/);
    fireEvent.changeText(screen.getByTestId('price-field'), '1,800.50');
    return device;
  }

  it('keeps a typed price when its preview fails', async () => {
    const device = await typeMissingPrice();
    device.api.on('POST /v1/portfolio/import-previews', createErrorResponse(503, 'service_unavailable'));
    await pressButton('Use this price');
    expect(screen.getByTestId('price-field')).toHaveDisplayValue('1,800.50');
  });

  it('shows only the tabs with rows, and leaves a tab whose last row was priced', async () => {
    const device = await typeMissingPrice();
    const addedRows = [{ ...createTransaction(), line: 2, symbol: 'ETH' }];
    device.api.on('POST /v1/portfolio/import-previews', { ...preview, addedRows, skippedRows: [] });
    await pressButton('Use this price');
    expect(await screen.findByRole('tab', { name: 'To add (1)' })).toBeSelected();
    expect(screen.getAllByRole('tab')).toHaveLength(1);
  });

  it('previews the file again with a price that the user enters', async () => {
    const device = await typeMissingPrice();
    await pressButton('Use this price');
    expect(device.api.getRequests('POST /v1/portfolio/import-previews')[1].body.answers).toEqual({
      prices: [{ ...missingPrice, priceUsd: '1800.5' }],
    });
  });
});
