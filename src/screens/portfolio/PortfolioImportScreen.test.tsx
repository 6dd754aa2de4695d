import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/fakeApi';
import { createTransaction } from '../../../test/fakePortfolio';
import { pressButton } from '../../../test/interactions';
import { setUpDevice } from '../../../test/portfolioScreens';
import { renderScreen } from '../../../test/renderScreen';
import { PortfolioImportScreen } from './PortfolioImportScreen';

const PREVIEW_ROUTE = 'POST /v1/portfolio/import-previews';
const COMMIT_ROUTE = 'POST /v1/portfolio/imports';
const DEBOUNCE_TIMEOUT = { timeout: 10_000 };

const createRow = (line: number, fields = {}) => ({
  ...createTransaction(),
  line,
  symbol: 'ETH',
  coinKey: 'ETH',
  ...fields,
});

const createPreview = (fields = {}) => ({
  format: 'binance',
  dateQuestion: null,
  numberQuestion: null,
  coinQuestions: [],
  holdingsAfter: [
    { coinId: 'ethereum', name: 'Ethereum', symbol: 'ETH', quantity: '3', quantityBefore: '1' },
  ],
  addedRows: [createRow(2), createRow(3)],
  excludedRows: [],
  existingRows: [],
  skippedRows: [],
  replacedOpeningBalanceCount: 0,
  correctedCount: 0,
  shortenedNoteCount: 0,
  ...fields,
});

async function chooseFile(responses: Record<string, unknown>, document = {}) {
  const { device } = await setUpDevice();
  for (const [route, response] of Object.entries(responses)) device.api.on(route, response);
  device.services.documentPicker.pickCsvDocument.mockResolvedValue({
    name: 'trades.csv',
    readBase64: async () => '',
    ...document,
  });
  await renderScreen(PortfolioImportScreen, { device });
  await pressButton('Choose file');
  return device;
}

const openPreview = (fields = {}) => chooseFile({ [PREVIEW_ROUTE]: createPreview(fields) });
const selectTab = (name: RegExp) => fireEvent.press(screen.getByRole('tab', { name }));

async function waitForPreviewAnswers(device, requestIndex: number) {
  await waitFor(
    () => expect(device.api.getRequests(PREVIEW_ROUTE)).toHaveLength(requestIndex + 1),
    DEBOUNCE_TIMEOUT,
  );
  return device.api.getRequests(PREVIEW_ROUTE)[requestIndex].body.answers;
}

it('refuses a file over 25 MB without reading it', async () => {
  const readBase64 = jest.fn();
  await chooseFile({}, { sizeBytes: 27e6, readBase64 });
  expect(screen.getByTestId('import-error')).toHaveTextContent(/25 MB/);
  expect(readBase64).not.toHaveBeenCalled();
});

describe('a preview', () => {
  it('opens with the holdings that will result', async () => {
    await openPreview();
    expect(screen.getByRole('tab', { name: 'Holdings' })).toBeSelected();
    expect(screen.getByLabelText('Ethereum, ETH, 3, Was 1')).toBeOnTheScreen();
  });

  it('shows only the tabs that have rows', async () => {
    await openPreview();
    expect(screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Holdings',
      'To add (2)',
    ]);
  });

  it('says that it corrects rows which an earlier version misread', async () => {
    await openPreview({ correctedCount: 2 });
    expect(screen.getByText(/misread 2 rows of this file/)).toBeOnTheScreen();
  });

  it('warns of skipped rows that can change a holding, but not of cash', async () => {
    await openPreview({
      skippedRows: [
        { line: 4, reason: 'unknown_coin', text: 'OLD' },
        { line: 5, reason: 'cash', text: 'EUR' },
      ],
    });
    expect(screen.getByText('1 row is skipped, so a holding may differ.')).toBeOnTheScreen();
  });

  it("shows a skipped row's amount, coin and date", async () => {
    await openPreview({
      skippedRows: [
        { line: 4, reason: 'unknown_coin', text: 'OLD', date: '2024-03-10', symbol: 'OLD', quantity: '12.5' },
      ],
    });
    selectTab(/^Skipped/);
    expect(screen.getByTestId('skipped-row')).toHaveAccessibleName(/12\.5\sOLD\s· 10\sMar\s2024/);
  });

  it('sends rows that are unticked in quick succession in one request', async () => {
    const device = await openPreview();
    selectTab(/^To add/);
    for (const checkbox of screen.getAllByRole('checkbox')) fireEvent.press(checkbox);
    expect(await waitForPreviewAnswers(device, 1)).toEqual({ excludedLines: [2, 3] });
  });

  it('cannot be committed until it includes the latest answer', async () => {
    const device = await openPreview();
    selectTab(/^To add/);
    fireEvent.press(screen.getByRole('checkbox', { name: /^Line 2/ }));
    await pressButton('Add 2 transactions');
    expect(device.api.getRequests(COMMIT_ROUTE)).toEqual([]);
  });

  it("applies a coin that is chosen by search to the row's ticker", async () => {
    const device = await openPreview({
      skippedRows: [{ line: 4, reason: 'unknown_coin', text: 'XBC', coinKey: 'XBC' }],
    });
    selectTab(/^Skipped/);
    await pressButton(/Choose coin/);
    await pressButton(/^BTC/);
    expect(await waitForPreviewAnswers(device, 1)).toEqual({
      coinChoices: [{ symbol: 'XBC', coinId: 'bitcoin' }],
    });
  });

  it('is loaded again when the commit finds it outdated', async () => {
    const device = await openPreview();
    device.api.on(
      COMMIT_ROUTE,
      createErrorResponse(409, 'import_preview_outdated', 'Check the preview again.'),
    );
    device.api.on(PREVIEW_ROUTE, createPreview({ addedRows: [createRow(3)] }));
    await pressButton('Add 2 transactions');
    expect(screen.getByTestId('import-error')).toHaveTextContent('Check the preview again.');
    expect(screen.getByRole('button', { name: 'Add 1 transaction' })).toBeOnTheScreen();
  });
});

describe('a missing price', () => {
  const missingPrice = { coinId: 'ethereum', date: '2021-03-10' };
  const expectedAnswers = { prices: [{ ...missingPrice, priceUsd: '1800.5' }] };

  async function typeMissingPrice() {
    const device = await openPreview({
      skippedRows: [{ line: 4, reason: 'no_stored_price', text: 'ETH', missingPrice }],
    });
    selectTab(/^Skipped/);
    await pressButton(/Enter price/);
    fireEvent.changeText(screen.getByTestId('price-field'), '1,800.50');
    return device;
  }

  it('is sent with the next preview', async () => {
    const device = await typeMissingPrice();
    await pressButton('Use this price');
    expect(await waitForPreviewAnswers(device, 1)).toEqual(expectedAnswers);
  });

  it('is kept for Retry when that preview fails', async () => {
    const device = await typeMissingPrice();
    device.api.on(PREVIEW_ROUTE, createErrorResponse(503, 'service_unavailable'));
    await pressButton('Use this price');
    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }, DEBOUNCE_TIMEOUT));
    expect(await waitForPreviewAnswers(device, 2)).toEqual(expectedAnswers);
  });
});

describe('a file of an unknown format', () => {
  const openColumns = () =>
    chooseFile({
      [PREVIEW_ROUTE]: createErrorResponse(422, 'import_format_unknown'),
      'POST /v1/portfolio/import-columns': {
        columns: [
          { name: 'Day', samples: ['2024-03-10'], suggestedField: 'date' },
          { name: 'Coin', samples: ['ETH'], suggestedField: 'asset' },
          { name: '', samples: ['1.5'], suggestedField: null },
        ],
      },
    });

  it('names the field that is still needed', async () => {
    await openColumns();
    expect(screen.getByText('Still needed: Quantity')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show preview' })).toBeDisabled();
  });

  it('is previewed with the mapped columns and the display currency', async () => {
    const device = await openColumns();
    await pressButton(/^Column 3/);
    await pressButton('Quantity');
    fireEvent.press(screen.getByRole('button', { name: 'Show preview' }));
    expect(await waitForPreviewAnswers(device, 1)).toEqual({
      columnFields: ['date', 'asset', 'quantity'],
      currency: 'USD',
    });
  });
});
