import { act, fireEvent, screen } from '@testing-library/react-native';
import { FormProvider } from 'react-hook-form';
import { Text } from 'react-native';
import { createUser } from '../../../../test/factories';
import { createFakeDevice, flushPromises } from '../../../../test/fakeDevice';
import { installFakePortfolio } from '../../../../test/fakePortfolio';
import { renderScreen } from '../../../../test/renderScreen';
import { refreshMarket } from '../../../store/market';
import { TransactionFields } from './TransactionFields';
import { useTransactionForm } from './useTransactionForm';

function NewTransactionForm() {
  const { form, today, hasChanges } = useTransactionForm(undefined, 'ethereum');
  return (
    <FormProvider {...form}>
      <TransactionFields transactionId="new" today={today} />
      <Text testID="has-changes">{String(hasChanges)}</Text>
    </FormProvider>
  );
}

beforeEach(async () => {
  const device = createFakeDevice();
  installFakePortfolio(device);
  const { store } = await renderScreen(NewTransactionForm, { device, user: createUser() });
  await act(() => store.dispatch(refreshMarket()));
});

it('does not count a prefilled price as a change', () => {
  expect(screen.getByTestId('price-field')).toHaveDisplayValue('3000');
  expect(screen.getByTestId('has-changes')).toHaveTextContent('false');
});

it('counts a typed price as a change', async () => {
  fireEvent.changeText(screen.getByTestId('price-field'), '2900');
  await act(flushPromises);
  expect(screen.getByTestId('has-changes')).toHaveTextContent('true');
});
