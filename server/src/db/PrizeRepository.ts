import type { Month, Prize } from '@goodspoke/core';
import { buildSelectList, type SqlClient } from './SqlClient';

export interface PrizeWithWinner extends Prize {
  winnerName: string | null;
  winnerEmail: string | null;
}

const PRIZE_FIELDS = [
  'id',
  'month',
  'draw',
  'title',
  'description',
  'winnerUserId',
  'awardedAt',
] as const;
const PRIZE_COLUMNS = buildSelectList('prizes', PRIZE_FIELDS);
const SELECT_PRIZES_WITH_WINNERS = `
  SELECT ${PRIZE_COLUMNS}, display_name AS "winnerName", email AS "winnerEmail"
  FROM prizes LEFT JOIN users ON users.id = winner_user_id`;

/** Lists are in creation order within a month. Writers hold `DrawRepository.lockDraws`. */
export class PrizeRepository {
  constructor(private readonly sql: SqlClient) {}

  findById(prizeId: string): Promise<Prize | null> {
    return this.sql.queryFirstRow(`SELECT ${PRIZE_COLUMNS} FROM prizes WHERE id = $1`, [prizeId]);
  }

  listByMonth(month: Month): Promise<PrizeWithWinner[]> {
    return this.sql.queryRows(
      `${SELECT_PRIZES_WITH_WINNERS} WHERE month = $1 ORDER BY creation_order`,
      [month],
    );
  }

  /** Returns the awarded prizes from `firstMonth` on, and all that `userId` won; newest month first. */
  listAwarded(
    firstMonth: Month,
    userId: string,
  ): Promise<(PrizeWithWinner & { awardedAt: string })[]> {
    return this.sql.queryRows(
      `${SELECT_PRIZES_WITH_WINNERS}
       WHERE awarded_at IS NOT NULL AND (month >= $1 OR winner_user_id = $2)
       ORDER BY month DESC, creation_order`,
      [firstMonth, userId],
    );
  }

  async insertPrize(prize: Prize): Promise<void> {
    await this.sql.insertRecord('prizes', PRIZE_FIELDS, prize);
  }

  /** Leaves the winner unchanged. */
  async updatePrize({ id, month, draw, title, description }: Prize): Promise<void> {
    await this.sql.executeStatement(
      'UPDATE prizes SET month = $2, draw = $3, title = $4, description = $5 WHERE id = $1',
      [id, month, draw, title, description],
    );
  }

  async setWinner(prizeId: string, winnerUserId: string, awardedAt: string): Promise<void> {
    await this.sql.executeStatement(
      'UPDATE prizes SET winner_user_id = $2, awarded_at = $3 WHERE id = $1',
      [prizeId, winnerUserId, awardedAt],
    );
  }

  async deleteById(prizeId: string): Promise<void> {
    await this.sql.executeStatement('DELETE FROM prizes WHERE id = $1', [prizeId]);
  }
}
