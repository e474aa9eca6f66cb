import { useEffect, useState, useSyncExternalStore } from 'react';
import { TEST_LOGINS } from '../testLogins.js';

const MAIL_POLL_INTERVAL_MS = 1000;
const MAX_LIST_LENGTH = 12;

function useSentMail(apiUrl) {
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    const fetchMail = () =>
      fetch(`${apiUrl}/dev/mail`)
        .then(response => response.json())
        .then(({ items }) => setMessages(items))
        // The server may be stopped on purpose, to try the app offline.
        .catch(() => {});
    const timer = setInterval(fetchMail, MAIL_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiUrl]);

  return messages;
}

function LogSection({ title, entries }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {entries.length === 0 && <p>Nothing yet.</p>}
      <ul>
        {entries
          .slice(-MAX_LIST_LENGTH)
          .reverse()
          .map(([heading, text], index) => (
            <li key={index}>
              <b>{heading}</b>
              <p>{text}</p>
            </li>
          ))}
      </ul>
    </section>
  );
}

export function Panel({ platform: { apiUrl, calls, onCall } }) {
  const messages = useSentMail(apiUrl);
  const callCount = useSyncExternalStore(onCall, () => calls.length);

  return (
    <aside>
      <section aria-label="Test logins">
        <h2>Test logins</h2>
        <p>
          Sign in with one of these, or with any other address. The code appears under Sent mail.
        </p>
        <ul>
          {Object.values(TEST_LOGINS).map(email => (
            <li key={email}>{email}</li>
          ))}
        </ul>
      </section>
      <LogSection
        title="Sent mail"
        entries={messages.map(({ to, subject, text }) => [`${to}: ${subject}`, text])}
      />
      <LogSection
        title="Stand-in calls"
        entries={calls.slice(0, callCount).map(({ adapter, detail }) => [adapter, detail])}
      />
    </aside>
  );
}
