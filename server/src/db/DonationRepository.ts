import type { Month } from '@goodspoke/core';
import { buildSelectList, type SqlClient } from './SqlClient';

export interface DonationRecord {
  month: Month;
  amountGbp: number;
  /** `YYYY-MM-DD` */
  paymentDate: string;
  paymentReference: string;
}

const DONATION_FIELDS = ['month', 'amountGbp', 'paymentDate', 'paymentReference'] as const;

export class DonationRepository {
  constructor(private readonly sql: SqlClient) {}

  /** Returns every recorded payment, at most one per month, oldest first. */
  listDonations(): Promise<DonationRecord[]> {
    return this.sql.queryRows(
      `SELECT ${buildSelectList('donations', DONATION_FIELDS)} FROM donations ORDER BY month`,
    );
  }

  async upsertDonation(record: DonationRecord): Promise<void> {
    await this.sql.insertRecord(
      'donations',
      DONATION_FIELDS,
      record,
      `ON CONFLICT (month) DO UPDATE SET amount_gbp = excluded.amount_gbp,
         payment_date = excluded.payment_date, payment_reference = excluded.payment_reference`,
    );
  }
}
