import assert from 'node:assert/strict';

const COMPARISONS = [
  {
    actual: 'SELECT period, min_meters, user_count FROM user_total_buckets WHERE user_count <> 0',
    expected: `SELECT period, get_bucket_min_meters(meters), count(*) FROM user_totals
      WHERE meters > 0 GROUP BY 1, 2`,
  },
  {
    actual: `SELECT period, rider_count, new_rider_count FROM community_totals
      WHERE (rider_count, new_rider_count) <> (0, 0)`,
    expected: `SELECT period, count(*), count(*) FILTER (WHERE period = first_month) FROM (
        SELECT period, min(period) OVER (PARTITION BY user_id) AS first_month FROM user_totals
        WHERE period <> 'all' AND meters > 0
      ) AS months GROUP BY period`,
  },
];

/** Asserts that the rank buckets and the monthly rider counts equal a recomputation from `user_totals`. */
export async function expectExactUserCounts(pool) {
  for (const { actual, expected } of COMPARISONS) {
    const { rows } = await pool.query(
      `(${actual} EXCEPT ${expected}) UNION ALL (${expected} EXCEPT ${actual}) LIMIT 10`,
    );
    assert.equal(rows.length, 0, `counts differ from their recomputation: ${JSON.stringify(rows)}`);
  }
}
