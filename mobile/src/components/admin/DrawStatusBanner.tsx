import { type DrawDetail, UPLOAD_GRACE_DAY_COUNT } from '@goodspoke/core';
import type { ComponentProps, ReactNode } from 'react';
import { formatDate, formatTime } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { Banner } from '../common/Banner';

function getBannerProps(detail: DrawDetail): ComponentProps<typeof Banner> {
  const { pool, prizes, drawnAt } = detail;
  if (drawnAt !== null) {
    const drawnAtMs = Date.parse(drawnAt);
    const record = `Run by ${detail.organiserName} on ${formatDate(drawnAtMs)} at ${formatTime(drawnAtMs)}.`;
    return pool.length > 0
      ? {
          tone: 'success',
          message: `${record} Winners were picked at random from ${formatCount(pool.length, 'rider')} and are told by e-mail.`,
        }
      : { tone: 'info', message: `${record} Nobody had qualified, so no prizes were awarded.` };
  }
  if (!detail.isClosed) {
    return {
      tone: 'info',
      message: `This draw opens on ${formatDate(Date.parse(detail.closesAt))}. Riders have ${UPLOAD_GRACE_DAY_COUNT} days after the month ends to upload their rides, so the list can still change.`,
    };
  }
  return prizes.length > 0
    ? { tone: 'info', message: 'The month has closed. Check the riders below, then run the draw.' }
    : { tone: 'warning', message: 'This draw has no prizes. Add one before you run it.' };
}

export function DrawStatusBanner({ detail }: { detail: DrawDetail }): ReactNode {
  return <Banner {...getBannerProps(detail)} testID="admin-draw-status-banner" />;
}
