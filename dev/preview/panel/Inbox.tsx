import { type ReactNode, useEffect, useState } from 'react';
import type { InboxMessage } from '../../protocol';
import type { PhoneSimulator } from '../phone/PhoneSimulator';

const POLL_INTERVAL_MS = 700;

export function Inbox({ simulator }: { simulator: PhoneSimulator }): ReactNode {
  const [messages, setMessages] = useState<InboxMessage[] | null>([]);
  useEffect(() => {
    const timerId = setInterval(
      () => void simulator.listInboxMessages().then(setMessages, () => setMessages(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timerId);
  }, [simulator]);

  if (!messages) return <p role="alert">The dev server has stopped.</p>;
  if (messages.length === 0) return <p>Sign-in codes and other e-mails appear here.</p>;
  return messages
    .map(({ to, subject, text, html, attachments }, index) => (
      <details key={index}>
        <summary>
          <strong>{subject}</strong> <small>to {to}</small>
        </summary>
        {html ? (
          <iframe title={subject} sandbox="" loading="lazy" srcDoc={html} />
        ) : (
          <pre>{text}</pre>
        )}
        {attachments?.map(({ filename, content }) => (
          <a
            key={filename}
            download={filename}
            href={`data:application/octet-stream,${encodeURIComponent(content)}`}
          >
            {filename}
          </a>
        ))}
      </details>
    ))
    .reverse();
}
