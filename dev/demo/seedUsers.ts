import { addMonths, DAY_MS, getMonth, getMonthStartMs, type User } from '@goodspoke/core';
import type { Dependencies } from '@goodspoke/server/src/dependencies';
import { findOrCreateUser } from '@goodspoke/server/src/services/users';
import { TEST_LOGINS } from '../protocol';
import { PAST_MONTH_COUNT } from './demoTime';

const RIDER_NAMES =
  `Priya N, Tom on a Tandem, Maggie, Olu, Ferry Commuter, Hal, Wren, Sam K, Bea, Idris,
  Zoë, Big Dave, Anneka, Col, Marta W, Fin, Grandad Ray, Yusuf, Tilly, Nico, Dot, Ewan, Shanklin Shaz,
  Kit, Lorna, Pascal, Jas, Old Bill, Freya, Mo, Gwen, Arlo, Dee, Rafa, Nell, Slow Joe, Imogen, Baz, Cleo,
  Hamish, Sunita, Ted, Orla, Piotr, Val, Kofi, Esme, Stu, Lin, Dougie, Ruth A, Jonty, Mabel, Aziz, Pip,
  Carys, Len, Thea`.split(/,\s+/);
const FOUNDING_RIDER_COUNT = 40;

export interface DemoUsers {
  captain: User;
  organiser: User;
  /** Everyone else, in sign-up order. */
  riders: User[];
}

export async function seedUsers({ database, clock }: Dependencies): Promise<DemoUsers> {
  const launchTimeMs = getMonthStartMs(addMonths(getMonth(clock.getTimeMs()), -PAST_MONTH_COUNT));

  async function createUser(
    email: string,
    createdAtMs: number,
    fields: Partial<User>,
  ): Promise<User> {
    const user = { ...(await findOrCreateUser(database, email, createdAtMs)), ...fields };
    await database.users.updateUser(user);
    return user;
  }

  return {
    captain: await createUser(TEST_LOGINS.captain, launchTimeMs, {
      displayName: 'Robin',
      weightKg: 72,
    }),
    organiser: await createUser(TEST_LOGINS.organiser, launchTimeMs, {
      displayName: 'Morgan',
      role: 'admin',
    }),
    riders: await Promise.all(
      RIDER_NAMES.map((displayName, index) =>
        createUser(
          `rider${index + 1}@goodspoke.test`,
          launchTimeMs + Math.max(0, index - FOUNDING_RIDER_COUNT) * 10 * DAY_MS,
          { displayName },
        ),
      ),
    ),
  };
}
