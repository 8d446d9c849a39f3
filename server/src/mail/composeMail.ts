import type { Organiser } from '@goodspoke/core';
import { renderDocument } from '../templates';
import type { MailMessage } from './mailer';

/** Every string is plain text. */
export interface MailContent extends Pick<MailMessage, 'to' | 'subject' | 'attachments'> {
  heading: string;
  /** Shown prominently below the heading, such as a code or a prize. */
  highlight?: string;
  paragraphs: string[];
}

/** Applies the layout that all of Goodspoke's e-mails share. */
export function composeMail(
  organiser: Organiser,
  { heading, highlight, paragraphs, ...envelope }: MailContent,
): MailMessage {
  const footer = `Goodspoke is run by ${organiser.name}. Questions? Write to ${organiser.address}.`;
  return {
    ...envelope,
    text: [heading, highlight, ...paragraphs, footer].filter(Boolean).join('\n\n'),
    html: renderDocument('mail', { heading, highlight, paragraphs, footer }),
  };
}
