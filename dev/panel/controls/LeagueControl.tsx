import axios from 'axios';
import { useActionState } from 'react';
import { getAppWindow } from '../appFrame';

async function endLeagueWeek(): Promise<string> {
  try {
    await axios.post('/dev/leagues/end-week');
    await getAppWindow()?.preview.refreshData();
    return 'The week has ended. Open Progress to see the result.';
  } catch {
    return 'The API is not answering.';
  }
}

export default function LeagueControl() {
  const [message, submitForm, isPending] = useActionState(endLeagueWeek, '');
  return (
    <section>
      <h2>League</h2>
      <form action={submitForm}>
        <button disabled={isPending}>End the week</button>
      </form>
      {message && <p role="status">{message}</p>}
    </section>
  );
}
