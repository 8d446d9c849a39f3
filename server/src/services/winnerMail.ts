import { DRAW_NAMES, toUkMoment } from '@goodspoke/core';
import type { Dependencies } from '../dependencies';
import type { MailContent } from '../mail/composeMail';

/** Returns null if the user was deleted or the prize was redrawn while the job was queued. */
export async function buildWinnerMail(
  { database, config }: Dependencies,
  userId: string,
  prizeId: string,
): Promise<MailContent | null> {
  const user = await database.users.findById(userId);
  const prize = await database.prizes.findById(prizeId);
  if (!user || prize?.winnerUserId !== userId) return null;
  const drawName = `${toUkMoment(prize.month).format('MMMM YYYY')} ${DRAW_NAMES[prize.draw]}`;
  return {
    to: user.email,
    subject: `You’ve won a Goodspoke prize: ${prize.title}`,
    heading: user.displayName ? `Congratulations, ${user.displayName}!` : 'Congratulations!',
    highlight: prize.title,
    paragraphs: [
      prize.description,
      `Your rides on the trail entered you in the ${drawName}, and your name was picked at random.`,
      `To claim your prize, write to ${config.organiser.address}. It’s free to claim, and we’ll never ask for your bank details.`,
    ].filter(Boolean),
  };
}
