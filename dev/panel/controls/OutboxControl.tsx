import { useEffect, useState } from 'react';
import { openLink } from '../../services/links';

const POLL_INTERVAL_MS = 2000;
const VISIBLE_EMAIL_COUNT = 3;

interface OutboxEmail {
  to: string;
  subject: string;
  html: string;
  deepLink: string | null;
}

function viewEmail(html: string) {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })), '_blank', 'noopener');
}

export default function OutboxControl() {
  const [emails, setEmails] = useState<OutboxEmail[]>([]);

  useEffect(() => {
    async function loadEmails() {
      const response = await fetch('/dev/outbox');
      if (response.ok) setEmails((await response.json()) as OutboxEmail[]);
    }
    const timer = setInterval(() => void loadEmails(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Email outbox</h2>
      {emails.length === 0 && <p>Sign-in and confirmation links arrive here.</p>}
      {emails.slice(0, VISIBLE_EMAIL_COUNT).map(({ deepLink, ...email }, index) => (
        <div key={index} className="row">
          <p>
            {email.subject} · {email.to}
          </p>
          <button onClick={() => viewEmail(email.html)}>View</button>
          {deepLink && <button onClick={() => openLink(deepLink)}>Open link</button>}
        </div>
      ))}
    </section>
  );
}
