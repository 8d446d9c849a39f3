import { ChallengeRepository } from './ChallengeRepository';
import { JourneyRepository } from './JourneyRepository';
import { MembershipRepository } from './MembershipRepository';
import { OneTimeCodeRepository } from './OneTimeCodeRepository';
import { RefreshTokenRepository } from './RefreshTokenRepository';
import type { SqlClient } from './SqlClient';
import { TeamRepository } from './TeamRepository';
import { TotalRepository } from './TotalRepository';
import { TrailRepository } from './TrailRepository';
import { UserRepository } from './UserRepository';

/** Drops private members, so that an in-memory implementation satisfies the same type. */
type PublicInterface<Class> = Pick<Class, keyof Class>;

export interface Repositories {
  challenges: PublicInterface<ChallengeRepository>;
  journeys: PublicInterface<JourneyRepository>;
  memberships: PublicInterface<MembershipRepository>;
  oneTimeCodes: PublicInterface<OneTimeCodeRepository>;
  refreshTokens: PublicInterface<RefreshTokenRepository>;
  teams: PublicInterface<TeamRepository>;
  totals: PublicInterface<TotalRepository>;
  trails: PublicInterface<TrailRepository>;
  users: PublicInterface<UserRepository>;
}

export function createRepositories(sql: SqlClient): Repositories {
  return {
    challenges: new ChallengeRepository(sql),
    journeys: new JourneyRepository(sql),
    memberships: new MembershipRepository(sql),
    oneTimeCodes: new OneTimeCodeRepository(sql),
    refreshTokens: new RefreshTokenRepository(sql),
    teams: new TeamRepository(sql),
    totals: new TotalRepository(sql),
    trails: new TrailRepository(sql),
    users: new UserRepository(sql),
  };
}
