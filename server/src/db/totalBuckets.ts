/** `$1` holds the applied `TotalDelta`s, and `$2` the resulting user totals. */
export const UPDATE_BUCKETS = `
  WITH changes AS (
    SELECT period, total.meters AS new_meters, total.meters - sum(delta.meters)::bigint AS old_meters
    FROM json_to_recordset($1) AS delta ("userId" uuid, period text, meters bigint)
    JOIN json_to_recordset($2) AS total ("userId" uuid, period text, meters bigint) USING ("userId", period)
    GROUP BY "userId", period, total.meters
  )
  INSERT INTO user_total_buckets AS bucket (period, min_meters, user_count)
  SELECT period, get_bucket_min_meters(meters) AS min_meters, sum(user_count)
  FROM changes, LATERAL (VALUES (old_meters, -1), (new_meters, 1)) AS moves (meters, user_count)
  WHERE meters > 0 GROUP BY period, min_meters HAVING sum(user_count) <> 0 ORDER BY period, min_meters
  ON CONFLICT (period, min_meters) DO UPDATE SET user_count = bucket.user_count + excluded.user_count`;

/** Builds a subquery that counts the users above `meters` in `period`. Both are SQL expressions. */
export function buildHigherUserCount(period: string, meters: string): string {
  return `(
    SELECT coalesce(user_count, 0) + (
      SELECT count(*) FROM user_totals WHERE period = ${period} AND meters > ${meters}
        AND meters < coalesce(min_meters, ${Number.MAX_SAFE_INTEGER}))
    FROM (
      SELECT sum(user_count) AS user_count, min(min_meters) AS min_meters FROM user_total_buckets
      WHERE period = ${period} AND min_meters > ${meters}
    ) AS higher_buckets)`;
}
