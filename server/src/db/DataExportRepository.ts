import type { Month } from '@goodspoke/core';
import type { AuditRecord } from './AuditLogRepository';
import type { SqlClient } from './SqlClient';

interface DrawReference {
  month: Month;
  draw: string;
}

/** The rows that refer to a user, apart from their profile, journeys and totals. */
export interface LinkedRecords {
  memberships: { teamName: string; joinedAt: string; leftAt: string | null; isCaptain: boolean }[];
  deletedJourneys: { id: string }[];
  drawEntries: (DrawReference & { meters: number })[];
  prizeWins: (DrawReference & { title: string; description: string; awardedAt: string })[];
  /** Prizes that the user won and then lost in a redraw. */
  redrawnPrizes: (DrawReference & { title: string; reason: string; redrawnAt: string })[];
  /** Audit log entries by or about the user. */
  organiserActions: (Pick<AuditRecord, 'action' | 'details' | 'createdAt'> & {
    isOwnAction: boolean;
  })[];
  sessions: { expiresAt: string }[];
}

export class DataExportRepository {
  constructor(private readonly sql: SqlClient) {}

  async getLinkedRecords(userId: string): Promise<LinkedRecords> {
    const selectRows = <Row>(text: string): Promise<Row[]> => this.sql.queryRows(text, [userId]);
    return {
      memberships: await selectRows(
        `SELECT name AS "teamName", joined_at AS "joinedAt", left_at AS "leftAt",
           left_at IS NULL AND captain_id = user_id AS "isCaptain"
         FROM memberships JOIN teams ON teams.id = team_id WHERE user_id = $1 ORDER BY memberships.id`,
      ),
      deletedJourneys: await selectRows(
        'SELECT journey_id AS id FROM journey_tombstones WHERE user_id = $1',
      ),
      drawEntries: await selectRows(
        'SELECT month, draw, meters FROM draw_entries WHERE user_id = $1 ORDER BY month, draw',
      ),
      prizeWins: await selectRows(
        `SELECT month, draw, title, description, awarded_at AS "awardedAt"
         FROM prizes WHERE winner_user_id = $1 ORDER BY creation_order`,
      ),
      redrawnPrizes: await selectRows(
        `SELECT month, draw, title, reason, redrawn_at AS "redrawnAt"
         FROM redraws JOIN prizes ON prizes.id = prize_id WHERE previous_winner_id = $1 ORDER BY redraws.id`,
      ),
      organiserActions: await selectRows(
        `SELECT action, details, created_at AS "createdAt", actor_id IS NOT DISTINCT FROM $1 AS "isOwnAction"
         FROM audit_log WHERE actor_id = $1 OR subject_user_id = $1 ORDER BY id`,
      ),
      sessions: await selectRows(
        'SELECT max(expires_at) AS "expiresAt" FROM refresh_tokens WHERE user_id = $1 GROUP BY family_id',
      ),
    };
  }
}
