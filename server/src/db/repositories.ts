import { AuditLogRepository } from './AuditLogRepository';
import { ChallengeRepository } from './ChallengeRepository';
import { DataExportRepository } from './DataExportRepository';
import { DonationRepository } from './DonationRepository';
import { DrawRepository } from './DrawRepository';
import { GuideRepository } from './GuideRepository';
import { ImageRepository } from './ImageRepository';
import { JourneyRepository } from './JourneyRepository';
import { LeaderboardRepository } from './LeaderboardRepository';
import { MailJobRepository } from './MailJobRepository';
import { MembershipRepository } from './MembershipRepository';
import { ModerationRepository } from './ModerationRepository';
import { OneTimeCodeRepository } from './OneTimeCodeRepository';
import { PrizeRepository } from './PrizeRepository';
import { RefreshTokenRepository } from './RefreshTokenRepository';
import { ReportRepository } from './ReportRepository';
import type { SqlClient } from './SqlClient';
import { TeamRepository } from './TeamRepository';
import { TotalRepository } from './TotalRepository';
import { TrailRepository } from './TrailRepository';
import { UserRepository } from './UserRepository';

/** Drops private members, so that an in-memory implementation satisfies the same type. */
type PublicInterface<Class> = Pick<Class, keyof Class>;

export interface Repositories {
  auditLog: PublicInterface<AuditLogRepository>;
  challenges: PublicInterface<ChallengeRepository>;
  dataExports: PublicInterface<DataExportRepository>;
  donations: PublicInterface<DonationRepository>;
  draws: PublicInterface<DrawRepository>;
  guide: PublicInterface<GuideRepository>;
  images: PublicInterface<ImageRepository>;
  journeys: PublicInterface<JourneyRepository>;
  leaderboards: PublicInterface<LeaderboardRepository>;
  mailJobs: PublicInterface<MailJobRepository>;
  memberships: PublicInterface<MembershipRepository>;
  moderation: PublicInterface<ModerationRepository>;
  oneTimeCodes: PublicInterface<OneTimeCodeRepository>;
  prizes: PublicInterface<PrizeRepository>;
  refreshTokens: PublicInterface<RefreshTokenRepository>;
  reports: PublicInterface<ReportRepository>;
  teams: PublicInterface<TeamRepository>;
  totals: PublicInterface<TotalRepository>;
  trails: PublicInterface<TrailRepository>;
  users: PublicInterface<UserRepository>;
}

export function createRepositories(sql: SqlClient): Repositories {
  return {
    auditLog: new AuditLogRepository(sql),
    challenges: new ChallengeRepository(sql),
    dataExports: new DataExportRepository(sql),
    donations: new DonationRepository(sql),
    draws: new DrawRepository(sql),
    guide: new GuideRepository(sql),
    images: new ImageRepository(sql),
    journeys: new JourneyRepository(sql),
    leaderboards: new LeaderboardRepository(sql),
    mailJobs: new MailJobRepository(sql),
    memberships: new MembershipRepository(sql),
    moderation: new ModerationRepository(sql),
    oneTimeCodes: new OneTimeCodeRepository(sql),
    prizes: new PrizeRepository(sql),
    refreshTokens: new RefreshTokenRepository(sql),
    reports: new ReportRepository(sql),
    teams: new TeamRepository(sql),
    totals: new TotalRepository(sql),
    trails: new TrailRepository(sql),
    users: new UserRepository(sql),
  };
}
