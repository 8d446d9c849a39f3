import { type AuditEntry, type DistanceUnit, DRAW_NAMES, toUkMoment } from '@goodspoke/core';
import { formatDate, formatMonthAndYear } from './formatDate';
import { formatExactPounds } from './formatExactPounds';
import { formatCount, formatDistance, formatMoney } from './formatNumber';
import { SECTION_LABELS } from './guideText';

const VERBS = {
  prize_created: 'added',
  prize_updated: 'edited',
  prize_deleted: 'deleted',
  guide_entry_created: 'added',
  guide_entry_updated: 'edited',
  guide_entry_deleted: 'deleted',
};

function formatCalendarDate(date: string): string {
  return formatDate(toUkMoment(date).valueOf());
}

/** Returns the entry as a sentence, such as "Morgan rejected Robin’s 4.0 km ride of 15 June 2027." */
export function formatAuditEntry(entry: AuditEntry, unit: DistanceUnit): string {
  const actor = entry.actorName ?? 'A former organiser';
  const { subjectName } = entry;
  switch (entry.action) {
    case 'challenge_saved': {
      const { month, targetKm, charityName, ratePerKm } = entry.details;
      const target = formatDistance(targetKm, unit, Number.isInteger(targetKm) ? 0 : 1);
      return `${actor} set the ${formatMonthAndYear(month)} target to ${target}, at £${formatExactPounds(ratePerKm)} per km for ${charityName}.`;
    }
    case 'donation_recorded': {
      const { month, amountGbp, paymentDate, paymentReference } = entry.details;
      const reference = paymentReference && ` with the reference “${paymentReference}”`;
      return `${actor} recorded the ${formatMonthAndYear(month)} donation of ${formatMoney(amountGbp)}, paid on ${formatCalendarDate(paymentDate)}${reference}.`;
    }
    case 'prize_created':
    case 'prize_updated':
    case 'prize_deleted':
      return `${actor} ${VERBS[entry.action]} the ${formatMonthAndYear(entry.details.month)} prize “${entry.details.title}”.`;
    case 'prize_redrawn':
      return `${actor} redrew the ${formatMonthAndYear(entry.details.month)} prize “${entry.details.title}”, which ${subjectName ?? 'a former rider'} had won.`;
    case 'draw_run': {
      const { month, draw, entrantCount, awardedPrizeCount } = entry.details;
      return `${actor} ran the ${DRAW_NAMES[draw]} for ${formatMonthAndYear(month)}, with ${formatCount(entrantCount, 'rider')} entered and ${formatCount(awardedPrizeCount, 'prize')} awarded.`;
    }
    case 'guide_entry_created':
    case 'guide_entry_updated':
    case 'guide_entry_deleted':
      return `${actor} ${VERBS[entry.action]} the guide entry “${entry.details.title}”.`;
    case 'guide_reordered':
      return `${actor} changed the order of the guide’s ${SECTION_LABELS[entry.details.section]} section.`;
    case 'image_uploaded':
      return `${actor} uploaded a photo for the guide.`;
    case 'journey_rejected':
      return `${actor} rejected ${subjectName ?? 'a former rider'}’s ${formatDistance(entry.details.trailKm, unit)} ride of ${formatCalendarDate(entry.details.journeyDate)}.`;
    case 'user_renamed':
      return `${actor} renamed ${subjectName ? `the rider now called ${subjectName}` : 'a former rider'}.`;
    case 'team_renamed':
      return `${actor} renamed ${subjectName ? `the team now called ${subjectName}` : 'a team that no longer exists'}.`;
    case 'report_emailed':
      return `${actor} asked for the funder report by e-mail.`;
    case 'admin_granted':
      return `${subjectName ?? 'A former rider'} was made an organiser by the server’s administrator.`;
    case 'admin_revoked':
      return `${subjectName ?? 'A former rider'} was removed as an organiser by the server’s administrator.`;
  }
}
