import type { User } from '@goodspoke/core';
import type { Dependencies } from '@goodspoke/server/src/dependencies';
import { joinTeam } from '@goodspoke/server/src/services/memberships';
import { createTeam } from '@goodspoke/server/src/services/teams';
import { freezeClock } from './demoTime';
import type { DemoUsers } from './seedUsers';

const TEAMS = [
  { name: 'Medina Wheelers', memberCount: 6 },
  { name: 'The Spokespeople', memberCount: 8 },
  { name: 'Cake Stop Club', memberCount: 5 },
  { name: 'Squirrel Squad', memberCount: 7 },
  { name: 'Ward 4 Night Shift', memberCount: 4 },
  { name: 'Last Ferry Home', memberCount: 5 },
  { name: 'Bay Freewheelers', memberCount: 6 },
  { name: 'Two Tyred', memberCount: 2 },
];
/** One rider in this many joins no team. */
const TEAMLESS_RIDER_INTERVAL = 5;

/** Each user joins when they sign up, before their first journey. `users.captain` leads the first team. */
export async function seedTeams(dependencies: Dependencies, users: DemoUsers): Promise<void> {
  const freezeAtSignUp = (user: User): Dependencies =>
    freezeClock(dependencies, Date.parse(user.createdAt));
  const unassignedUsers = [
    users.captain,
    ...users.riders.filter((_rider, index) => (index + 1) % TEAMLESS_RIDER_INTERVAL !== 0),
  ];

  for (const { name, memberCount } of TEAMS) {
    const [captain, ...members] = unassignedUsers.splice(0, memberCount);
    if (!captain) throw new Error(`no demo user is left to captain team "${name}"`);
    const { joinCode } = await createTeam(freezeAtSignUp(captain), captain.id, name);
    for (const member of members) await joinTeam(freezeAtSignUp(member), member.id, joinCode);
  }
}
