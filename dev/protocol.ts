// What the dev server and the preview agree on.

/** Sent both ways with each request; each side adopts the larger offset, so they share one clock. */
export const CLOCK_OFFSET_HEADER = 'X-Dev-Clock-Offset';
export const PREVIEW_PATH = '/preview/';

export const TEST_LOGINS = {
  captain: 'captain@goodspoke.test',
  organiser: 'organiser@goodspoke.test',
};

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
  attachments?: { filename: string; content: string; contentType: string }[];
}

export function findLatestCode(messages: InboxMessage[], email: string): string | undefined {
  return messages
    .filter((message) => message.to === email)
    .flatMap((message) => /^\d{6}\b/.exec(message.subject) ?? [])
    .at(-1);
}
