import axios, { isAxiosError } from 'axios';
import { useEffect, useState } from 'react';
import { getAppWindow } from '../appFrame';

async function fetchPinnedPrices() {
  const { data } = await axios.get<{ pinnedPrices: Record<string, string> }>('/dev/prices');
  return data.pinnedPrices;
}

function describeError(error: unknown): string {
  return (
    (isAxiosError<{ message?: string }>(error) && error.response?.data.message) || 'The API is not answering.'
  );
}

export default function PriceControl() {
  const [coinId, setCoinId] = useState('bitcoin');
  const [priceUsd, setPriceUsd] = useState('60000');
  const [pinnedPrices, setPinnedPrices] = useState<Record<string, string>>({});
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    // The API may still be starting, in which case it has no pins.
    fetchPinnedPrices().then(setPinnedPrices, () => undefined);
  }, []);

  async function applyChange(request: Promise<unknown>) {
    try {
      await request;
      setErrorMessage(undefined);
      setPinnedPrices(await fetchPinnedPrices());
      await getAppWindow()?.preview.refreshData();
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  return (
    <section>
      <h2>Pin a price</h2>
      <form
        action={() =>
          applyChange(axios.put(`/dev/prices/${encodeURIComponent(coinId.trim())}`, { priceUsd }))
        }
      >
        <input
          aria-label="Coin id"
          required
          value={coinId}
          onChange={({ target }) => setCoinId(target.value)}
        />
        <input
          aria-label="Price in USD"
          required
          pattern="\d+(\.\d+)?"
          title="Digits, with an optional decimal point"
          value={priceUsd}
          onChange={({ target }) => setPriceUsd(target.value)}
        />
        <button>Pin</button>
      </form>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      {Object.entries(pinnedPrices).map(([pinnedCoinId, pinnedPriceUsd]) => (
        <div key={pinnedCoinId} className="row">
          {pinnedCoinId} at ${pinnedPriceUsd}
          <button onClick={() => void applyChange(axios.delete(`/dev/prices/${pinnedCoinId}`))}>
            Release
          </button>
        </div>
      ))}
    </section>
  );
}
