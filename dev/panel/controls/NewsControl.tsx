import axios from 'axios';
import { useState } from 'react';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../src/i18n/languages';
import { getAppWindow } from '../appFrame';

export default function NewsControl() {
  const [language, setLanguage] = useState('en');
  const [hasFailed, setHasFailed] = useState(false);

  async function publishCluster() {
    try {
      await axios.post('/dev/news/breaking', { language });
      setHasFailed(false);
      await getAppWindow()?.preview.refreshData();
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <section>
      <h2>Breaking news</h2>
      <div className="row">
        <select
          aria-label="Story language"
          value={language}
          onChange={({ target }) => setLanguage(target.value)}
        >
          {LANGUAGES.map((code) => (
            <option key={code} value={code}>
              {LANGUAGE_NAMES[code]}
            </option>
          ))}
        </select>
        <button onClick={() => void publishCluster()}>Publish a story</button>
      </div>
      {hasFailed && <p role="alert">The API is not answering, or it reads real feeds.</p>}
    </section>
  );
}
