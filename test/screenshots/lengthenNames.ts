/** Has no spaces, so it also tests wrapping inside a word. */
const NAME_PADDING = 'Wolfeschlegelsteinhausenbergerdorff';
const TITLE_PADDING = 'and Friends of the Western Wight Community Woodlands ';

const NAME_COLUMNS = [
  { table: 'users', column: 'display_name', maxLength: 30, padding: NAME_PADDING },
  { table: 'teams', column: 'name', maxLength: 40, padding: NAME_PADDING },
  { table: 'month_challenges', column: 'charity_name', maxLength: 80, padding: TITLE_PADDING },
  { table: 'prizes', column: 'title', maxLength: 80, padding: TITLE_PADDING },
  { table: 'guide_entries', column: 'title', maxLength: 80, padding: TITLE_PADDING },
];

/** Pads every stored name and title to its maximum length. */
export async function lengthenNames({ pool }) {
  for (const { table, column, maxLength, padding } of NAME_COLUMNS) {
    await pool.query(`UPDATE ${table} SET ${column} = rpad(${column} || ' ', $1, $2)`, [
      maxLength,
      padding,
    ]);
  }
}
